import { describe, expect, it } from 'vitest';
import { MINUTE_MS, SECOND_MS } from '../../../../contracts/calendar';
import { createRandom } from '../../../../dev/harness/testData';
import { buildSeries, getPosition, runReports } from './testing/virtualTracker';

it.each([
  ['one fix 40 km away', [0, 0.05, 40], 0.05],
  ['two that agree', [0, 40, 40.1], 0],
  ['three that agree', [0, 40, 40.1, 40.2], 40.2],
  ['three that disagree', [0, 40, 80, 120], 0],
  ['three with a good fix between them', [0, 40, 40, 0.1, 40], 0.1],
  ['a step of under 500 m', [0, 0.49], 0.49],
])('places the marker after %s', (_scenario, distances, expectedKm) => {
  const { snapshot } = runReports(distances.map(getPosition));
  expect(snapshot.lat).toBe(getPosition(expectedKm).lat);
  expect(snapshot.odometerKm ?? 0).toBeLessThan(0.5);
});

it.each([
  { lat: 0, lon: 77.2 },
  { lat: 28.6, lon: 0 },
])('takes %j for no fix', (position) => {
  expect(runReports(Array(4).fill(position)).snapshot.fixAtMs).toBeNull();
});

describe('distance from fixes', () => {
  it('measures a drive and its time, but not the rest between two legs', () => {
    const buildLeg = (startKm) => buildSeries(121, (index) => getPosition(startKm + index / 6));
    const { snapshot } = runReports(
      [...buildLeg(0), ...Array(240).fill(getPosition(20)), ...buildLeg(20)],
      30 * SECOND_MS,
    );
    expect(snapshot).toMatchObject({
      odometerKm: expect.closeTo(40, 1),
      dayDistanceKm: expect.closeTo(40, 1),
      runHours: expect.closeTo(2, 1),
      dayRunHours: expect.closeTo(2, 1),
    });
  });

  it('ignores the drift of a parked receiver', () => {
    const getRandom = createRandom(1);
    const reports = buildSeries(1000, () => ({
      ...getPosition(getRandom() * 0.25),
      speed: getRandom() * 4,
    }));
    expect(runReports(reports).snapshot.dayDistanceKm ?? 0).toBe(0);
  });

  it('ignores a frozen fix that is found again far away', () => {
    const reports = [
      ...Array(5).fill(getPosition(0)),
      { ...getPosition(8), afterMs: 3.5 * MINUTE_MS },
    ];
    expect(runReports(reports, 5 * MINUTE_MS).snapshot.dayDistanceKm ?? 0).toBe(0);
  });
});
