/** Index ranges of the fleet. A vehicle list is one range, or several read in turn. */
import { sql, type RawBuilder } from 'kysely';
import type { TrackerFault, VehicleStatus } from '../../../../contracts/enums';
import { HISTORY_BUCKET_MS } from '../../../../contracts/limits';
import { STALE_AFTER_MS } from '../../../../contracts/telemetryRules';

export interface Segment {
  condition: RawBuilder<boolean>;
  /** Ties are broken by the vehicle id. */
  sortColumn: 'heatRank' | 'lowChargeRank' | 'reportSlot' | 'correctionFlags' | 'registrationNo';
}

type SegmentName = VehicleStatus | TrackerFault;

export function buildSegments(nowMs: number): Record<SegmentName, Segment> {
  const cutoffMs = Math.floor(nowMs - STALE_AFTER_MS);
  const cutoffSlot = Math.floor(cutoffMs / HISTORY_BUCKET_MS);
  const isStale = sql<boolean>`(report_slot <= ${cutoffSlot} and coalesce(reported_at_ms, 0) < ${cutoffMs})`;
  return {
    overheated: { condition: sql`heat_rank is not null`, sortColumn: 'heatRank' },
    low_charge: { condition: sql`low_charge_rank is not null`, sortColumn: 'lowChargeRank' },
    stale: { condition: isStale, sortColumn: 'reportSlot' },
    unassigned: { condition: sql`assigned_user_id is null`, sortColumn: 'registrationNo' },
    never_reported: { condition: sql`report_slot = 0`, sortColumn: 'reportSlot' },
    silent: { condition: sql`report_slot > 0 and ${isStale}`, sortColumn: 'reportSlot' },
    corrected: { condition: sql`correction_flags > 0`, sortColumn: 'correctionFlags' },
    no_battery_fields: {
      condition: sql`lacks_battery_fields and report_slot >= ${cutoffSlot} and reported_at_ms >= ${cutoffMs}`,
      sortColumn: 'reportSlot',
    },
  };
}

/** Partitions the whole fleet, worst first: overheated, low on charge, stale, then the rest. */
export function buildWorstFirstSegments(nowMs: number): Segment[] {
  const { overheated, low_charge: lowCharge, stale } = buildSegments(nowMs);
  const hasNoWarning = sql`heat_rank is null and low_charge_rank is null`;
  return [
    overheated,
    { ...lowCharge, condition: sql`heat_rank is null and ${lowCharge.condition}` },
    { ...stale, condition: sql`${hasNoWarning} and ${stale.condition}` },
    { condition: sql`${hasNoWarning} and not ${stale.condition}`, sortColumn: 'registrationNo' },
  ];
}
