import fc from 'fast-check';
import { expect, it } from 'vitest';
import { getSafeRangeKm } from './range';
import { buildPhaseReports, runReports } from './testing/virtualTracker';

const buildDays = (dayCount, km) =>
  Array(dayCount)
    .fill([
      { minutes: 240, pct: -80, km },
      { minutes: 1200, pct: 80, isSilent: true },
    ])
    .flat();
const estimateKmPerPct = (phases, options) =>
  runReports(buildPhaseReports(phases, options)).snapshot.kmPerPct;

it('gives no estimate with too little driving', () => {
  expect(estimateKmPerPct([{ minutes: 75, pct: -25, km: 22 }])).toBeNull();
});

it('is not skewed by flicker or an odometer that steps back', () => {
  fc.assert(
    fc.property(fc.integer({ min: 40, max: 300 }), fc.integer({ min: 1 }), (km, flickerSeed) => {
      expect(
        Math.abs(estimateKmPerPct(buildDays(3, km), { flickerSeed }) / (km / 80) - 1),
      ).toBeLessThan(0.02);
    }),
    { seed: 5, numRuns: 20 },
  );
});

it.each([
  ['a swap to a fuller pack', { minutes: 3, pct: 35, isSilent: true }],
  ['a swap to an emptier pack', { minutes: 3, pct: -25, isSilent: true }],
  ['a gap with driving and charging', { minutes: 300, pct: -5, km: 70, isSilent: true }],
  ['a replaced odometer', { minutes: 1, km: -4000 }],
  ['an odometer jump', { minutes: 1, km: 900 }],
  ['10 points lost while parked', { minutes: 300, pct: -10 }],
  ['10 points lost in a short stop', { minutes: 8, pct: -10 }],
  ['10 points lost in a silent stop', { minutes: 25, pct: -10, isSilent: true }],
])('is not skewed by %s', (_event, phase) => {
  expect(
    estimateKmPerPct([
      { minutes: 120, pct: -40, km: 36 },
      phase,
      { minutes: 90, pct: -30, km: 27 },
    ]),
  ).toBeCloseTo(0.9, 1.5);
});

it('follows a worsening within one discharge', () => {
  expect(estimateKmPerPct([...buildDays(14, 80), ...buildDays(1, 64)]) / 0.8).toBeLessThan(1.05);
});

it.each([
  ['an improvement', buildDays(14, 64)],
  ['the recovery from a worsening', [...buildDays(12, 80), ...buildDays(2, 64)]],
])('follows %s slowly', (_change, history) => {
  expect(estimateKmPerPct([...history, ...buildDays(1, 80)])).toBeLessThan(0.91);
  expect(estimateKmPerPct([...history, ...buildDays(12, 80)])).toBeGreaterThan(0.95);
});

it.each([
  [100, 81],
  [23, 11],
  [10, 0],
  [3, 0],
])('keeps a reserve at a charge of %i: %i km', (socPct, expectedKm) => {
  expect(getSafeRangeKm(socPct, 0.9)).toBe(expectedKm);
});
