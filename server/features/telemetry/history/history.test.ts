import { expect, it } from 'vitest';
import { DAY_MS, getDayStartMs, HOUR_MS, toTimestamp } from '../../../../contracts/calendar';
import { startSuiteServer } from '../../../../dev/harness/suiteServer';
import { getPastTimestamp } from '../../../../dev/harness/testData';
import { refreshInsights } from '../insights/service';
import { maintainHistoryPartitions } from './partitions';

const server = await startSuiteServer();
const getDayTime = (daysAgo, hour = 0) =>
  toTimestamp(getDayStartMs(Date.now()) - daysAgo * DAY_MS + hour * HOUR_MS);
const getSeries = async (vehicle, period) =>
  (await server.staff.get(`/vehicles/${vehicle.id}/history?period=${period}`)).body.series;

it('has points only where there were reports', async () => {
  const vehicle = await server.createVehicle();
  await server.sendReports(
    vehicle,
    { reportedAt: getPastTimestamp(1500), socPct: 99 },
    { reportedAt: getPastTimestamp(300), socPct: 90, tempC: 30 },
    { socPct: 60 },
  );
  expect(await getSeries(vehicle, 'day')).toMatchObject({
    socPct: [{ value: 90 }, { value: 60 }],
    tempC: [{ value: 30 }],
  });
});

it('sums distance and hours per Indian day, past a reboot and not across a silent day', async () => {
  const vehicle = await server.createVehicle();
  const readings = [
    [5, 8, 1000, 50],
    [5, 12, 0, 0],
    [5, 23.9, 1080, 54],
    [4, 9, 1100, 55],
    [2, 8, 1300, 70],
    [2, 18, 1350, 72],
  ];
  await server.sendReports(
    vehicle,
    ...readings.map(([daysAgo, hour, odometerKm, runHours]) => ({
      reportedAt: getDayTime(daysAgo, hour),
      odometerKm,
      runHours,
    })),
  );
  await refreshInsights(server);
  const { distanceKm, runHours } = await getSeries(vehicle, 'month');
  expect(distanceKm).toEqual([
    { at: getDayTime(5), value: 80 },
    { at: getDayTime(4), value: 20 },
    { at: getDayTime(2), value: 50 },
  ]);
  expect(runHours.map((point) => point.value)).toEqual([4, 1, 2]);
});

it('moves buckets into new partitions, expires them after 35 days and keeps the daily rows', async () => {
  const vehicle = await server.createVehicle();
  const countBuckets = async () =>
    (
      await server.database
        .selectFrom('historyBuckets')
        .selectAll()
        .where('vehicleId', '=', vehicle.id)
        .execute()
    ).length;
  await server.sendReports(
    vehicle,
    { reportedAt: getDayTime(200, 9), sohPct: 97 },
    { reportedAt: getDayTime(30, 9), sohPct: 94 },
  );
  await maintainHistoryPartitions(server.database, Date.now());
  expect(await countBuckets()).toBe(2);
  await refreshInsights(server);
  await maintainHistoryPartitions(server.database, Date.now() + 10 * DAY_MS);
  expect(await countBuckets()).toBe(0);
  expect((await getSeries(vehicle, 'year')).sohPct.map((point) => point.value)).toEqual([97, 94]);
});
