import { beforeEach, expect, it } from 'vitest';
import { startSuiteServer } from '../../../../dev/harness/suiteServer';
import { runConcurrently } from '../../../../dev/harness/testData';

const { staff, createUser, creditReferral } = await startSuiteServer();
let driver, referral, credit;
const getLedger = async () => (await staff.get(`/coins?userId=${driver.id}`)).body;
beforeEach(async () => {
  driver = await createUser();
  referral = await creditReferral(driver);
  [credit] = (await getLedger()).entries;
});

const redeemCoins = (coins) =>
  staff.post('/redemptions', { userId: driver.id, emiMonth: '2026-08', coins });
const reverseEntry = (entry, reason = 'Wrong driver', headers) =>
  staff.post(`/coins/${entry.id}/reverse`, { reason }, headers);

it('keeps a reversed converted redemption in the ledger and out of every total', async () => {
  const { body: entry } = await redeemCoins(300);
  await staff.post(`/coins/${entry.id}/convert`);
  const reversedEntry = {
    id: entry.id,
    reversedAt: expect.any(String),
    reversalReason: 'Wrong driver',
  };
  for (const response of await runConcurrently(5, () => reverseEntry(entry)))
    expect(response).toMatchObject({ status: 200, body: reversedEntry });
  expect(await getLedger()).toMatchObject({
    balance: 500,
    totalRedeemed: 0,
    emiMonths: [],
    entries: [reversedEntry, { reversedAt: null }],
  });
  expect((await staff.get('/audit-events?limit=2')).body.items).toMatchObject([
    { action: 'coin_entry_reversed', recordId: entry.id, details: { coins: 300 } },
    { action: 'redemption_converted' },
  ]);
});

it('leaves a row for an undone redemption, which no queue holds and nobody can convert', async () => {
  const getQueueCount = async () => (await staff.get('/queue-counts')).body.redemptions;
  const initialCount = await getQueueCount();
  const { body: entry } = await redeemCoins(300);
  await staff.delete(`/redemptions/${entry.id}`);
  expect(await getLedger()).toMatchObject({
    balance: 500,
    pendingCoins: 0,
    entries: [{ id: entry.id, reversedAt: expect.any(String) }, { id: credit.id }],
  });
  expect(await getQueueCount()).toBe(initialCount);
  expect((await staff.get(`/redemptions?userId=${driver.id}`)).body.items).toEqual([]);
  expect((await staff.post(`/coins/${entry.id}/convert`)).body).toMatchObject({
    code: 'STATUS_CONFLICT',
    conflictingChange: { action: 'redemption_cancelled', actorId: staff.id },
  });
});

it('returns a reversed join to the queue, where it can earn once more', async () => {
  await reverseEntry(credit);
  expect(await getLedger()).toMatchObject({ balance: 0, totalEarned: 0 });
  expect((await driver.get('/referrals')).body.items).toMatchObject([
    { status: 'submitted', decidedAt: null },
  ]);
  await runConcurrently(3, () => staff.post(`/referrals/${referral.id}/join`));
  await reverseEntry(credit);
  expect(await getLedger()).toMatchObject({ balance: 500, totalEarned: 500 });
  expect((await driver.get('/referrals')).body.items).toMatchObject([{ status: 'joined' }]);
});

it('refuses to reverse a join until its spent coins are back', async () => {
  const { body: entry } = await redeemCoins(1);
  expect((await reverseEntry(credit)).body.code).toBe('INSUFFICIENT_COINS');
  expect((await driver.get('/referrals')).body.items).toMatchObject([{ status: 'joined' }]);
  await reverseEntry(entry);
  expect((await reverseEntry(credit)).status).toBe(200);
});

it('accepts only one of a concurrent redemption and reversal of the same coins', async () => {
  const responses = await Promise.all([redeemCoins(500), reverseEntry(credit)]);
  expect(responses.filter(({ body }) => body.code === 'INSUFFICIENT_COINS')).toHaveLength(1);
  expect((await getLedger()).balance).toBe(0);
});

it("tells a repeat of one's own reversal from another request's", async () => {
  const reverseWithKey = (key) => reverseEntry(credit, 'Never joined', { 'idempotency-key': key });
  const { body } = await reverseWithKey('first');
  expect(await reverseWithKey('first')).toMatchObject({ status: 200, body });
  expect(await reverseWithKey('second')).toMatchObject({
    status: 409,
    body: { conflictingChange: { action: 'coin_entry_reversed' } },
  });
});

it('refuses to reverse as pending an entry that has been converted since', async () => {
  const { body: entry } = await redeemCoins(300);
  await staff.post(`/coins/${entry.id}/convert`);
  const reversal = { reason: 'Mistake', expectedStatus: 'pending' };
  expect((await staff.post(`/coins/${entry.id}/reverse`, reversal)).body).toMatchObject({
    code: 'STATUS_CONFLICT',
    conflictingChange: { action: 'redemption_converted' },
  });
});

it("requires a reason, and a colleague for a clerk's own entry", async () => {
  expect((await reverseEntry(credit, '  ')).body).toMatchObject({ field: 'reason' });
  await staff.patch(`/users/${driver.id}`, { role: 'staff' });
  expect((await driver.post(`/coins/${credit.id}/reverse`, { reason: 'Mine' })).body.code).toBe(
    'OWN_RECORD',
  );
});

it.each(['referrer', 'referee'])('erases the reasons with the account of the %s', async (role) => {
  const user = role === 'referrer' ? driver : await createUser({ phone: referral.refereePhone });
  await reverseEntry(credit);
  await staff.post(`/referrals/${referral.id}/reject`, { reason: 'No licence' });
  await user.post('/me/deletion-request');
  expect((await staff.delete(`/users/${user.id}`)).status).toBe(204);
  expect((await getLedger()).entries).toMatchObject([
    { reversedAt: expect.any(String), reversalReason: null },
  ]);
  expect((await staff.get(`/referrals?userId=${driver.id}`)).body.items).toMatchObject([
    { status: 'rejected', rejectReason: null },
  ]);
});
