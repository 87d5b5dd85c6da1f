import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../../../../contracts/calendar';
import {
  buildPhaseReports,
  buildSeries,
  getPosition,
  VirtualTracker,
} from './testing/virtualTracker';

const buildCharge = (minutes, pct) => ({ minutes, pct, isCharging: true });
const CHARGE = buildCharge(40, 12);
const STOP = { minutes: 25 };

function runPhases(phases, { startTime = '22:30', ...options } = {}) {
  const tracker = new VirtualTracker();
  tracker.nowMs = Date.parse(`2027-01-07T${startTime}:00+05:30`);
  return tracker.sendReports(buildPhaseReports(phases, { socPct: 30, ...options }));
}

describe.each([
  ["with the tracker's flag", true],
  ['with inferred charging', false],
])('%s', (_source, hasChargingFlag) => {
  it('reports the charge at which it stopped', () => {
    expect(runPhases([CHARGE, { minutes: 20 }], { hasChargingFlag }).events).toEqual([
      { kind: 'charging_stopped', socPct: 42 },
    ]);
  });

  it.each([
    ['a stop of 14 minutes', 0, [CHARGE, { minutes: 14 }]],
    ['two pauses of 12 minutes', 0, [CHARGE, { minutes: 12 }, CHARGE, { minutes: 12 }, CHARGE]],
    ['a stop that lasts all night', 1, [CHARGE, { minutes: 600 }]],
    ['stops before and after midnight', 1, [CHARGE, STOP, CHARGE, STOP]],
    ['stops in two nights', 2, [CHARGE, { minutes: 1400 }, CHARGE, STOP]],
    ['a stop that lasts two nights', 1, [CHARGE, { minutes: 1600 }]],
    ['a stop with the lights on', 1, [CHARGE, { minutes: 25, pct: -6 }]],
    [
      'a stop after which the tracker sleeps',
      1,
      [CHARGE, { minutes: 1 }, { minutes: 60, isSilent: true }],
    ],
    ['a stop at 79%', 1, [buildCharge(160, 49), STOP]],
    ['a stop at 80% that settles to 79%', 0, [buildCharge(160, 50), { minutes: 2, pct: -1 }, STOP]],
    ['a slow charger', 0, [buildCharge(280, 20)]],
    [
      'a charger that tapers',
      0,
      [CHARGE, buildCharge(10, 1), buildCharge(40, 2), buildCharge(100, 4)],
    ],
    ['a vehicle that was never plugged in', 0, [{ minutes: 120 }]],
    ["a resting pack's recovery", 0, [{ minutes: 200, pct: 5 }, { minutes: 90 }]],
    [
      'a swap to a fuller pack',
      0,
      [CHARGE, { minutes: 3, pct: 30, isSilent: true }, { minutes: 60 }],
    ],
    ['a swap to an emptier pack', 0, [CHARGE, { minutes: 3, pct: -30, isSilent: true }, STOP]],
    ['driving off and parking', 0, [CHARGE, { minutes: 5 }, { minutes: 3, km: 1 }, STOP]],
  ])('%s gives %i events', (_scenario, expectedCount, phases) => {
    expect(runPhases(phases, { hasChargingFlag }).events).toHaveLength(expectedCount);
  });

  it.each([
    ['14:00', 0],
    ['20:50', 0],
    ['21:10', 1],
    ['04:55', 1],
    ['05:10', 0],
  ])('a charge of 40 minutes from %s gives %i events', (startTime, expectedCount) => {
    expect(
      runPhases([CHARGE, { minutes: 600 }], { hasChargingFlag, startTime }).events,
    ).toHaveLength(expectedCount);
  });

  it('is neither triggered nor suppressed by a charge that flickers', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1 }), (flickerSeed) => {
        const countEvents = (phases) =>
          runPhases(phases, { hasChargingFlag, flickerSeed }).events.length;
        expect(countEvents([{ minutes: 1, pct: 0.5 }, { minutes: 90 }])).toBe(0);
        expect(countEvents([buildCharge(200, 25)])).toBe(0);
        expect(countEvents([buildCharge(40, 12.5), { minutes: 45 }])).toBe(1);
      }),
      { seed: 11, numRuns: 20 },
    );
  });

  it('ends when only GPS shows the departure', () => {
    const reports = buildSeries(40, (index) => ({
      socPct: 42,
      odometerKm: 5000,
      ...(hasChargingFlag && { isCharging: false }),
      ...getPosition(Math.min(index, 2) * 0.4),
    }));
    expect(runPhases([CHARGE], { hasChargingFlag }).sendReports(reports, MINUTE_MS).events).toEqual(
      [],
    );
  });

  it.each([
    ['still stopped', 1, 0, 42],
    ['charged since', 0, 0, 60],
    ['still stopped a night later', 0, 24 * HOUR_MS, 42],
  ])(
    'after a backlog, a vehicle that is %s gives %i events',
    (_scenario, expectedCount, afterMs, socPct) => {
      const backlog = buildPhaseReports([CHARGE, STOP], { socPct: 30, hasChargingFlag }).map(
        (report, index) => ({ ...report, afterMs: 0, skewMs: (index - 130) * MINUTE_MS }),
      );
      const tracker = new VirtualTracker();
      tracker.nowMs = Date.parse('2027-01-08T02:00:00+05:30');
      expect(tracker.sendReports(backlog).events).toEqual([]);
      const liveReport = { ...backlog.at(-1), skewMs: 0, afterMs, socPct };
      expect(tracker.sendReports([liveReport]).events).toHaveLength(expectedCount);
    },
  );
});

it.each([
  ['is set in one report', 0, [STOP, buildCharge(1, 0), STOP]],
  ['is cleared in one report', 0, [CHARGE, { minutes: 1 }, CHARGE]],
  ['is cleared while the charge rises', 0, [CHARGE, { minutes: 40, pct: 12 }]],
  ['has been cleared for exactly 15 minutes', 1, [CHARGE, { minutes: 16 }]],
])('a flag that %s gives %i events', (_scenario, expectedCount, phases) => {
  expect(runPhases(phases, { hasChargingFlag: true }).events).toHaveLength(expectedCount);
});

it('infers no stop from reports without a charge', () => {
  const reports = buildSeries(60, () => getPosition(0));
  expect(runPhases([CHARGE]).sendReports(reports, MINUTE_MS).events).toEqual([]);
});

it('infers no stop between the steps of a gauge with 5-point resolution', () => {
  const reports = buildSeries(240, (index) => ({ socPct: 30 + 5 * Math.floor(index / 30) }));
  expect(runPhases([]).sendReports(reports, MINUTE_MS).events).toEqual([]);
});
