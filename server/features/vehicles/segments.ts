/** Index ranges of the fleet. A vehicle list is one range, or several read in turn. */
import { sql, type RawBuilder } from 'kysely';
import type { TrackerFault, VehicleStatus } from '../../../contracts/enums';
import { HISTORY_BUCKET_MS } from '../../../contracts/limits';
import { LOW_CHARGE_PCT, STALE_AFTER_MS } from '../../../contracts/telemetryRules';

export interface Segment {
  condition: RawBuilder<boolean>;
  /** Ties are broken by the vehicle id. */
  sortColumn: 'severityRank' | 'reportSlot' | 'registrationNo';
}

type SegmentName = VehicleStatus | TrackerFault;

export function buildSegments(nowMs: number): Record<SegmentName, Segment> {
  const cutoffMs = Math.floor(nowMs - STALE_AFTER_MS);
  const cutoffSlot = Math.floor(cutoffMs / HISTORY_BUCKET_MS);
  const isStale = sql<boolean>`(report_slot <= ${cutoffSlot} and coalesce(reported_at_ms, 0) < ${cutoffMs})`;
  return {
    overheated: { condition: sql`severity_rank < 0`, sortColumn: 'severityRank' },
    low_charge: {
      condition: sql`severity_rank is not null and soc_pct < ${LOW_CHARGE_PCT + 0.5}`,
      sortColumn: 'severityRank',
    },
    stale: { condition: isStale, sortColumn: 'reportSlot' },
    unassigned: { condition: sql`assigned_user_id is null`, sortColumn: 'registrationNo' },
    never_reported: { condition: sql`report_slot = 0`, sortColumn: 'reportSlot' },
    silent: { condition: sql`report_slot > 0 and ${isStale}`, sortColumn: 'reportSlot' },
    no_battery_fields: {
      condition: sql`lacks_battery_fields and report_slot >= ${cutoffSlot} and reported_at_ms >= ${cutoffMs}`,
      sortColumn: 'reportSlot',
    },
  };
}

/** Partitions the whole fleet, worst first: overheated, low on charge, stale, then the rest. */
export function buildWorstFirstSegments(nowMs: number): Segment[] {
  const { stale } = buildSegments(nowMs);
  return [
    { condition: sql`severity_rank is not null`, sortColumn: 'severityRank' },
    { condition: sql`severity_rank is null and ${stale.condition}`, sortColumn: 'reportSlot' },
    {
      condition: sql`severity_rank is null and not ${stale.condition}`,
      sortColumn: 'registrationNo',
    },
  ];
}
