import { expect } from 'vitest';
import { MANIFEST } from '../../dev/harness/upgradedServer';
import { it } from '../../dev/harness/upgradeTest';

const { referralIds, redemptionIds, exportIds } = MANIFEST;

it('keeps referrals, and refuses a number that earned before its erasure', async ({
  server: { staff, users },
}) => {
  expect((await staff.get('/referrals')).body.items).toMatchObject([
    { id: referralIds.ofErasedReferrer, status: 'joined', referrerPhone: null, refereePhone: null },
    { id: referralIds.ofHindiDriver, status: 'joined', referrerName: 'ड्राइवर तीन' },
    { id: referralIds.submitted, status: 'submitted', refereePhone: '6100000032', city: 'Delhi' },
    { id: referralIds.rejected, status: 'rejected', decidedAt: '2026-01-15T09:30:05.675Z' },
    { id: referralIds.joinedThenErased, status: 'joined', refereeName: '', refereePhone: null },
    { id: referralIds.joinedThenMoved, status: 'joined', hasRefereeSignedUp: true },
  ]);
  const referral = { refereeName: 'Referee Two', refereePhone: users.erased.phone, city: 'Agra' };
  expect((await users.moved.post('/referrals', referral)).body).toMatchObject({
    code: 'ALREADY_REFERRED',
  });
});

it('keeps the ledger and continues its balance', async ({ server: { staff, users } }) => {
  const { driver } = users;
  expect((await driver.get('/coins')).body).toMatchObject({
    balance: 450,
    totalEarned: 1000,
    totalRedeemed: 550,
    pendingCoins: 350,
    emiMonths: [
      { emiMonth: '2026-02', coins: 50 },
      { emiMonth: '2026-01', coins: 300 },
      { emiMonth: '2025-12', coins: 200 },
    ],
    entries: [
      { type: 'redeem', coins: 50, status: 'pending', note: '', createdBy: staff.id },
      { type: 'redeem', coins: 300, status: 'pending', note: 'January EMI' },
      { type: 'redeem', coins: 200, status: 'converted', note: 'December EMI' },
      { type: 'earn', coins: 500, referralId: referralIds.joinedThenErased, refereeName: '' },
      {
        type: 'earn',
        coins: 500,
        refereeName: 'Referee One',
        createdAt: '2026-01-15T09:30:05.607Z',
      },
    ],
  });
  const overdraft = { userId: driver.id, emiMonth: '2026-02', coins: 451 };
  expect((await staff.post('/redemptions', overdraft)).body).toMatchObject({
    code: 'INSUFFICIENT_COINS',
  });
  await staff.post(`/referrals/${referralIds.submitted}/join`);
  expect((await driver.get('/coins')).body.balance).toBe(950);
});

it('keeps exports, and converts an entry that two of them hold once', async ({
  server: { staff },
}) => {
  expect((await staff.get('/redemption-exports')).body.items).toMatchObject([
    {
      id: exportIds.second,
      entryCount: 3,
      pendingCount: 2,
      cancelledCount: 1,
      totalCoins: 520,
      exporterName: 'Staff Two',
    },
    { id: exportIds.first, entryCount: 1, pendingCount: 1, cancelledCount: 0, totalCoins: 300 },
  ]);
  const convertExport = async (exportId) =>
    (await staff.post(`/redemption-exports/${exportId}/convert`)).body;
  expect(await convertExport(exportIds.second)).toMatchObject({ convertedCount: 2 });
  expect(await convertExport(exportIds.first)).toMatchObject({ convertedCount: 0 });
  expect((await staff.get('/redemptions')).body.items).toMatchObject([
    { id: redemptionIds.unexported, coins: 50, status: 'pending' },
    { id: redemptionIds.exportedOnce, coins: 150, status: 'converted' },
    { id: redemptionIds.exportedTwice, coins: 300, status: 'converted' },
    { id: redemptionIds.ofErasedUser, coins: 120, status: 'converted', driverPhone: null },
    { id: redemptionIds.converted, coins: 200, status: 'converted' },
  ]);
});

it('answers a repeated idempotency key with its first result', async ({
  server: { staff, users },
}) => {
  const { driver } = users;
  const referral = await driver.post(
    '/referrals',
    { refereeName: 'Referee Four', refereePhone: '6100000032', city: 'Delhi' },
    { 'idempotency-key': 'referral-key' },
  );
  expect(referral.body).toMatchObject({ id: referralIds.submitted, status: 'submitted' });
  const redemption = await staff.post(
    '/redemptions',
    { userId: driver.id, emiMonth: '2026-01', coins: 300, note: 'January EMI' },
    { 'idempotency-key': 'redemption-key' },
  );
  expect(redemption.body).toMatchObject({ id: redemptionIds.exportedTwice, coins: 300 });
  expect((await driver.get('/coins')).body.balance).toBe(450);
});
