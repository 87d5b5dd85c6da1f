import { recordAuditEvents } from '../../../common/audit/repository';
import { enqueueSms } from '../../../common/notifications/smsOutbox';
import type { Dependencies } from '../../../config/dependencies';
import type { Executor } from '../../../database/database';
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
  { database, clock }: Dependencies,
  actorId: string,
  alertId: string,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const { vehicleId, acknowledgedAt } = requireFound(await lockAlert(transaction, alertId));
    if (acknowledgedAt) return;
    await markAcknowledged(transaction, alertId, actorId, clock.now());
    await recordAuditEvents(transaction, actorId, 'alert_acknowledged', {
      vehicleId,
      recordId: alertId,
    });
  });
}
