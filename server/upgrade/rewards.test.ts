import { pino } from 'pino';
import { expect, onTestFinished } from 'vitest';
import { downloadExportRows } from '../../dev/harness/exportRows';
import { MANIFEST, restoreReleaseStorage } from '../../dev/harness/upgradedServer';
import { it } from '../../dev/harness/upgradeTest';
import { Database } from '../database/database';
import { migrateDatabase } from '../database/migrate';
import { listExports } from '../features/rewards/monthEnd/repository';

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

it('releases the erased numbers that earned no coins', async () => {
  const storage = await restoreReleaseStorage();
  const database = new Database(storage.databaseUrl, pino({ enabled: false }));
  onTestFinished(() => database.destroy().then(storage.deleteStorage));
  const erasedIds = [referralIds.rejected, referralIds.submitted];
  await database.pool.query('update referrals set referee_phone = null where id = any($1)', [
    erasedIds,
  ]);
  await migrateDatabase(database, storage.secretKey);
  expect(
    await database
      .selectFrom('referrals')
      .select(['id', 'status'])
      .where('refereePhoneHash', 'is', null)
      .orderBy('sequenceNo')
      .execute(),
  ).toEqual(erasedIds.map((id) => ({ id, status: 'rejected' })));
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

it('gives an entry to its earliest export, and only counts a cancelled one', async ({
  server: { staff },
}) => {
  expect((await staff.get('/redemption-exports?includeClosed=true')).body.items).toMatchObject([
    {
      id: exportIds.second,
      entryCount: 1,
      pendingCount: 1,
      cancelledCount: 1,
      totalCoins: 150,
      exporterName: 'Staff Two',
    },
    { id: exportIds.first, entryCount: 1, pendingCount: 1, cancelledCount: 0, totalCoins: 300 },
    { id: exportIds.converted, entryCount: 2, pendingCount: 0, totalCoins: 320 },
  ]);
  expect(await downloadExportRows(staff, exportIds.first)).toMatchObject([
    { entryId: redemptionIds.exportedTwice, coins: '300' },
  ]);
  expect(await downloadExportRows(staff, exportIds.second)).toMatchObject([
    { entryId: redemptionIds.exportedOnce, coins: '150' },
  ]);
  expect(await downloadExportRows(staff, exportIds.converted)).toMatchObject([
    { entryId: redemptionIds.converted, coins: '200' },
    { entryId: redemptionIds.ofErasedUser, coins: '120', driverName: '', driverPhone: '' },
  ]);
  for (const exportId of [exportIds.second, exportIds.first])
    expect((await staff.post(`/redemption-exports/${exportId}/convert`)).body).toEqual({
      convertedCount: 1,
    });
  expect((await staff.get('/redemptions')).body.items).toMatchObject([
    { id: redemptionIds.unexported, coins: 50, status: 'pending' },
    { id: redemptionIds.exportedOnce, coins: 150, status: 'converted' },
    { id: redemptionIds.exportedTwice, coins: 300, status: 'converted' },
    { id: redemptionIds.ofErasedUser, coins: 120, status: 'converted', driverPhone: null },
    { id: redemptionIds.converted, coins: 200, status: 'converted' },
  ]);
});

it('splits an export of several months into one per month', async () => {
  const storage = await restoreReleaseStorage();
  const database = new Database(storage.databaseUrl, pino({ enabled: false }));
  onTestFinished(() => database.destroy().then(storage.deleteStorage));
  await database.pool.query(
    'update redemption_exports set emi_month = null, entry_ids = entry_ids || $1::uuid where id = $2',
    [redemptionIds.unexported, exportIds.first],
  );
  await migrateDatabase(database, storage.secretKey);
  expect((await listExports(database, MANIFEST.users.staff.id, {})).items).toMatchObject([
    { emiMonth: '2026-02', entryCount: 1, totalCoins: 50, createdAt: '2026-01-15T09:30:06.137Z' },
    { id: exportIds.second },
    { id: exportIds.first, emiMonth: '2026-01', entryCount: 1, totalCoins: 300 },
  ]);
});

it('totals the months, and exports nothing twice but a reversal', async ({ server: { staff } }) => {
  expect((await staff.get('/redemption-months')).body.items).toMatchObject([
    { emiMonth: '2026-02', isOpen: true, totalCoins: 50, pendingCoins: 50, unexportedCount: 1 },
    { emiMonth: '2026-01', isOpen: true, totalCoins: 450, pendingCoins: 450, unexportedCount: 0 },
    { emiMonth: '2025-12', isOpen: false, totalCoins: 320, pendingCoins: 0, unexportedCount: 0 },
  ]);
  const exportMonth = (emiMonth) => staff.post('/redemption-exports', { emiMonth });
  expect((await exportMonth('2026-01')).status).toBe(409);
  expect((await exportMonth('2026-02')).body).toMatchObject({ entryCount: 1, totalCoins: 50 });
  const entryId = redemptionIds.exportedTwice;
  expect((await staff.delete(`/redemptions/${entryId}`)).body.code).toBe('ALREADY_EXPORTED');
  await staff.post(`/coins/${entryId}/reverse`, { reason: 'Wrong month' });
  expect((await exportMonth('2026-01')).body).toMatchObject({ entryCount: 1, totalCoins: -300 });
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
