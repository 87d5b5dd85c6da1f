import { DAY_MS, HOUR_MS } from './calendar';
import type { HelpReason } from './enums';

export const EMERGENCY_PHONE = '112';

export function isEmergency(reason: HelpReason): boolean {
  return reason === 'accident' || reason === 'theft';
}

/** A driver sees an open request for a day after its last repeat, and an acknowledged one for an hour. */
export function isCurrentHelpRequest(
  { lastRequestedAt, acknowledgedAt }: { lastRequestedAt: string; acknowledgedAt: string | null },
  nowMs: number,
): boolean {
  return acknowledgedAt
    ? nowMs - Date.parse(acknowledgedAt) < HOUR_MS
    : nowMs - Date.parse(lastRequestedAt) < DAY_MS;
}
