import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { beforeEach, describe, expect, it } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS, toTimestamp } from '../../../contracts/calendar';
import { startSuiteServer } from '../../../dev/harness/suiteServer';
import { SmsGatewayError } from '../../adapters/smsGateway';
import { sendDirectSms } from './directSms';
import { sendQueuedSms } from './sendQueuedSms';
import { deleteExpiredSms, enqueueSms, selectSmsStatus, SMS_PRIORITIES } from './smsOutbox';

const server = await startSuiteServer();
const { database, smsGateway, clock } = server;
const driver = await server.createUser();
const office = { phone: '9000000098', topic: 'Hot', priority: SMS_PRIORITIES.officeAlert };
beforeEach(async () => {
  await database.deleteFrom('smsMessages').execute();
  smsGateway.messages.length = 0;
});

function enqueueMessages(count, fields = { userId: driver.id }) {
  const messages = Array.from({ length: count }, () => ({
    templateName: 'heatCritical',
    templateValues: { registrationNo: 'DL1', tempC: '60', time: '14:05' },
    priority: SMS_PRIORITIES.driverSafety,
    sourceId: randomUUID(),
    expiresAt: toTimestamp(clock.now() + HOUR_MS),
    ...fields,
  }));
  return enqueueSms(database, messages, clock.now());
}

async function listStatuses() {
  const rows = await database
    .selectFrom('smsMessages')
    .select(selectSmsStatus('smsMessages.sourceId').as('status'))
    .where('sourceId', 'is not', null)
    .orderBy('sequenceNo')
    .execute();
  return rows.map(({ status }) => status);
}

async function sendAtMinutes(...minutes) {
  for (const minute of minutes) {
    clock.offsetMs = minute * MINUTE_MS;
    await sendQueuedSms(server);
  }
}

const listTexts = (phone) => smsGateway.getMessages(phone).map(({ text }) => text);
const replaceGateway = (sendMessage) => ({ ...server, smsGateway: { sendMessage } });

/** Starts `send` on a gateway that does not answer. Resolves with a function that makes it answer. */
function startStalledSend(send) {
  return new Promise((resolveStart) => {
    const result = send(
      replaceGateway(
        () =>
          new Promise((resolveSend) =>
            resolveStart(() => {
              resolveSend();
              return result;
            }),
          ),
      ),
    );
  });
}

/** Sends the outbox and returns the size of each batch. `answerRequest` gets the batch's index. */
async function recordBatchSizes(answerRequest) {
  const batchSizes = [];
  let pendingCount = 0;
  await sendQueuedSms(
    replaceGateway(async () => {
      if (pendingCount === 0) batchSizes.push(0);
      batchSizes[batchSizes.length - 1] = ++pendingCount;
      await sleep(0);
      pendingCount -= 1;
      answerRequest(batchSizes.length - 1);
    }),
  );
  return batchSizes;
}

describe('order', () => {
  it("sends a driver's alert before older messages to the office", async () => {
    await enqueueMessages(2, office);
    await enqueueMessages(1);
    await sendQueuedSms(server);
    expect(smsGateway.messages.map(({ phone }) => phone)).toEqual([
      driver.phone,
      office.phone,
      office.phone,
    ]);
  });

  it('waits for a sign-in code at the gateway, and stores nothing of it', async () => {
    const finishSend = await startStalledSend((dependencies) =>
      sendDirectSms(dependencies, { phone: '9876501234', text: 'secret-code' }),
    );
    await enqueueMessages(1);
    const delivery = sendQueuedSms(server);
    expect(await server.dumpDatabase()).not.toMatch(/9876501234|secret-code/);
    await sleep(200);
    expect(smsGateway.messages).toEqual([]);
    await Promise.all([finishSend(), delivery]);
    expect(await listStatuses()).toEqual(['sent']);
  });

  it("sends nothing during another sender's lease, and takes over when it expires", async () => {
    await enqueueMessages(2);
    await startStalledSend(sendQueuedSms);
    await sendAtMinutes(0);
    expect(smsGateway.messages).toEqual([]);
    await sendAtMinutes(1);
    expect(await listStatuses()).toEqual(['sent', 'sent']);
  });
});

describe('batch size', () => {
  it('stays within 3 for a gateway that takes a message a second', async () => {
    await enqueueMessages(20);
    const batchSizes = await recordBatchSizes(() => (clock.offsetMs += SECOND_MS));
    expect(Math.max(...batchSizes)).toBe(3);
  });

  it('grows to 8 for a fast gateway, and returns to 1 after a timeout', async () => {
    await enqueueMessages(26);
    const batchSizes = await recordBatchSizes((batchIndex) => {
      if (batchIndex === 4) throw new SmsGatewayError('unconfirmed', 'timeout');
    });
    expect(batchSizes).toEqual([1, 2, 4, 8, 8, 1, 2]);
  });
});

describe('retries', () => {
  it('retries twice after a timeout', async () => {
    smsGateway.isTimingOut = true;
    await enqueueMessages(1);
    await sendAtMinutes(0, 0);
    expect([smsGateway.messages.length, await listStatuses()]).toEqual([1, ['queued']]);
    await sendAtMinutes(5, 10, 15, 20);
    expect([smsGateway.messages.length, await listStatuses()]).toEqual([3, ['unconfirmed']]);
  });

  it.each([
    [58, 1, 'sent'],
    [60, 0, 'expired'],
  ])('after %d minutes of refusals sends %d and reports %s', async (minute, sentCount, status) => {
    smsGateway.isFailing = true;
    await enqueueMessages(1);
    await sendAtMinutes(0, 1, 2, 10, 50);
    smsGateway.isFailing = false;
    await sendAtMinutes(minute, 70);
    expect([smsGateway.messages.length, await listStatuses()]).toEqual([sentCount, [status]]);
  });
});

describe('topic limit', () => {
  const formatCount = (count) => `Hot: ${count} more since 14:05. Open Tipahiya to see all alerts.`;

  it('applies to each number and topic separately, and never to an account', async () => {
    await enqueueMessages(100, office);
    await enqueueMessages(5, { ...office, topic: 'Other' });
    await enqueueMessages(6, { ...office, phone: '9000000099' });
    await enqueueMessages(7);
    await sendAtMinutes(0);
    expect((await listStatuses()).filter((status) => status === 'queued')).toHaveLength(96);
    await sendAtMinutes(1, 30);
    expect(listTexts(office.phone).slice(10)).toEqual([formatCount(95)]);
    expect(listTexts('9000000099').slice(5)).toEqual([formatCount(1)]);
    expect(listTexts(driver.phone)).toHaveLength(7);
    expect(new Set(await listStatuses())).toEqual(new Set(['sent']));
  });

  it('sends one count in 10 minutes, and leaves no message uncounted', async () => {
    for (const minute of [0, 2, 4, 6, 8]) {
      await sendAtMinutes(minute);
      await enqueueMessages(6, office);
      await sendAtMinutes(minute);
    }
    await sendAtMinutes(11);
    expect(listTexts(office.phone).slice(5)).toEqual([formatCount(1)]);
    await enqueueMessages(1, office);
    await sendAtMinutes(11, 13);
    expect(listTexts(office.phone).slice(6)).toEqual([
      expect.stringContaining('DL1'),
      formatCount(24),
    ]);
  });

  it('also limits the backlog of an outage', async () => {
    smsGateway.isFailing = true;
    for (const minute of [0, 15, 30]) {
      await enqueueMessages(4, office);
      await sendAtMinutes(minute);
    }
    smsGateway.isFailing = false;
    await sendAtMinutes(40, 41);
    expect(listTexts(office.phone).slice(5)).toEqual([formatCount(7)]);
  });
});

it('sends only registered texts to a gateway that takes a templateId', async () => {
  const smsTemplates = { heatCritical: { hi: { text: 'गर्म {time}', templateId: '7' } } };
  await enqueueMessages(1);
  await enqueueMessages(1, { userId: driver.id, templateName: 'heatSpike' });
  await sendQueuedSms({
    ...server,
    config: { ...server.config, smsTemplates, requiresTemplateId: true },
  });
  expect(smsGateway.messages).toEqual([
    { phone: driver.phone, text: 'गर्म 14:05', templateId: '7' },
  ]);
  expect(await listStatuses()).toEqual(['sent', 'template_missing']);
});

it('follows an account to its new number, and sends nothing once it is deleted', async () => {
  const [moved, deleted] = [await server.createUser(), await server.createUser()];
  for (const { id } of [moved, deleted]) await enqueueMessages(1, { userId: id });
  const phone = server.generatePhone();
  await server.staff.patch(`/users/${moved.id}`, { phone });
  await server.staff.post(`/users/${deleted.id}/deletion-request`);
  await server.staff.delete(`/users/${deleted.id}`);
  await sendQueuedSms(server);
  expect(smsGateway.messages).toMatchObject([{ phone }]);
  expect(await listStatuses()).toEqual(['sent']);
});

it('keeps a message for 400 days', async () => {
  await enqueueMessages(1);
  await deleteExpiredSms(database, clock.now() + 399 * DAY_MS);
  expect(await listStatuses()).toHaveLength(1);
  await deleteExpiredSms(database, clock.now() + 401 * DAY_MS);
  expect(await listStatuses()).toEqual([]);
});
