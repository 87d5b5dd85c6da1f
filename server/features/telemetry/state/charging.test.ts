import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildPhaseReports, getPosition, runReports } from './testing/virtualTracker';

const CHARGE = { minutes: 40, pct: 12 };
const runPhases = (phases, flickerSeed) =>
  runReports(buildPhaseReports(phases, { socPct: 30, flickerSeed }));

it('measures a steady rise through flicker', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1 }), (flickerSeed) => {
      expect(runPhases([CHARGE, CHARGE], flickerSeed).snapshot).toMatchObject({
        isCharging: true,
        chargePctPerMinute: expect.closeTo(0.3, 1),
      });
    }),
    { seed: 7, numRuns: 30 },
  );
});

it.each([
  ['a pause of 25 minutes', [CHARGE, { minutes: 25 }, { minutes: 10, pct: 3 }], 0.3],
  [
    'a pause after the first step',
    [{ minutes: 4, pct: 1.2 }, { minutes: 25 }, { minutes: 20, pct: 6 }],
    0.3,
  ],
  ['a charger that tapers', [CHARGE, { minutes: 40, pct: 4 }], 0.1],
])('has the right rate after %s', (_scenario, phases, rate) => {
  expect(runPhases(phases).snapshot).toMatchObject({
    isCharging: true,
    chargePctPerMinute: expect.closeTo(rate, 1.4),
  });
});

it.each([
  ['a swap', [{ minutes: 10 }, { minutes: 3, pct: 65, isSilent: true }, { minutes: 2 }]],
  ['flicker', [{ minutes: 1, pct: 0.5 }, { minutes: 50 }]],
  ["a resting pack's recovery", [{ minutes: 200, pct: 5 }]],
  ['driving after a charge', [CHARGE, { minutes: 3, pct: -1, km: 1 }]],
  ['a charger that was unplugged 9 minutes ago', [CHARGE, { minutes: 9 }]],
])('sees no charging in %s', (_event, phases) => {
  expect(runPhases(phases, 1).snapshot.isCharging).toBe(false);
});

it("prefers the tracker's own flag", () => {
  expect(runPhases([CHARGE]).sendReports([{ isCharging: false }]).snapshot.isCharging).toBe(false);
});

it('ends when the vehicle drives away without another battery report', () => {
  const reports = [{ isCharging: true, ...getPosition(0) }, getPosition(0.2), getPosition(0.4)];
  expect(runReports(reports).snapshot.isCharging).toBe(false);
});
