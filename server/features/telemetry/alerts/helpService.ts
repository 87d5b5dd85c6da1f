import { MINUTE_MS } from '../../../../contracts/calendar';
import type { HelpReason } from '../../../../contracts/enums';
import { parsePhone } from '../../../../contracts/fields';
import { isEmergency } from '../../../../contracts/helpRules';
import type { HelpRequest } from '../../../../contracts/schemas/alerts';
import { runChange } from '../../../common/idempotency/runChange';
import { deleteSourceSms, enqueueSms } from '../../../common/notifications/smsOutbox';
import type { Dependencies, ServerConfig } from '../../../config/dependencies';
import type { Executor } from '../../../database/database';
import type { Actor } from '../../../utils/authorization';
import { requireFound } from '../../../utils/errors';
import { buildHelpMessages } from './alertMessages';
import {
  deleteHelpRequests,
  listStaffPhones,
  markAnnounced,
  upsertHelpRequest,
  type SavedHelpRequest,
} from './helpRepository';

const EMERGENCY_REPEAT_INTERVAL_MS = 10 * MINUTE_MS;
const MAX_FALLBACK_STAFF_COUNT = 5;

/** A repeated emergency is announced again, so that a forgotten open request cannot absorb a new one. */
function isAnnouncementDue({ reason, lastAnnouncedAt }: SavedHelpRequest, nowMs: number): boolean {
  if (lastAnnouncedAt === null) return true;
  return isEmergency(reason) && nowMs - Date.parse(lastAnnouncedAt) >= EMERGENCY_REPEAT_INTERVAL_MS;
}

/** Without `ALERT_PHONE` an emergency goes to staff as well as `OFFICE_PHONE`, which may be a landline. */
async function listOfficePhones(
  transaction: Executor,
  { alertPhones, fleet }: ServerConfig,
  reason: HelpReason,
): Promise<string[]> {
  if (alertPhones.length > 0 || !isEmergency(reason)) return alertPhones;
  const staffPhones = await listStaffPhones(transaction, MAX_FALLBACK_STAFF_COUNT);
  const officePhone = parsePhone(fleet.officePhone ?? '');
  return officePhone ? [...new Set([officePhone, ...staffPhones])] : staffPhones;
}

/** Raises an alert for `actor`, or joins their open one of the same `reason`. */
export function requestHelp(
  dependencies: Dependencies,
  actor: Actor,
  reason: HelpReason,
): Promise<HelpRequest> {
  return runChange(dependencies, actor, async (transaction) => {
    const nowMs = dependencies.clock.now();
    const request = requireFound(await upsertHelpRequest(transaction, actor.id, reason, nowMs));
    const { id, status, raisedAt, lastRequestedAt, acknowledgedAt } = request;
    if (isAnnouncementDue(request, nowMs)) {
      const phones = await listOfficePhones(transaction, dependencies.config, reason);
      await enqueueSms(transaction, buildHelpMessages(request, phones), nowMs);
      await markAnnounced(transaction, id, nowMs);
    }
    return { id, reason, status, raisedAt, lastRequestedAt, acknowledgedAt };
  });
}

/** Also deletes the office's messages, which hold the driver's number. */
export async function eraseHelpRequests(transaction: Executor, driverId: string): Promise<void> {
  await deleteSourceSms(transaction, await deleteHelpRequests(transaction, driverId));
}
