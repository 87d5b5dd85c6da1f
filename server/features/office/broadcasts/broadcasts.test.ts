import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { MINUTE_MS } from '../../../../contracts/calendar';
import { getDocumentTypeStatus } from '../../../../contracts/documentRules';
import { DOCUMENT_TYPES } from '../../../../contracts/enums';
import { startSuiteGateway } from '../../../../dev/harness/suiteGateway';
import { startSuiteServer } from '../../../../dev/harness/suiteServer';
import { SmsGatewayError } from '../../../adapters/smsGateway';
import { sendDirectSms } from '../../../common/notifications/directSms';
import { sendQueuedSms } from '../../../common/notifications/sendQueuedSms';

const publicUrl = 'https://fleet.example/app';
const server = await startSuiteServer();
server.config.fleet.publicUrl = publicUrl;
const { database, staff, anonymous, clock, createUser } = server;
const deliverOutbox = await startSuiteGateway(server);

const getPreview = async (audience) =>
  (await staff.get(`/broadcasts/preview?${new URLSearchParams(audience)}`)).body;
const sendBroadcast = (audience, expectedCount) =>
  staff.post('/broadcasts', { ...audience, expectedCount });
const listInbox = async (user) => (await user.get('/notifications')).body.items;
const addDriver = async (name) =>
  (await staff.post('/users', { name, phone: server.generatePhone() })).body;
const replaceGateway = (sendMessage) => ({ ...server, smsGateway: { sendMessage } });
const listSmsProblems = async () =>
  (await staff.get('/status')).body.problems.filter((problem) => /sms|gateway/.test(problem));

async function inviteNewDrivers(name, firstPhone) {
  await sql`insert into users (phone, name) select ${firstPhone}::bigint + n, ${name} from generate_series(1, 30) n`.execute(
    database,
  );
  expect((await sendBroadcast({ kind: 'invitation', query: name }, 30)).status).toBe(201);
}

it('counts, then invites the drivers who never signed in', async () => {
  const [invitee, signedOut, leaving] = [
    await addDriver('Invitee'),
    await addDriver('Signed Out'),
    await addDriver('Leaving'),
  ];
  await anonymous.post('/auth/code', { phone: signedOut.phone });
  const code = server.smsGateway.getLastCode(signedOut.phone);
  await anonymous.post('/auth/verify', { phone: signedOut.phone, code });
  await database.deleteFrom('sessions').where('userId', '=', signedOut.id).execute();
  await staff.post(`/users/${leaving.id}/deletion-request`);

  const audience = { kind: 'invitation' };
  expect(await getPreview(audience)).toEqual({
    recipientCount: 1,
    skippedCount: 0,
    sendsSms: true,
    unavailableReason: null,
  });
  expect((await sendBroadcast(audience, 2)).status).toBe(409);
  expect(await deliverOutbox()).toEqual([]);

  const responses = await Promise.all([sendBroadcast(audience, 1), sendBroadcast(audience, 1)]);
  expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  expect(await deliverOutbox()).toEqual([[invitee.phone, `ऑफ़िस का तिपहिया ऐप खोलें: ${publicUrl}`]]);
  expect((await staff.get('/audit-events')).body.items[0]).toMatchObject({
    action: 'invitation_sent',
    actorId: staff.id,
    userId: invitee.id,
    details: { recipientCount: 1 },
  });
  expect(await getPreview(audience)).toMatchObject({ recipientCount: 0, skippedCount: 1 });
  clock.offsetMs = 11 * MINUTE_MS;
  expect(await getPreview(audience)).toMatchObject({ recipientCount: 1, skippedCount: 0 });
});

it('refuses an invitation without PUBLIC_URL', async () => {
  server.config.fleet.publicUrl = null;
  onTestFinished(() => void Object.assign(server.config.fleet, { publicUrl }));
  const audience = { kind: 'invitation', userId: (await addDriver('No Address')).id };
  expect((await getPreview(audience)).unavailableReason).toBe('public_url_missing');
  expect((await sendBroadcast(audience, 1)).status).toBe(422);
});

it('reminds a driver of missing documents in the inbox and by SMS', async () => {
  const driver = await createUser();
  await sendBroadcast({ kind: 'document_reminder', userId: driver.id }, 1);
  expect(await listInbox(driver)).toMatchObject([{ kind: 'documents_missing' }]);
  expect(await deliverOutbox()).toEqual([
    [driver.phone, 'Some of your documents are missing. Open Tipahiya to send them.'],
  ]);
});

it('leaves a driver who never signed in to the invitation', async () => {
  const { id: userId } = await addDriver('Never Signed In');
  expect((await getPreview({ kind: 'document_reminder', userId })).recipientCount).toBe(0);
  expect((await getPreview({ kind: 'invitation', userId })).recipientCount).toBe(1);
});

it('agrees with getDocumentTypeStatus on who has a missing document', async () => {
  const { id: userId } = await createUser();
  const photo = { documentSide: 'front', mimeType: 'image/png' };
  const variants = [
    { status: 'uploaded' },
    { status: 'rejected', rejectReasonCode: 'blurred' },
  ].flatMap((review) =>
    [{}, { documentSide: 'back' }, { mimeType: 'application/pdf' }].map((file) => ({
      docType: 'aadhaar',
      ...photo,
      ...file,
      ...review,
    })),
  );
  const otherDocuments = DOCUMENT_TYPES.slice(1).map((docType) => ({
    docType,
    ...photo,
    status: 'uploaded',
  }));
  for (let mask = 0; mask < 2 ** variants.length; mask += 1) {
    const documents = [...otherDocuments, ...variants.filter((_, index) => mask & (1 << index))];
    await database.deleteFrom('documents').execute();
    await database
      .insertInto('documents')
      .values(documents.map((row) => ({ ...row, userId, fileKey: randomUUID(), sizeBytes: 1 })))
      .execute();
    const { recipientCount } = await getPreview({ kind: 'document_reminder', userId });
    expect(recipientCount, `mask ${mask}`).toBe(
      getDocumentTypeStatus(documents, 'aadhaar') === 'uploaded' ? 0 : 1,
    );
  }
});

it('posts a notice to the inboxes of a filtered list, without an SMS', async () => {
  const drivers = await Promise.all(
    ['Depot A', 'Depot B', 'Depot C', 'Other'].map((name) => createUser({ name })),
  );
  await createUser({ name: 'Depot Clerk', role: 'staff' });
  const { registrationNo } = await server.createVehicle({ assignedUserId: drivers[2].id });
  expect((await getPreview({ kind: 'notice', query: registrationNo })).recipientCount).toBe(1);

  const audience = { kind: 'notice', query: 'depot', onboarding: 'no_vehicle' };
  expect(await getPreview(audience)).toMatchObject({ recipientCount: 2, sendsSms: false });
  const text = 'कल ऑफ़िस बंद है <b>"{url}"</b> \\ 🙏';
  expect((await sendBroadcast({ ...audience, text: ` ${text}\n` }, 2)).body).toEqual({
    recipientCount: 2,
  });
  const notice = { kind: 'notice', values: { text } };
  expect(await Promise.all(drivers.map(listInbox))).toMatchObject([[notice], [notice], [], []]);
  expect(await deliverOutbox()).toEqual([]);
});

it.each([undefined, ' ', 'a\u0000', 'a'.repeat(301)])(
  'refuses an invalid notice (%#)',
  async (text) => {
    const response = await sendBroadcast({ kind: 'notice', userId: staff.id, text }, 1);
    expect(response).toMatchObject({ status: 422, body: { field: 'text' } });
  },
);

it('sends a safety alert and a single notification ahead of a running bulk send', async () => {
  const driver = await createUser();
  const vehicle = await server.createVehicle({ assignedUserId: driver.id });
  await inviteNewDrivers('Priority', 7_000_000_000);
  const phones = [];
  await sendQueuedSms(
    replaceGateway(async ({ phone }) => {
      if (phones.push(phone) > 1) return;
      await sendBroadcast({ kind: 'document_reminder', userId: driver.id }, 1);
      await server.sendReports(vehicle, { tempC: 60 });
    }),
  );
  expect(phones.slice(1, 3)).toEqual([driver.phone, driver.phone]);
  expect(phones).toHaveLength(32);
});

it('retries a sign-in code that the rate limit has refused', async () => {
  let attemptCount = 0;
  await sendDirectSms(
    replaceGateway(async () => {
      if (++attemptCount === 1) throw new SmsGatewayError('throttled', '429');
    }),
    { phone: staff.phone, text: '123456' },
  );
  expect(attemptCount).toBe(2);
});

it('reports a slow or throttled bulk send only once it makes no progress', async () => {
  await inviteNewDrivers('Status', 7_100_000_000);
  const controller = new AbortController();
  let attemptCount = 0;
  clock.offsetMs = 60 * MINUTE_MS;
  await sendQueuedSms(
    replaceGateway(async () => {
      if (++attemptCount === 1) return;
      controller.abort();
      throw new SmsGatewayError('throttled', '429');
    }),
    controller.signal,
  );
  expect(await listSmsProblems()).toEqual([]);
  clock.offsetMs = 66 * MINUTE_MS;
  expect(await listSmsProblems()).toEqual(['sms_delayed']);
});
