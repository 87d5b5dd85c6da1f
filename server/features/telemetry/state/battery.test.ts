import { expect, it } from 'vitest';
import { runReports } from './testing/virtualTracker';

it.each([
  [
    { socPct: 0, tempC: 0 },
    { socPct: 64, tempC: 31 },
  ],
  [
    { socPct: 0, sohPct: 0, tempC: -40 },
    { socPct: 64, sohPct: 95, tempC: 31 },
  ],
  [
    { socPct: 0, tempC: 30 },
    { socPct: 0, tempC: 30 },
  ],
  [
    { socPct: 40, tempC: 0 },
    { socPct: 40, tempC: 0 },
  ],
])('tells a sleeping controller from real zeros in %j', (report, expected) => {
  expect(runReports([{ socPct: 64, sohPct: 95, tempC: 31 }, report]).snapshot).toMatchObject(
    expected,
  );
});

it.each([
  [51.2, 51.2],
  [30, 30],
  [12.6, null],
  [51_200, null],
])('shows power %d as the voltage %s, and as no charge', (power, packVoltage) => {
  expect(runReports([{ power }]).snapshot).toMatchObject({ packVoltage, socPct: null });
});
