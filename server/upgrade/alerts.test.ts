import { expect } from 'vitest';
import { ApiClient } from '../../dev/apiClient';
import { MANIFEST } from '../../dev/harness/upgradedServer';
import { it } from '../../dev/harness/upgradeTest';

const { alertIds, ingestKeys, settings } = MANIFEST;

const listOpenAlerts = async (staff) => (await staff.get('/alerts')).body.items;

it('keeps open alerts open, and acknowledged ones acknowledged', async ({ server: { staff } }) => {
  expect(await listOpenAlerts(staff)).toMatchObject([
    {
      id: alertIds.critical,
      registrationNo: 'DL1ER0003',
      driverPhone: '6100000013',
      kind: 'heat_critical',
      tempC: 61.5,
      raisedAt: '2026-01-15T09:30:00.000Z',
    },
    {
      id: alertIds.spike,
      registrationNo: 'DL1ER0004',
      driverPhone: null,
      kind: 'heat_spike',
      tempC: 48,
      raisedAt: '2026-01-15T09:29:00.000Z',
    },
  ]);
  for (const alertId of [alertIds.acknowledged, alertIds.spike])
    expect((await staff.post(`/alerts/${alertId}/acknowledge`)).status).toBe(204);
  expect(await listOpenAlerts(staff)).toMatchObject([{ id: alertIds.critical }]);
});

it('keeps who acknowledged an alert and when, and renames its audit event', async ({
  server: { staff, database },
}) => {
  const event = await database
    .selectFrom('auditEvents')
    .innerJoin('users', 'users.id', 'actorId')
    .select(['action', 'auditEvents.createdAt', 'name'])
    .where('recordId', '=', alertIds.acknowledged)
    .executeTakeFirstOrThrow();
  expect(event.action).toBe('alert_acknowledged');
  expect((await staff.get('/alerts?status=acknowledged')).body.items).toMatchObject([
    { id: alertIds.acknowledged, acknowledgedAt: event.createdAt, acknowledgedByName: event.name },
  ]);
});

it('deletes the jobs of the removed sendHeatAlerts task', async ({ server: { database } }) => {
  const { rows } = await database.pool.query(
    "select id from graphile_worker.jobs where task_identifier = 'sendHeatAlerts'",
  );
  expect(rows).toEqual([]);
});

it('raises no second alert for an episode that is still open', async ({
  server: { url, staff },
}) => {
  const { body } = await new ApiClient(url, ingestKeys.fleet).post('/ingest/reports', [
    { deviceId: 'tracker-3', tempC: 62 },
    { deviceId: 'tracker-4', tempC: 49 },
  ]);
  expect(body.acceptedCount).toBe(2);
  expect(await listOpenAlerts(staff)).toMatchObject([
    { id: alertIds.critical },
    { id: alertIds.spike },
  ]);
});

it('sends the unsent messages, and no others', async ({ server: { smsGateway, startWorker } }) => {
  startWorker();
  await expect.poll(() => smsGateway.messages).toHaveLength(2);
  expect(smsGateway.getMessages('6100000013')).toMatchObject([
    { text: expect.stringMatching(/DL1ER0003.*बैटरी/) },
  ]);
  expect(smsGateway.getMessages(settings.ALERT_PHONE)).toMatchObject([
    { text: expect.stringMatching(/DL1ER0003.*very hot.*61/) },
  ]);
});
