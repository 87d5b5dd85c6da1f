import { expect, it } from 'vitest';
import { isChargingInterrupted } from './chargingInterruption';

const VALUES = { socPct: 47, odometerKm: 1000 };

it.each([
  ['07T23:00', '08T05:59', {}, true],
  ['08T02:00', '08T03:00', { socPct: 48, odometerKm: 1000.1 }, true],
  ['08T02:00', '08T03:00', { socPct: null, odometerKm: null }, true],
  ['07T23:00', '08T06:00', {}, false],
  ['08T02:00', '08T23:00', {}, false],
  ['08T02:00', '08T03:00', { isCharging: true }, false],
  ['08T02:00', '08T05:00', { socPct: 100 }, false],
  ['08T02:00', '08T03:00', { odometerKm: 1001 }, false],
  ['08T02:00', '08T03:00', { vehicleId: 'other' }, false],
])('a stop of %s at %s with %j gives %s', (stopTime, time, fields, expected) => {
  const stop = {
    kind: 'charging_stopped',
    recordId: 'own',
    values: VALUES,
    createdAt: `2027-01-${stopTime}+05:30`,
  };
  const telemetry = { vehicleId: 'own', isCharging: false, ...VALUES, ...fields };
  expect(isChargingInterrupted([stop], telemetry, Date.parse(`2027-01-${time}+05:30`))).toBe(
    expected,
  );
});
