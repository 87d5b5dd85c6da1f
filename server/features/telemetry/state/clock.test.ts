import { expect, it } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../../contracts/calendar';
import { correctFixTime, INITIAL_CLOCK } from './clock';
import { buildSeries, getPosition, runReports } from './testing/virtualTracker';

const INDIA_OFFSET_MS = 5.5 * HOUR_MS;
const ROLLOVER_MS = 1024 * 7 * DAY_MS;

it.each([
  -INDIA_OFFSET_MS,
  INDIA_OFFSET_MS,
  -30 * MINUTE_MS,
  -14 * HOUR_MS,
  -ROLLOVER_MS,
  INDIA_OFFSET_MS - ROLLOVER_MS,
])('learns an offset of %d ms from four live reports, and alerts once', (skewMs) => {
  const latencies = [300, 2500, 0, 900];
  const tracker = runReports(
    latencies.map((latencyMs) => ({ skewMs: skewMs - latencyMs, tempC: 60 })),
  );
  expect(tracker.snapshot).toMatchObject({
    clockOffsetMinutes: skewMs / MINUTE_MS,
    tempAtMs: tracker.nowMs - 900,
  });
  expect(tracker.alertKinds).toEqual(['heat_critical']);
});

it.each([
  ['a backlog sent at once', 100, (index) => -INDIA_OFFSET_MS + index * 9900],
  ['a backlog sent at twice its pace', 10_000, (index) => -INDIA_OFFSET_MS + index * 10_000],
  ['one report sent again and again', 10_000, (index) => -INDIA_OFFSET_MS - index * 10_000],
  ['a steady delay of 20 minutes', 10_000, () => -20 * MINUTE_MS],
  ['a steady delay of 15 hours', 10_000, () => -15 * HOUR_MS],
  ['live reports within 20 seconds', 100, () => -INDIA_OFFSET_MS],
])('learns nothing from %s', (_scenario, intervalMs, getSkewMs) => {
  const tracker = runReports(
    buildSeries(200, (index) => ({ skewMs: getSkewMs(index), tempC: 60 })),
    intervalMs,
  );
  expect([tracker.snapshot.clockOffsetMinutes, tracker.alertKinds]).toEqual([0, []]);
});

it('keeps the live values when a unit that is ahead sends a buffered report', () => {
  const tracker = runReports([
    ...Array(4).fill({ skewMs: INDIA_OFFSET_MS, socPct: 35, ...getPosition(9) }),
    { skewMs: INDIA_OFFSET_MS - 2 * HOUR_MS, socPct: 80, ...getPosition(0) },
  ]);
  expect(tracker.snapshot).toMatchObject({ socPct: 35, lat: getPosition(9).lat });
});

it('does not learn from a backlog that is interleaved with live reports', () => {
  const reports = buildSeries(20, (index) => ({ skewMs: index % 2 ? -HOUR_MS : 0, socPct: 50 }));
  expect(runReports(reports).snapshot.clockOffsetMinutes).toBe(0);
});

it.each([-INDIA_OFFSET_MS, INDIA_OFFSET_MS, -ROLLOVER_MS])(
  'relearns zero after %d ms',
  (skewMs) => {
    const tracker = runReports([
      ...Array(4).fill({ skewMs, socPct: 50 }),
      ...Array(4).fill({ socPct: 49 }),
    ]);
    expect(tracker.snapshot).toMatchObject({
      clockOffsetMinutes: 0,
      socPct: 49,
      socAtMs: tracker.nowMs,
    });
  },
);

it("forgets the old tracker's offset", () => {
  const tracker = runReports(Array(4).fill({ skewMs: INDIA_OFFSET_MS, socPct: 50 }));
  tracker.context.trackerAssignedAtMs = tracker.nowMs;
  expect(tracker.sendReports([{ socPct: 49 }]).snapshot).toMatchObject({
    clockOffsetMinutes: 0,
    socPct: 49,
  });
});

it.each([
  ["the tracker's clock", INDIA_OFFSET_MS],
  ['the satellites', 0],
  ['a receiver whose week number rolled over', -ROLLOVER_MS],
])('corrects a fix that is dated by %s', (_source, skewMs) => {
  const nowMs = Date.parse('2027-01-07T06:30:00Z');
  const fixAtMs = nowMs - 40 * SECOND_MS;
  const clock = { ...INITIAL_CLOCK, offsetMs: INDIA_OFFSET_MS };
  expect(correctFixTime(clock, fixAtMs + skewMs, nowMs, nowMs)).toBe(fixAtMs);
});

it.each([[[40, 20, 0]], [[0, 20, 40]]])(
  'learns from bursts of separate requests aged %j seconds',
  (ages) => {
    const burst = ages.map((ageSeconds, index) => ({
      afterMs: index ? 50 : MINUTE_MS,
      skewMs: -INDIA_OFFSET_MS - ageSeconds * SECOND_MS,
      tempC: 60,
    }));
    expect(runReports(Array(4).fill(burst).flat()).alertKinds).toEqual(['heat_critical']);
  },
);
