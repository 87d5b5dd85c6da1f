import { beforeEach, expect, it } from 'vitest';
import { MINUTE_MS, toTimestamp } from '../../../../contracts/calendar';
import { startSuiteServer } from '../../../../dev/harness/suiteServer';
import { getPastTimestamp } from '../../../../dev/harness/testData';
import { sendHeatAlerts } from './delivery';

const alertPhone = '9000000099';
const server = await startSuiteServer({ alertPhone });
const { smsGateway, staff, clock } = server;
let driver;
let vehicle;
beforeEach(async () => {
  driver = await server.createUser({ language: 'hi' });
  vehicle = await server.createVehicle({ assignedUserId: driver.id });
});

/** Sends one live report a minute and returns the level of each SMS that the driver received. */
async function replayLive(readings) {
  const startMs = Date.now();
  for (const [index, reading] of readings.entries()) {
    clock.offsetMs = index * MINUTE_MS;
    const report = typeof reading === 'number' ? { tempC: reading, socPct: 50 } : reading;
    if (report)
      await server.sendReports(vehicle, {
        ...report,
        reportedAt: toTimestamp(startMs + clock.offsetMs),
      });
    await sendHeatAlerts(server);
  }
  return smsGateway
    .getMessages(driver.phone)
    .map(({ text }) => (text.includes('बहुत गर्म') ? 'critical' : 'spike'));
}

const buildRamp = (from, to, minutes) =>
  Array.from({ length: minutes + 1 }, (_item, index) => from + ((to - from) * index) / minutes);

it.each([
  [
    'an hour around 55',
    Array.from({ length: 60 }, (_item, index) => 54 + (index % 3)),
    ['critical'],
  ],
  ['a sensor dropout', [46, 0, 46, 46], []],
  [
    'a swap whose temperature arrives first',
    [{ socPct: 12, tempC: 36 }, { tempC: 46 }, { socPct: 98, tempC: 46 }],
    [],
  ],
  [
    'a spike on a low pack that stops reporting charge',
    [{ socPct: 12, tempC: 36 }, ...Array(4).fill({ tempC: 46 })],
    ['spike'],
  ],
  ['54.99', [54.99, 54.999], []],
  ['a rise of 8 in exactly 10 minutes', buildRamp(37, 45, 10), ['spike']],
  ['a rise of 8 in 12 minutes', buildRamp(37, 45, 12), []],
  ['a fast rise that stays below 45', buildRamp(25, 44, 5), []],
  ['a spike that reaches 55', buildRamp(38, 58, 10), ['spike', 'critical']],
  ['a jump straight to 56', [35, 56, 57], ['critical']],
  ['9 minutes below 45 between peaks', [56, ...Array(9).fill(44), 56], ['critical']],
  ['10 minutes below 45 between peaks', [56, ...Array(10).fill(44), 56], ['critical', 'critical']],
  ['90 minutes at 50 between peaks', [56, ...Array(90).fill(50), 56], ['critical']],
  ['20 silent minutes between peaks', [56, ...Array(20).fill(null), 56], ['critical']],
  [
    'a swap to a warm pack and a slow climb',
    [
      ...Array(10).fill({ socPct: 8, tempC: 36 }),
      null,
      null,
      ...buildRamp(46, 50, 40).map((tempC) => ({ socPct: 99, tempC })),
    ],
    [],
  ],
  [
    'a spike after a swap',
    [{ socPct: 8, tempC: 30 }, ...buildRamp(40, 49, 5).map((tempC) => ({ socPct: 99, tempC }))],
    ['spike'],
  ],
])('sends the right SMS for %s', async (_scenario, readings, expectedLevels) => {
  expect(await replayLive(readings)).toEqual(expectedLevels);
});

it('ignores a report older than 10 minutes', async () => {
  await server.sendReports(vehicle, { reportedAt: getPastTimestamp(11), tempC: 70 }, { tempC: 46 });
  await sendHeatAlerts(server);
  expect(smsGateway.getMessages(driver.phone)).toEqual([]);
});

it('delivers to the driver and the office after a gateway outage, and lists the alert until acknowledged', async () => {
  smsGateway.isFailing = true;
  expect(await replayLive([60, 61])).toEqual([]);
  smsGateway.isFailing = false;
  clock.offsetMs += MINUTE_MS;
  await Promise.all([sendHeatAlerts(server), sendHeatAlerts(server)]);
  const messages = smsGateway.messages.filter(({ text }) => text.includes(vehicle.registrationNo));
  expect(messages.map(({ phone }) => phone).sort()).toEqual([driver.phone, alertPhone]);

  const listAlerts = async () =>
    (await staff.get('/heat-alerts')).body.items.filter((alert) => alert.vehicleId === vehicle.id);
  const [alert] = await listAlerts();
  expect(alert).toMatchObject({ level: 'critical', tempC: 60, driverPhone: driver.phone });
  await staff.post(`/heat-alerts/${alert.id}/acknowledge`);
  expect(await listAlerts()).toEqual([]);
});

it('warns a driver who takes the vehicle over during an episode', async () => {
  await replayLive([57]);
  driver = await server.createUser({ language: 'hi' });
  await staff.patch(`/vehicles/${vehicle.id}`, { assignedUserId: driver.id });
  expect(await replayLive([58, 59])).toEqual(['critical']);
});
