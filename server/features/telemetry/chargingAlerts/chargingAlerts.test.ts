import { beforeEach, expect, it } from 'vitest';
import { getDayStartMs, HOUR_MS, MINUTE_MS, toTimestamp } from '../../../../contracts/calendar';
import { startSuiteServer } from '../../../../dev/harness/suiteServer';
import { sendQueuedSms } from '../../../common/notifications/sendQueuedSms';

const server = await startSuiteServer();
const { clock, smsGateway, staff } = server;
let driver;
let vehicle;
beforeEach(async () => {
  driver = await server.createUser({ language: 'hi' });
  vehicle = await server.createVehicle({ assignedUserId: driver.id });
  smsGateway.messages.length = 0;
  clock.offsetMs = getDayStartMs(Date.now()) + 26 * HOUR_MS - Date.now();
});

/** Sends one batch with a report for each of `flags`, 10 minutes apart and ending now. */
async function sendFlags(...flags) {
  await server.sendReports(
    vehicle,
    ...flags.map((isCharging, index) => ({
      reportedAt: toTimestamp(clock.now() - (flags.length - 1 - index) * 10 * MINUTE_MS),
      socPct: 47,
      odometerKm: 1000,
      isCharging,
    })),
  );
  await sendQueuedSms(server);
}
const listNotifications = async () => (await driver.get('/notifications')).body.items;
const getInboxRevision = async (client) =>
  (await client.get(`/vehicles/${vehicle.id}/telemetry`)).body.inboxRevision;

it("notifies the driver's inbox, poll and phone", async () => {
  expect(await getInboxRevision(driver)).toBe(0);
  await sendFlags(true, false, false, false);
  await sendFlags(false);
  expect(await listNotifications()).toMatchObject([
    { kind: 'charging_stopped', values: { socPct: 47, odometerKm: 1000 } },
  ]);
  expect(smsGateway.messages).toMatchObject([
    { phone: driver.phone, text: expect.stringMatching(/चार्जिंग/) },
  ]);
  expect(await getInboxRevision(driver)).toBe(1);
  clock.offsetMs = 0;
  expect(await getInboxRevision(staff)).toBeUndefined();
  expect((await staff.get('/alerts')).body.items).toEqual([]);
});

it('ignores a stop that a later report of the same batch ends', async () => {
  await server.sendReports(
    vehicle,
    ...[
      [40, true],
      [30, false],
      [5, false],
      [0, true],
    ].map(([minutesAgo, isCharging]) => ({
      reportedAt: toTimestamp(clock.now() - minutesAgo * MINUTE_MS),
      socPct: 47,
      isCharging,
    })),
  );
  expect(await listNotifications()).toEqual([]);
});

it('sends nothing to a driver who has disabled the alert', async () => {
  await driver.patch('/me', { isChargingAlertEnabled: false });
  await sendFlags(true, false, false, false);
  expect(await listNotifications()).toEqual([]);
  expect(smsGateway.messages).toEqual([]);
});
