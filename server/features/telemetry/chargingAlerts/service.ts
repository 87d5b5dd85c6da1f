import { notifyUsers } from '../../../common/notifications/notifyUsers';
import type { Dependencies } from '../../../config/dependencies';
import type { Executor } from '../../../database/database';
import type { ChargingStopEvent } from '../state/chargingStop';
import { findRecipients } from './repository';

export async function notifyChargingStops(
  transaction: Executor,
  dependencies: Pick<Dependencies, 'config' | 'clock'>,
  events: (ChargingStopEvent & { vehicleId: string })[],
): Promise<void> {
  const recipients = await findRecipients(
    transaction,
    events.map((event) => event.vehicleId),
  );
  const notifications = events.flatMap(({ kind, vehicleId, socPct }) => {
    const recipient = recipients.get(vehicleId);
    if (!recipient) return [];
    const values = { socPct, odometerKm: recipient.odometerKm ?? undefined };
    return { userId: recipient.userId, kind, values, recordId: vehicleId };
  });
  await notifyUsers(transaction, dependencies, notifications);
}
