import { notifyUsers } from '../../../common/notifications/notifyUsers';
import type { Dependencies } from '../../../config/dependencies';
import type { Executor } from '../../../database/database';
import type { ChargingStopEvent } from '../state/chargingStop';
import { findRecipientIds } from './repository';

export async function notifyChargingStops(
  transaction: Executor,
  dependencies: Pick<Dependencies, 'config' | 'clock'>,
  events: (ChargingStopEvent & { vehicleId: string })[],
): Promise<void> {
  const recipientIds = await findRecipientIds(
    transaction,
    events.map((event) => event.vehicleId),
  );
  const notifications = events.flatMap(({ kind, vehicleId, socPct }) => {
    const userId = recipientIds.get(vehicleId);
    return userId ? { userId, kind, values: { socPct }, recordId: vehicleId } : [];
  });
  await notifyUsers(transaction, dependencies, notifications);
}
