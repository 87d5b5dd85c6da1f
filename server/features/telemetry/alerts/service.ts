import { recordAuditEvents } from '../../../common/audit/repository';
import { assertRepeatAllowed, runChange } from '../../../common/idempotency/runChange';
import { enqueueSms } from '../../../common/notifications/smsOutbox';
import type { Dependencies } from '../../../config/dependencies';
import type { Executor } from '../../../database/database';
import type { Actor } from '../../../utils/authorization';
import { requireFound } from '../../../utils/errors';
import { buildAlertMessages } from './alertMessages';
import { insertAlerts, lockAlert, markAcknowledged, type AlertEvent } from './repository';

/** Stores an alert for each of `events` and queues its messages, which fixes their recipients. */
export async function raiseAlerts(
  transaction: Executor,
  { config, clock }: Dependencies,
  events: AlertEvent[],
): Promise<void> {
  const alerts = await insertAlerts(transaction, events);
  const messages = alerts.flatMap((alert) => buildAlertMessages(alert, config.alertPhones));
  await enqueueSms(transaction, messages, clock.now());
}

/** A repeat keeps the first acknowledgement. */
export function acknowledgeAlert(
  dependencies: Dependencies,
  actor: Actor,
  alertId: string,
): Promise<void> {
  return runChange(dependencies, actor, async (transaction) => {
    const { vehicleId, acknowledgedAt } = requireFound(await lockAlert(transaction, alertId));
    if (acknowledgedAt) return assertRepeatAllowed(actor);
    await markAcknowledged(transaction, alertId, actor.id, dependencies.clock.now());
    await recordAuditEvents(transaction, actor.id, 'alert_acknowledged', {
      vehicleId,
      recordId: alertId,
    });
  });
}
