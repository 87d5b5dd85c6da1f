import { MINUTE_MS, toTimestamp } from '../../contracts/calendar';

export function getPastTimestamp(minutesAgo: number): string {
  return toTimestamp(Date.now() - minutesAgo * MINUTE_MS);
}

/** Returns a seeded linear congruential generator of numbers in [0, 1). */
export function createRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}

export function shuffleItems<Item>(items: Item[], seed: number): Item[] {
  const getRandom = createRandom(seed);
  return items
    .map((item) => ({ item, rank: getRandom() }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ item }) => item);
}

export function runConcurrently<Result>(
  count: number,
  runTask: (index: number) => Promise<Result>,
): Promise<Result[]> {
  return Promise.all(Array.from({ length: count }, (_item, index) => runTask(index)));
}

/** A Traccar JSON forward whose tracker cell is at 96% and whose vehicle is at 72%. */
export function buildTraccarMessage(uniqueId: string, position: object = {}): object {
  const time = getPastTimestamp(1).replace('Z', '+00:00');
  const attributes = {
    batteryLevel: 96,
    battery: 4.05,
    energyLevel: 72,
    odometer: 12_345_678,
    totalDistance: 8_123_456,
    hours: 4_442_400_000,
  };
  return {
    device: { id: 17, uniqueId },
    position: {
      id: 0,
      deviceId: 17,
      deviceTime: time,
      fixTime: time,
      valid: true,
      latitude: 28.6139,
      longitude: 77.209,
      attributes,
      ...position,
    },
  };
}
