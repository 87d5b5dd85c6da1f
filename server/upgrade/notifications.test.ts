import { sql } from 'kysely';
import { expect, onTestFinished } from 'vitest';
import { startInProcessServer } from '../../dev/harness/testServer';
import { restoreReleaseStorage } from '../../dev/harness/upgradedServer';
import { it } from '../../dev/harness/upgradeTest';
import { listRecipientIds } from '../features/office/broadcasts/repository';

it('notifies nobody of the stored records', async ({ server: { database } }) => {
  expect(await database.selectFrom('notifications').selectAll().execute()).toEqual([]);
  const messages = await database.selectFrom('smsMessages').select('templateName').execute();
  expect(messages.filter(({ templateName }) => !templateName.startsWith('heat'))).toEqual([]);
});

it('invites only the stored drivers without a trace of a sign-in', async () => {
  const storage = await restoreReleaseStorage();
  const { database } = storage;
  await sql`
    delete from sessions;
    insert into users (phone) values ('6200000000')`.execute(database);
  const { rows: addedByStaff } = await sql`
    insert into users (phone, created_at)
    select 6200000000 + sequence_no, created_at from audit_events
    where action in ('user_created', 'vehicles_imported') returning id`.execute(database);
  const server = await startInProcessServer(storage);
  onTestFinished(() => server.stopServer());
  expect(addedByStaff).toHaveLength(2);
  expect(await listRecipientIds(database, { kind: 'invitation' }, Date.now())).toEqual(
    addedByStaff.map(({ id }) => id).sort(),
  );
});
