import { sql, type Insertable } from 'kysely';
import { DAY_MS, toTimestamp } from '../../../../contracts/calendar';
import type { HeatAlertLevel, Language } from '../../../../contracts/enums';
import type { Page, PageQuery } from '../../../../contracts/schemas/common';
import type { HeatAlert } from '../../../../contracts/schemas/telemetry';
import type { Executor } from '../../../database/database';
import { fetchSequencePage } from '../../../database/pagination';
import type { Tables } from '../../../database/tables';

export type NewAlert = Insertable<Tables['heatAlerts']>;

export interface AlertMessage {
  id: string;
  recipient: 'driver' | 'office';
  level: HeatAlertLevel;
  tempC: number;
  registrationNo: string;
  phone: string | null;
  language: Language | null;
  raisedAt: string;
}

/** Inserts `alerts`, their unsent messages and the job that sends them. */
export async function insertAlerts(transaction: Executor, alerts: NewAlert[]): Promise<void> {
  await sql`
    with alert as (
      insert into heat_alerts (vehicle_id, level, temp_c, raised_at, last_hot_at_ms, driver_id)
      select *, (select assigned_user_id from vehicles where id = "vehicleId")
      from json_to_recordset(${JSON.stringify(alerts)})
        as input("vehicleId" uuid, level text, "tempC" float8, "raisedAt" timestamptz, "lastHotAtMs" bigint)
      returning id
    ), message as (
      insert into heat_alert_messages (alert_id, recipient) select id, unnest(array['driver', 'office']) from alert
    )
    select 1 from graphile_worker.add_job('sendHeatAlerts')`.execute(transaction);
}

/** Leases up to `limit` due messages until `leaseEndMs`; a crashed sender's lease simply expires. */
export async function leaseDueMessages(
  executor: Executor,
  nowMs: number,
  leaseEndMs: number,
  limit: number,
): Promise<AlertMessage[]> {
  const { rows } = await sql<AlertMessage>`
    with due as materialized (
      select id from heat_alert_messages where next_attempt_at_ms <= ${nowMs}
      order by next_attempt_at_ms limit ${limit} for update skip locked
    ), leased as (
      update heat_alert_messages set next_attempt_at_ms = ${leaseEndMs} where id in (select id from due) returning *
    )
    select leased.id, recipient, level, temp_c, raised_at, registration_no, phone, language
    from leased
    join heat_alerts on heat_alerts.id = alert_id
    join vehicles on vehicles.id = heat_alerts.vehicle_id
    left join users on users.id = assigned_user_id`.execute(executor);
  return rows;
}

export async function postponeMessage(
  executor: Executor,
  messageId: string,
  nextAttemptAtMs: number,
): Promise<void> {
  await executor
    .updateTable('heatAlertMessages')
    .set({ nextAttemptAtMs })
    .where('id', '=', messageId)
    .execute();
}

export async function deleteMessage(executor: Executor, messageId: string): Promise<void> {
  await executor.deleteFrom('heatAlertMessages').where('id', '=', messageId).execute();
}

export function listOpenAlerts(executor: Executor, page: PageQuery): Promise<Page<HeatAlert>> {
  const query = executor
    .selectFrom('heatAlerts')
    .innerJoin('vehicles', 'vehicles.id', 'heatAlerts.vehicleId')
    .leftJoin('users', 'users.id', 'vehicles.assignedUserId')
    .selectAll('heatAlerts')
    .select(['registrationNo', 'users.name as driverName', 'users.phone as driverPhone'])
    .where('acknowledgedBy', 'is', null);
  return fetchSequencePage(query, 'heatAlerts', page);
}

export function lockAlert(
  transaction: Executor,
  alertId: string,
): Promise<{ vehicleId: string; acknowledgedBy: string | null } | undefined> {
  return transaction
    .selectFrom('heatAlerts')
    .select(['vehicleId', 'acknowledgedBy'])
    .where('id', '=', alertId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export async function markAcknowledged(
  transaction: Executor,
  alertId: string,
  acknowledgedBy: string,
): Promise<void> {
  await transaction
    .updateTable('heatAlerts')
    .set({ acknowledgedBy })
    .where('id', '=', alertId)
    .execute();
}

export async function deleteExpiredAlerts(executor: Executor, nowMs: number): Promise<void> {
  await executor
    .deleteFrom('heatAlerts')
    .where('raisedAt', '<', toTimestamp(nowMs - 400 * DAY_MS))
    .execute();
}
