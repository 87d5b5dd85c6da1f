import { toTimestamp } from '../../../../contracts/calendar';
import { STALE_AFTER_MS } from '../../../../contracts/telemetryRules';
import type { Executor } from '../../../database/database';
import type { Dependencies } from '../../../config/dependencies';
import { requireFound } from '../../../utils/errors';
import { recordAuditEvents } from '../../../common/audit/repository';
import { loadSamples } from '../history/repository';
import { evaluateHeat, MAX_EPISODE_SILENCE_MS, SPIKE_WINDOW_MS } from './evaluateHeat';
import {
  extendEpisodes,
  insertAlerts,
  listRecentEpisodes,
  lockAlert,
  markAcknowledged,
  type NewAlert,
  type StoredEpisode,
} from './repository';

/** `transaction` must hold the snapshot locks of `deviceIds`, so that one process decides at a time. */
export async function raiseHeatAlerts(
  transaction: Executor,
  deviceIds: string[],
  nowMs: number,
): Promise<void> {
  const freshFromMs = nowMs - STALE_AFTER_MS;
  const vehicles = await listRecentEpisodes(
    transaction,
    deviceIds,
    freshFromMs - MAX_EPISODE_SILENCE_MS,
  );
  const ranges = vehicles.map(({ vehicleId, episode }) => ({
    vehicleId,
    fromMs: Math.min(freshFromMs - SPIKE_WINDOW_MS, episode?.lastHotAtMs ?? nowMs),
  }));
  const samplesByVehicle = await loadSamples(transaction, ranges, nowMs);

  const newAlerts: NewAlert[] = [];
  const extendedEpisodes: StoredEpisode[] = [];
  for (const { vehicleId, episode: storedEpisode } of vehicles) {
    const { episode, trigger } = evaluateHeat(
      samplesByVehicle.get(vehicleId) ?? [],
      storedEpisode ?? undefined,
      nowMs,
    );
    if (episode && trigger)
      newAlerts.push({
        ...episode,
        vehicleId,
        tempC: trigger.tempC,
        raisedAt: toTimestamp(trigger.atMs),
      });
    else if (episode && storedEpisode) extendedEpisodes.push({ ...episode, id: storedEpisode.id });
  }
  if (extendedEpisodes.length > 0) await extendEpisodes(transaction, extendedEpisodes);
  if (newAlerts.length > 0) await insertAlerts(transaction, newAlerts);
}

export function acknowledgeAlert(
  { database }: Dependencies,
  actorId: string,
  alertId: string,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const { vehicleId, acknowledgedBy } = requireFound(await lockAlert(transaction, alertId));
    if (acknowledgedBy) return;
    await markAcknowledged(transaction, alertId, actorId);
    await recordAuditEvents(transaction, actorId, 'heat_alert_acknowledged', {
      vehicleId,
      recordId: alertId,
    });
  });
}
