import { MINUTE_MS } from '../../contracts/calendar';

/** Sends the four reports of a moving vehicle from which the server learns `offsetMinutes`. */
export async function sendSkewedReports(server, vehicle, offsetMinutes, fields) {
  for (let reportCount = 0; reportCount < 4; reportCount += 1) {
    server.clock.offsetMs += 15_000;
    const reportedAt = new Date(server.clock.now() + offsetMinutes * MINUTE_MS).toISOString();
    await server.sendReports(vehicle, {
      lat: 28.6 + reportCount * 0.001,
      lng: 77.1,
      ...fields,
      reportedAt,
    });
  }
}
