import { MINUTE_MS, toTimestamp } from '../../../../contracts/calendar';
import type { Telemetry } from '../../../../contracts/schemas/telemetry';
import type { Snapshot } from './repository';

const MAX_FLAG_LAG_MS = 2 * MINUTE_MS;

/** The tracker's own flag wins while it is as recent as the charge; otherwise the state is inferred. */
function getChargingState({
  isCharging,
  chargingAtMs,
  socAtMs,
  chargePctPerMinute,
}: Snapshot): boolean | null {
  if (socAtMs === null || (chargingAtMs !== null && socAtMs - chargingAtMs <= MAX_FLAG_LAG_MS))
    return isCharging;
  return chargePctPerMinute !== null;
}

export function presentSnapshot(vehicleId: string, snapshot: Snapshot): Telemetry {
  const { socPct, kmPerPct, chargePctPerMinute } = snapshot;
  const isCharging = getChargingState(snapshot);
  // Most times in a snapshot are equal, and formatting them dominates the cost of a poll.
  let lastTimeMs: number | null = null;
  let lastTimestamp: string | null = null;
  function formatTime(timeMs: number | null): string | null {
    if (timeMs !== lastTimeMs) lastTimestamp = timeMs === null ? null : toTimestamp(timeMs);
    lastTimeMs = timeMs;
    return lastTimestamp;
  }

  return {
    vehicleId,
    registrationNo: snapshot.registrationNo,
    socPct,
    sohPct: snapshot.sohPct,
    tempC: snapshot.tempC,
    runHours: snapshot.runHours,
    odometerKm: snapshot.odometerKm,
    lat: snapshot.lat,
    lng: snapshot.lng,
    receivedAt: formatTime(snapshot.receivedAtMs),
    fixAt: formatTime(snapshot.fixAtMs),
    measuredAt: {
      socPct: formatTime(snapshot.socAtMs),
      sohPct: formatTime(snapshot.sohAtMs),
      tempC: formatTime(snapshot.tempAtMs),
      runHours: formatTime(snapshot.runHoursAtMs),
      odometerKm: formatTime(snapshot.odometerAtMs),
    },
    isCharging,
    estimatedRangeKm:
      socPct !== null && kmPerPct !== null ? Math.round(socPct * kmPerPct * 10) / 10 : null,
    estimatedMinutesToFull:
      isCharging && socPct !== null && chargePctPerMinute
        ? Math.ceil((100 - socPct) / chargePctPerMinute)
        : null,
  };
}
