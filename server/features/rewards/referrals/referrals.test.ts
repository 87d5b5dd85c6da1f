import { expect, it } from 'vitest';
import { startSuiteServer } from '../../../../dev/harness/suiteServer';
import { runConcurrently } from '../../../../dev/harness/testData';

const { staff, createUser, createVehicle, createReferral, generatePhone } =
  await startSuiteServer();
const submitReferral = (user, refereePhone, headers) =>
  user.post('/referrals', { refereeName: 'New Driver', refereePhone, city: 'Delhi' }, headers);

it("checks for one's own number, then an earlier referral, then an existing user", async () => {
  const driver = await createUser();
  const referee = await createUser({ phone: (await createReferral(driver)).refereePhone });
  expect(await submitReferral(driver, `+91 ${referee.phone}`)).toMatchObject({
    status: 409,
    body: { message: 'Already referred' },
  });
  for (const user of [driver, referee]) {
    expect(await submitReferral(user, user.phone)).toMatchObject({
      status: 422,
      body: { code: 'SELF_REFERRAL' },
    });
  }
  expect(await submitReferral(driver, staff.phone)).toMatchObject({
    status: 422,
    body: { code: 'REFEREE_IS_USER' },
  });
  expect((await submitReferral(driver, '12345')).body).toMatchObject({
    code: 'VALIDATION_FAILED',
    field: 'refereePhone',
  });
  expect((await driver.get('/referrals')).body.items).toMatchObject([
    { status: 'submitted', hasRefereeSignedUp: true },
  ]);
});

it('answers concurrent repeats of an idempotency key like the first request', async () => {
  const [driver, otherDriver, phone] = [await createUser(), await createUser(), generatePhone()];
  const headers = { 'idempotency-key': 'key-1' };
  const responses = await runConcurrently(10, () => submitReferral(driver, phone, headers));
  for (const response of responses)
    expect(response).toMatchObject({ status: 201, body: responses[0].body });
  expect((await submitReferral(driver, generatePhone(), headers)).body.code).toBe(
    'IDEMPOTENCY_KEY_REUSED',
  );
  expect((await submitReferral(otherDriver, phone, headers)).body.code).toBe('ALREADY_REFERRED');
});

it('lets a rejected referral join, credits it once and then refuses a rejection', async () => {
  const driver = await createUser();
  const { id } = await createReferral(driver);
  const statuses = [];
  for (const action of ['reject', 'join', 'join', 'reject'])
    statuses.push((await staff.post(`/referrals/${id}/${action}`)).status);
  expect(statuses).toEqual([200, 200, 200, 409]);
  expect((await driver.get('/coins')).body).toMatchObject({
    balance: 500,
    entries: [{ type: 'earn', status: 'converted', referralId: id }],
  });
  expect((await staff.get(`/audit-events?userId=${driver.id}`)).body.items).toMatchObject([
    { action: 'referral_joined', actorId: staff.id },
    { action: 'referral_rejected' },
  ]);
});

it('keeps staff from deciding their own referral', async () => {
  const { id } = await createReferral(staff);
  expect(await staff.post(`/referrals/${id}/join`)).toMatchObject({
    status: 403,
    body: { code: 'OWN_RECORD' },
  });
});

it('identifies the referrer by number and vehicle', async () => {
  const driver = await createUser();
  const { registrationNo } = await createVehicle({ assignedUserId: driver.id });
  await createReferral(driver);
  expect((await staff.get('/referrals?status=submitted')).body.items.at(-1)).toMatchObject({
    referrerPhone: driver.phone,
    referrerRegistrationNo: registrationNo,
  });
});

it("keeps a rejection's reason until a clerk who saw the rejection marks it joined", async () => {
  const driver = await createUser();
  const { id } = await createReferral(driver);
  const joinReferral = async (expectedStatus) =>
    (await staff.post(`/referrals/${id}/join`, { expectedStatus })).body;
  await staff.post(`/referrals/${id}/reject`, { reason: ' No licence ' });
  expect(await joinReferral('submitted')).toMatchObject({
    code: 'STATUS_CONFLICT',
    conflictingChange: { action: 'referral_rejected' },
  });
  expect((await driver.get('/referrals')).body.items).toMatchObject([
    { status: 'rejected', rejectReason: 'No licence' },
  ]);
  expect(await joinReferral('rejected')).toMatchObject({ status: 'joined', rejectReason: null });
});
