import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import {
  advanceClockUntil,
  confirmAction,
  fillFields,
  findButton,
  findRow,
  findText,
  openTab,
  pressDialogButton,
} from './support/actions';
import { test } from './support/fixtures';
import { dropFirstReply, holdWrites } from './support/networkFaults';

const REASON_LABEL = 'Reason (the driver sees it)';
const MONTH_END_ROUTE = 'month-end?emiMonth=2026-08';

let staff, driver;
test.beforeEach(async ({ server }) => {
  staff = server.staff;
  driver = await server.createUser({ name: 'Driver One', phone: '9000000001' });
  await server.creditReferral(driver);
});

const redeemCoins = async (coins, fields) =>
  (await staff.post('/redemptions', { userId: driver.id, emiMonth: '2026-08', coins, ...fields }))
    .body;
const getLedger = async () => (await driver.get('/coins')).body;

async function submitReason(page, buttonName, reason) {
  await findButton(page, buttonName).last().click();
  await fillFields(page, { [REASON_LABEL]: reason });
  await pressDialogButton(page, buttonName);
}

async function submitRedemption(page) {
  await findButton(page, 'Redeem coins').click();
  await fillFields(page, { Coins: '100' });
  await pressDialogButton(page, 'Confirm redemption');
}

async function downloadCsv(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    findButton(page, buttonName).last().click(),
  ]);
  return readFile(await download.path(), 'utf8');
}

test("a reversal on the driver's page reaches an open Rewards screen", async ({ openApp }) => {
  const entry = await redeemCoins(300);
  const page = await openApp(driver, 'rewards', { hasFakeClock: true });
  await expect(findText(page, 'Worth ₹200 off a later instalment')).toBeVisible();
  const office = await openApp(staff, `driver/${driver.id}`);
  await openTab(office, 'Coins');
  await submitReason(office, 'Reverse entry', 'Never joined');
  await expect(office.getByRole('dialog')).toContainText(/already spent.*Insufficient coins/);
  await staff.delete(`/redemptions/${entry.id}`);
  await pressDialogButton(office, 'Reverse entry');
  await expect(findText(office, 'Reversed')).toHaveCount(2);

  await advanceClockUntil(page, 31_000, (options) =>
    expect(findText(page, 'Each coin takes ₹1 off an instalment')).toBeVisible(options),
  );
  await expect(page.getByRole('main')).toContainText('Never joined');
  for (const amount of ['+500', '−300'])
    await expect(findText(page, amount)).toHaveCSS('text-decoration-line', 'line-through');
  await expect(findText(page, 'Referral reward')).toHaveCSS('text-decoration-line', 'none');
});

test('the queue identifies the referrer, and a rejection needs a reason', async ({
  server,
  openApp,
}) => {
  const { registrationNo } = await server.createVehicle({ assignedUserId: driver.id });
  await server.createReferral(driver);
  const office = await openApp(staff);
  await openTab(office, 'Referrals pending');
  await expect(office.getByRole('main')).toContainText(
    `Driver One · 90000 00001 · ${registrationNo}`,
  );
  await confirmAction(office, 'Reject');
  await expect(office.getByRole('alert')).toContainText('reason');
  await fillFields(office, { [REASON_LABEL]: 'No licence' });
  await pressDialogButton(office, 'Reject');
  await expect(findText(office, 'Nothing is waiting')).toBeVisible();
  const page = await openApp(driver, 'rewards?segment=referrals');
  await expect(findText(page, 'Reason: No licence')).toBeVisible();
});

test('100 coins can be redeemed again after a lost reply and an undo', async ({ openApp }) => {
  const office = await openApp(staff, `driver/${driver.id}`);
  await openTab(office, 'Coins');
  await dropFirstReply(office, '/redemptions');
  await submitRedemption(office);
  await expect(office.getByRole('alert')).toContainText('Cannot reach');
  await staff.delete(`/redemptions/${(await getLedger()).entries[0].id}`);
  await pressDialogButton(office, 'Confirm redemption');
  await expect(office.getByRole('alert')).toContainText('has since been reversed');
  await office
    .getByRole('dialog')
    .getByRole('button', { name: /Close|Cancel/ })
    .click();

  await submitRedemption(office);
  await expect(findText(office, 'Saved')).toBeVisible();
  expect(await getLedger()).toMatchObject({ balance: 400, pendingCoins: 100 });
});

test('a redemption cannot be cancelled while its request runs', async ({ openApp }) => {
  const office = await openApp(staff, `driver/${driver.id}`);
  await openTab(office, 'Coins');
  const releaseWrites = await holdWrites(office, '/redemptions');
  await submitRedemption(office);
  await expect(findButton(office, 'Cancel')).toBeDisabled();
  await office.keyboard.press('Escape');
  await expect(office.getByRole('dialog')).toBeVisible();
  releaseWrites();
  await expect(findText(office, 'Worth ₹400 off a later instalment')).toBeVisible();
});

test('month end lists months, repeats a download and exports a reversal', async ({ openApp }) => {
  await staff.post(`/coins/${(await redeemCoins(50, { emiMonth: '2026-07' })).id}/convert`);
  await redeemCoins(300);
  const office = await openApp(staff, 'month-end');
  await expect(findRow(office, 'July 2026')).toContainText(/Total: ₹50 \(1 entry\).*Closed/);
  await expect(findRow(office, 'August 2026')).toContainText(/Pending: ₹300.*Open/);
  await findRow(office, 'August 2026').click();
  await office.route('**/redemption-exports/*/file', (route) => route.abort(), { times: 1 });
  await findButton(office, 'Export CSV').click();
  await expect(office.getByRole('dialog')).toContainText('Exported, but not downloaded');
  const firstCsv = await downloadCsv(office, 'Try again');
  expect(firstCsv).toContain(',300,pending');

  await submitReason(office, 'Reverse entry', 'Wrong driver');
  expect(await downloadCsv(office, 'Export CSV')).toContain(',-300,reversed,Wrong driver');
  await expect(findText(office, 'File with 1 entry, −₹300')).toBeVisible();
  await expect(findRow(office, 'August 2026')).toContainText('Closed');
  expect(await downloadCsv(office, 'Download again')).toBe(firstCsv);
});

test('month end converts the count that it confirmed, or nothing', async ({ openApp }) => {
  const [entry] = await Promise.all([10, 20, 30].map((coins) => redeemCoins(coins)));
  await staff.post('/redemption-exports', { emiMonth: '2026-08' });
  const office = await openApp(staff, MONTH_END_ROUTE);
  await findButton(office, 'Mark exported as converted').click();
  await expect(office.getByRole('dialog')).toContainText('3 entries, ₹60');
  await staff.post(`/coins/${entry.id}/reverse`, { reason: 'Mistake' });
  await pressDialogButton(office, 'Mark exported as converted');
  await expect(office.getByRole('alert')).toContainText('Coin entry reversed');
  expect((await getLedger()).pendingCoins).toBe(50);
  await pressDialogButton(office, 'Close');

  await expect(findText(office, '2 still pending')).toBeVisible();
  await findButton(office, 'Mark exported as converted').click();
  await expect(office.getByRole('dialog')).toContainText('2 entries, ₹50');
  await pressDialogButton(office, 'Mark exported as converted');
  await expect(findText(office, 'Nothing pending')).toBeVisible();
  expect((await getLedger()).pendingCoins).toBe(0);
});
