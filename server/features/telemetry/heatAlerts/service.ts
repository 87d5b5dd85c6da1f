import { toTimestamp } from '../../../../contracts/calendar';
import type { AlertKind } from '../../../../contracts/enums';
import { recordAuditEvents } from '../../../common/audit/repository';
import type { Dependencies } from '../../../config/dependencies';
import type { Executor } from '../../../database/database';
import { requireFound } from '../../../utils/errors';
import { insertAlerts, lockAlert, markAcknowledged } from './repository';

export function raiseAlerts(
  transaction: Executor,
  _dependencies: Dependencies,
  events: { vehicleId: string; kind: AlertKind; atMs: number; tempC: number }[],
): Promise<void> {
  return insertAlerts(
    transaction,
    events.map(({ vehicleId, kind, atMs, tempC }) => ({
      vehicleId,
      level: kind === 'heat_critical' ? 'critical' : 'spike',
      tempC,
      raisedAt: toTimestamp(atMs),
      lastHotAtMs: atMs,
    })),
  );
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
