import { MINUTE_MS } from '../../contracts/calendar';

/** Sends enough live reports for the server to learn that their clock is `offsetMinutes` ahead. */
export async function sendSkewedReports(server, vehicle, offsetMinutes, fields) {
  for (let reportCount = 0; reportCount < 4; reportCount += 1) {
    server.clock.offsetMs += 15_000;
    const reportedAt = new Date(server.clock.now() + offsetMinutes * MINUTE_MS).toISOString();
    await server.sendReports(vehicle, { ...fields, reportedAt });
  }
}
