import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { DAY_MS, getDayStartMs, MINUTE_MS, toTimestamp } from '../../../../contracts/calendar';
import { startSuiteServer } from '../../../../dev/harness/suiteServer';
import { createRandom, shuffleItems } from '../../../../dev/harness/testData';
import { estimateChargeRate } from './chargeRate';
import { estimateKmPerPct } from './rangeEstimator';
import { refreshInsights } from './service';
import { summariseDays } from './summariseDays';

const server = await startSuiteServer();

/** Expands phases of linear change into one sample a minute; a silent phase gives only its last. */
function buildSamples(phases, { socPct = 100, flickerSeed } = {}) {
  const getRandom = createRandom(flickerSeed);
  const state = { atMs: getDayStartMs(Date.now()) - 34 * DAY_MS, socPct, odometerKm: 5000 };
  const samples = [{ ...state }];
  for (const { minutes, pct = 0, km = 0, isSilent } of phases) {
    for (let minute = 1; minute <= minutes; minute += 1) {
      Object.assign(state, {
        atMs: state.atMs + MINUTE_MS,
        socPct: state.socPct + pct / minutes,
        odometerKm: state.odometerKm + km / minutes,
      });
      const noise = flickerSeed ? getRandom() - 0.5 : 0;
      if (!isSilent || minute === minutes)
        samples.push({
          atMs: state.atMs,
          socPct: Math.round(state.socPct + noise),
          odometerKm: state.odometerKm + noise / 3,
        });
    }
  }
  return samples;
}

const buildDay = (km) => [
  { minutes: 240, pct: -80, km },
  { minutes: 300, pct: 80 },
  { minutes: 900, isSilent: true },
];
const estimateFromPhases = (phases, options) =>
  estimateKmPerPct(summariseDays(buildSamples(phases, options), []).allDays);

describe('range', () => {
  it('gives no estimate with too little history', () => {
    expect(estimateFromPhases([{ minutes: 30, pct: -10, km: 9 }])).toBeNull();
  });

  it('is not skewed by flicker or an odometer that steps back', () => {
    fc.assert(
      fc.property(fc.integer({ min: 40, max: 300 }), fc.integer({ min: 1 }), (km, flickerSeed) => {
        const estimate = estimateFromPhases(Array(3).fill(buildDay(km)).flat(), { flickerSeed });
        expect(Math.abs(estimate / (km / 80) - 1)).toBeLessThan(0.02);
      }),
      { seed: 5, numRuns: 30 },
    );
  });

  it.each([
    ['a swap to a fuller pack', { minutes: 3, pct: 35, isSilent: true }],
    ['a swap to an emptier pack', { minutes: 3, pct: -25, isSilent: true }],
    ['a gap with driving and charging', { minutes: 300, pct: -5, km: 70, isSilent: true }],
    ['a replaced odometer', { minutes: 1, km: -4000 }],
    ['an odometer jump', { minutes: 1, km: 900 }],
  ])('is not skewed by %s', (_event, phase) => {
    expect(
      estimateFromPhases([
        { minutes: 120, pct: -40, km: 36 },
        phase,
        { minutes: 90, pct: -30, km: 27 },
      ]),
    ).toBeCloseTo(0.9, 2);
  });

  it('follows a change of consumption', () => {
    const estimate = estimateFromPhases(
      [...Array(20).fill(buildDay(80)), ...Array(10).fill(buildDay(60))].flat(),
    );
    expect(Math.abs(estimate / 0.75 - 1)).toBeLessThan(0.05);
  });
});

describe('charge rate', () => {
  const charge = { minutes: 40, pct: 12 };
  it('measures a steady rise', () => {
    expect(estimateChargeRate(buildSamples([charge], { socPct: 30, flickerSeed: 1 }))).toBeCloseTo(
      0.3,
      1,
    );
  });

  it.each([
    ['a swap', [{ minutes: 10 }, { minutes: 3, pct: 65, isSilent: true }, { minutes: 2 }]],
    ['flicker', [{ minutes: 1, pct: 0.5 }, { minutes: 50 }]],
    ['driving after a charge', [charge, { minutes: 3, pct: -1, km: 1 }]],
    ['a disconnected charger', [charge, { minutes: 20 }]],
  ])('sees no charging in %s', (_event, phases) => {
    expect(estimateChargeRate(buildSamples(phases, { socPct: 30, flickerSeed: 1 }))).toBeNull();
  });
});

it('reports range, charging state and time to full after a shuffled backlog', async () => {
  const vehicle = await server.createVehicle();
  const samples = buildSamples([
    ...buildDay(72),
    { minutes: 240, pct: -80, km: 72 },
    { minutes: 60, pct: 20 },
  ]);
  const shiftMs = Date.now() - samples.at(-1).atMs;
  const reports = shuffleItems(
    samples.map((sample) => ({ ...sample, reportedAt: toTimestamp(sample.atMs + shiftMs) })),
    6,
  );
  for (const batch of [reports.slice(0, 100), reports.slice(100)]) {
    await server.sendReports(vehicle, ...batch);
    await refreshInsights(server);
  }
  const getTelemetry = async () =>
    (await server.staff.get(`/vehicles/${vehicle.id}/telemetry`)).body;
  expect(await getTelemetry()).toMatchObject({
    socPct: 40,
    estimatedRangeKm: expect.closeTo(36, 0),
    isCharging: true,
    estimatedMinutesToFull: expect.closeTo(180, -1),
  });

  await server.sendReports(vehicle, { isCharging: false });
  expect(await getTelemetry()).toMatchObject({ isCharging: false, estimatedMinutesToFull: null });
});
