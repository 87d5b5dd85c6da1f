import { expect, it } from 'vitest';
import { DAY_MS } from '../../../../contracts/calendar';
import { requireSuccess } from '../../../../dev/apiClient';
import { startSuiteServer } from '../../../../dev/harness/suiteServer';
import { runConcurrently } from '../../../../dev/harness/testData';

const { staff, clock, createUser, createReferral, creditReferral, generatePhone } =
  await startSuiteServer();

async function submitReferral(user, refereePhone = generatePhone(), key = '') {
  const { body } = await user.post(
    '/referrals',
    { refereeName: 'New Driver', refereePhone, city: 'Delhi' },
    key ? { 'idempotency-key': key } : {},
  );
  return body.limitKind ?? body.code ?? body.status;
}

async function deleteAccount(user) {
  await user.post('/me/deletion-request');
  await requireSuccess(staff.delete(`/users/${user.id}`));
}

it('holds 20 undecided referrals under concurrency, and a decision frees one', async () => {
  const driver = await createUser();
  const { id } = await createReferral(driver);
  const outcomes = await runConcurrently(25, () => submitReferral(driver));
  expect(outcomes.sort()).toEqual([...Array(19).fill('submitted'), ...Array(6).fill('undecided')]);
  await staff.post(`/referrals/${id}/reject`);
  expect(await submitReferral(driver)).toBe('submitted');
  await expect(createReferral(driver)).rejects.toThrow(/422.*REFERRAL_LIMIT_REACHED/);
});

it('allows 40 attempts a day, counting refusals but not idempotent repeats', async () => {
  const [driver, phone] = [await createUser(), generatePhone()];
  const countAllowedAttempts = async () =>
    (await runConcurrently(42, () => submitReferral(driver, staff.phone))).filter(
      (outcome) => outcome === 'REFEREE_IS_USER',
    ).length;
  await runConcurrently(5, () => submitReferral(driver, phone, 'accepted'));
  await runConcurrently(5, () => submitReferral(driver, staff.phone, 'refused'));
  expect(await countAllowedAttempts()).toBe(38);
  expect(await submitReferral(driver, generatePhone(), 'refused')).toBe('daily_attempts');

  clock.offsetMs = DAY_MS;
  expect(await countAllowedAttempts()).toBe(40);
  expect(await submitReferral(driver, phone, 'accepted')).toBe('submitted');
});

it("reserves only the numbers that earned coins after the referrer's deletion", async () => {
  const [driver, otherDriver] = [await createUser(), await createUser()];
  const referrals = [
    await createReferral(driver),
    await createReferral(driver),
    await creditReferral(driver),
  ];
  await staff.post(`/referrals/${referrals[0].id}/reject`);
  await deleteAccount(driver);
  expect(
    await Promise.all(
      referrals.map(({ refereePhone }) => submitReferral(otherDriver, refereePhone)),
    ),
  ).toEqual(['submitted', 'submitted', 'ALREADY_REFERRED']);
});

it("releases a deleted referee's number, which then earns only once", async () => {
  const driver = await createUser();
  const { id, refereePhone } = await createReferral(driver);
  await deleteAccount(await createUser({ phone: refereePhone }));
  const newReferral = await createReferral(driver, refereePhone);
  expect((await staff.post(`/referrals/${id}/join`)).status).toBe(409);
  expect((await staff.post(`/referrals/${newReferral.id}/join`)).status).toBe(200);
});
