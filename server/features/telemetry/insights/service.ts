import { DAY_MS, getDayStartMs } from '../../../../contracts/calendar';
import type { Database } from '../../../database/database';
import type { Dependencies } from '../../../config/dependencies';
import { loadDailySummaries, loadSamples } from '../history/repository';
import { CHARGE_WINDOW_MS, estimateChargeRate } from './chargeRate';
import { ESTIMATE_WINDOW_MS, estimateKmPerPct } from './rangeEstimator';
import {
  listDirtyVehicles,
  saveInsights,
  tryLockAnalysis,
  type DirtyVehicle,
  type VehicleInsight,
} from './repository';
import { summariseDays } from './summariseDays';

const MAX_VEHICLES_PER_RUN = 1000;
/** Bounds the samples in memory, and the time for which one chunk blocks the event loop. */
const MAX_VEHICLE_DAYS_PER_CHUNK = 25;

function splitIntoChunks(vehicles: DirtyVehicle[], nowMs: number): DirtyVehicle[][] {
  const chunks: DirtyVehicle[][] = [];
  let dayCount = Infinity;
  for (const vehicle of vehicles) {
    if (dayCount >= MAX_VEHICLE_DAYS_PER_CHUNK) {
      chunks.push([]);
      dayCount = 0;
    }
    chunks.at(-1)?.push(vehicle);
    dayCount += Math.max(1, (nowMs - getDayStartMs(vehicle.dirtyFromMs)) / DAY_MS);
  }
  return chunks;
}

async function analyseVehicles(
  database: Database,
  vehicles: DirtyVehicle[],
  nowMs: number,
): Promise<VehicleInsight[]> {
  const samplesByVehicle = await loadSamples(
    database,
    vehicles.map(({ vehicleId, dirtyFromMs }) => ({
      vehicleId,
      fromMs: getDayStartMs(dirtyFromMs) - CHARGE_WINDOW_MS,
    })),
    nowMs,
  );
  const daysByVehicle = await loadDailySummaries(
    database,
    vehicles.map(({ vehicleId, dirtyFromMs }) => ({
      vehicleId,
      fromMs: getDayStartMs(dirtyFromMs) - 2 * ESTIMATE_WINDOW_MS,
    })),
  );
  return vehicles.map(({ vehicleId, dirtyFromMs, revision }) => {
    const samples = samplesByVehicle.get(vehicleId) ?? [];
    const firstDayMs = getDayStartMs(dirtyFromMs);
    const { allDays, changedDays } = summariseDays(
      samples.filter((sample) => sample.atMs >= firstDayMs),
      daysByVehicle.get(vehicleId) ?? [],
    );
    return {
      vehicleId,
      revision,
      changedDays,
      kmPerPct: estimateKmPerPct(allDays),
      chargePctPerMinute: estimateChargeRate(samples),
    };
  });
}

/** Updates daily summaries, consumption and charge rate of the vehicles that have new reports. */
export function refreshInsights({
  database,
  clock,
}: Pick<Dependencies, 'database' | 'clock'>): Promise<void> {
  // The outer transaction only holds the lock; each chunk commits on its own to release its rows.
  return database.transaction().execute(async (lockHolder) => {
    if (!(await tryLockAnalysis(lockHolder))) return;
    const vehicles = await listDirtyVehicles(database, MAX_VEHICLES_PER_RUN);
    for (const chunk of splitIntoChunks(vehicles, clock.now())) {
      const insights = await analyseVehicles(database, chunk, clock.now());
      await database.transaction().execute((transaction) => saveInsights(transaction, insights));
    }
  });
}
