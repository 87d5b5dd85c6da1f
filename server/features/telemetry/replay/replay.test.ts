import fc from 'fast-check';
import { expect, it } from 'vitest';
import { HOUR_MS, toTimestamp } from '../../../../contracts/calendar';
import { startSuiteServer } from '../../../../dev/harness/suiteServer';
import { shuffleItems } from '../../../../dev/harness/testData';
import { loadSamples } from '../history/repository';
import { buildPhaseReports, getPosition } from '../state/testing/virtualTracker';
import { replayLateReports } from './service';

const server = await startSuiteServer();

/** Returns clean native reports whose last is dated `endMs`. */
function buildReports(phases, endMs) {
  const reports = buildPhaseReports(phases, { socPct: 90 });
  let atMs = endMs - reports.reduce((total, { afterMs }) => total + afterMs, 0);
  return reports.map(({ afterMs, socPct, odometerKm }, index) => ({
    reportedAt: toTimestamp((atMs += afterMs)),
    socPct: Math.max(1, Math.min(100, socPct)),
    sohPct: 90 + (index % 3),
    odometerKm,
    runHours: odometerKm / 25,
    lat: getPosition(odometerKm - 5000).lat,
    lng: 77.2,
  }));
}

async function readResults({ id }) {
  const telemetry = (await server.staff.get(`/vehicles/${id}/telemetry`)).body;
  const days = await server.database
    .selectFrom('dailyTotals')
    .select(['dayStartMs', 'distanceKm', 'runHours', 'sohPct'])
    .where('vehicleId', '=', id)
    .orderBy('dayStartMs')
    .execute();
  return { ...telemetry, vehicleId: '', registrationNo: '', receivedAt: '', days };
}

it('ends in the same snapshot and daily totals in any order or batching', async () => {
  const phase = fc.oneof(
    fc
      .integer({ min: 5, max: 70 })
      .map((minutes) => ({ minutes, pct: -minutes / 2, km: minutes / 3 })),
    fc.integer({ min: 5, max: 40 }).map((minutes) => ({ minutes, pct: minutes / 2 })),
    fc.record({
      minutes: fc.integer({ min: 200, max: 2000 }),
      km: fc.nat(60),
      pct: fc.nat(30),
      isSilent: fc.constant(true),
    }),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(phase, { minLength: 3, maxLength: 8 }),
      fc.nat(),
      fc.integer({ min: 1, max: 60 }),
      async (phases, seed, batchSize) => {
        const reports = buildReports(phases, Date.now() - 40 * HOUR_MS);
        const [ordered, shuffled] = [await server.createVehicle(), await server.createVehicle()];
        await server.sendReports(ordered, ...reports);
        const pending = shuffleItems([...reports, ...reports.slice(-3)], seed);
        while (pending.length > 0) {
          await server.sendReports(shuffled, ...pending.splice(0, batchSize));
          if (pending.length % 7 === 0) await replayLateReports(server);
        }
        expect(await readResults(shuffled)).toEqual(await readResults(ordered));
      },
    ),
    { seed: 3, numRuns: 25 },
  );
});

it('reports range, charging state and time to full after a shuffled backlog', async () => {
  const vehicle = await server.createVehicle();
  const reports = shuffleItems(
    buildReports(
      [
        { minutes: 210, pct: -70, km: 63 },
        { minutes: 60, pct: 20 },
      ],
      Date.now(),
    ),
    6,
  );
  await server.sendReports(vehicle, ...reports.slice(0, 10));
  await server.sendReports(vehicle, ...reports.slice(10));
  await replayLateReports(server);
  expect(await readResults(vehicle)).toMatchObject({
    socPct: 40,
    estimatedRangeKm: expect.closeTo(36, 0),
    isCharging: true,
    estimatedMinutesToFull: 180,
  });
});

it('removes the samples that were filed too early while a new offset was being learned', async () => {
  const vehicle = await server.createVehicle();
  for (let minute = 0; minute <= 10; minute += 1) {
    server.clock.offsetMs = minute * 60_000;
    const reportedAt = toTimestamp(server.clock.now() + (minute <= 5 ? 5.5 * HOUR_MS : 0));
    await server.sendReports(vehicle, { reportedAt, odometerKm: 100 + minute });
    await replayLateReports(server);
  }
  const { days } = await readResults(vehicle);
  expect(days.reduce((total, day) => total + day.distanceKm, 0)).toBe(10);
  expect(await loadSamples(server.database, vehicle.id, 0, Date.now() - HOUR_MS)).toEqual([]);
});
