import { expect, it } from 'vitest';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../../contracts/calendar';
import { buildSeries, runReports } from './testing/virtualTracker';

const [SPIKE, CRITICAL] = ['heat_spike', 'heat_critical'];

const runReadings = (readings, intervalMs = MINUTE_MS) =>
  runReports(
    readings.map((reading) =>
      typeof reading === 'number' ? { tempC: reading, socPct: 50 } : reading,
    ),
    intervalMs,
  );

const buildRamp = (from, to, stepCount) =>
  buildSeries(stepCount + 1, (index) => from + ((to - from) * index) / stepCount);

it.each([
  ['an hour around 55', buildSeries(60, (index) => 54 + (index % 3)), [CRITICAL]],
  ['a sensor dropout', [46, 0, 46, 46], []],
  [
    'a swap whose temperature arrives first',
    [{ socPct: 12, tempC: 36 }, { tempC: 46 }, { socPct: 98, tempC: 46 }],
    [],
  ],
  [
    'a spike on a low pack that stops reporting charge',
    [{ socPct: 12, tempC: 36 }, ...Array(4).fill({ tempC: 46 })],
    [SPIKE],
  ],
  ['54.99', [54.99, 54.999], []],
  ['a rise of 8 in exactly 10 minutes', buildRamp(37, 45, 10), [SPIKE]],
  ['a rise of 8 in 12 minutes', buildRamp(37, 45, 12), []],
  ['a fast rise that stays below 45', buildRamp(25, 44, 5), []],
  ['a spike that reaches 55', buildRamp(38, 58, 10), [SPIKE, CRITICAL]],
  ['a jump straight to 56', [35, 56, 57], [CRITICAL]],
  ['9 minutes below 45 between peaks', [56, ...Array(9).fill(44), 56], [CRITICAL]],
  ['10 minutes below 45 between peaks', [56, ...Array(10).fill(44), 56], [CRITICAL, CRITICAL]],
  ['90 minutes at 50 between peaks', [56, ...Array(90).fill(50), 56], [CRITICAL]],
  ['20 silent minutes between peaks', [56, { tempC: 56, afterMs: 20 * MINUTE_MS }], [CRITICAL]],
  ['2 silent hours between peaks', [56, { tempC: 56, afterMs: 2 * HOUR_MS }], [CRITICAL, CRITICAL]],
  [
    'a swap to a warm pack and a slow climb',
    [
      ...Array(10).fill({ socPct: 8, tempC: 36 }),
      ...buildRamp(46, 50, 40).map((tempC) => ({ socPct: 99, tempC })),
    ],
    [],
  ],
  [
    'a spike after a swap',
    [{ socPct: 8, tempC: 30 }, ...buildRamp(40, 49, 5).map((tempC) => ({ socPct: 99, tempC }))],
    [SPIKE],
  ],
  [
    'a spike while the charge collapses',
    [
      { socPct: 80, tempC: 36 },
      { socPct: 44, tempC: 54 },
    ],
    [SPIKE],
  ],
  ['a hot reading that is 11 minutes old', [{ tempC: 70, skewMs: -11 * MINUTE_MS }, 46], []],
  [
    'a fresh hot reading that arrives after a newer one',
    [50, { tempC: 70, skewMs: -2 * MINUTE_MS }],
    [CRITICAL],
  ],
])('raises the right alerts for %s', (_scenario, readings, expectedKinds) => {
  expect(runReadings(readings).alertKinds).toEqual(expectedKinds);
});

it.each([
  ['the hottest probe', [{ batteryTemp1: 35, batteryTemp2: 72 }], 72, [CRITICAL]],
  ['maxTemp', [{ maxTemp: 61 }], 61, [CRITICAL]],
  ['an unconnected probe', [{ batteryTemp1: 255, batteryTemp7: 35 }], 35, []],
  ["a probe's power-on value", [30, 30, 85], 30, []],
  ['a cool reading after it', [30, 30, 85, 30, 85], 30, []],
  ['its repeated report', [30, 85, { tempC: 85, afterMs: 0 }], 30, []],
  ['a second 85', [30, 85, 85], 85, [CRITICAL]],
  ['85 and another hot reading', [30, 85, 60], 60, [CRITICAL]],
  ['85 beside a hot probe', [30, { batteryTemp1: 85, batteryTemp2: 60 }], 60, [CRITICAL]],
  ['85.1', [30, 85.1], 85.1, [CRITICAL]],
  ['heat beside a charge and health of 0', [{ socPct: 0, sohPct: 0, tempC: 62 }], 62, [CRITICAL]],
  ['heat beside an unreadable health', [{ sohPct: 'N/A', tempC: 62 }], 62, [CRITICAL]],
])('shows the right temperature for %s', (_scenario, readings, tempC, expectedKinds) => {
  const { snapshot, alertKinds } = runReadings(readings);
  expect([snapshot.tempC, alertKinds]).toEqual([tempC, expectedKinds]);
});

it.each([
  ['110, then 125', [110, 125, 130], true],
  [
    'a probe that burns out beside a cool one',
    [
      { batteryTemp1: 35, batteryTemp2: 110 },
      { batteryTemp1: 36, batteryTemp2: -127 },
    ],
    true,
  ],
  ['a probe that comes back', [110, 125, 40], false],
  ['a cool probe that fails', [30, 125], false],
  [
    'cooling beside an unconnected probe',
    [56, 50].map((tempC) => ({ tempC, batteryTemp2: 255 })),
    false,
  ],
])('keeps the warning as it should for %s', (_scenario, readings, isTempOverRange) => {
  expect(runReadings(readings).snapshot.isTempOverRange).toBe(isTempOverRange);
});

it.each([
  [9, [SPIKE]],
  [12, []],
])('judges a rise of 8 in %d minutes of one report a second', (minutes, expectedKinds) => {
  const { alertKinds, state } = runReadings(buildRamp(40, 48, minutes * 60), SECOND_MS);
  expect(alertKinds).toEqual(expectedKinds);
  expect(state.tracking.heat.recentTemps.length).toBeLessThanOrEqual(12);
});

it('starts a new episode for a new driver', () => {
  const tracker = runReadings([57, 58]);
  tracker.context.linkedAtMs = tracker.nowMs;
  expect(tracker.sendReports([{ tempC: 58 }, { tempC: 59 }]).alertKinds).toEqual([
    CRITICAL,
    CRITICAL,
  ]);
});
