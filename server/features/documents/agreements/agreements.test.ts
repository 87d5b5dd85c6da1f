import { expect, it } from 'vitest';
import { startSuiteServer } from '../../../../dev/harness/suiteServer';
import { createSpecimenPdf, drawSpecimenCard } from '../../../../dev/specimens';

const { staff, createUser, listFilePaths } = await startSuiteServer();

it('moves pending, sent, signed in order, and needs a PDF and a past date', async () => {
  const driver = await createUser();
  const pdf = await createSpecimenPdf('Loan');
  const {
    body: { id },
  } = await staff.post('/agreements', { userId: driver.id, title: 'Loan agreement' });
  const signAgreement = (content, signedAt) =>
    staff.uploadFile(`/agreements/${id}/signed`, content, { signedAt });

  expect((await signAgreement(pdf, '')).status).toBe(409);
  expect((await staff.post(`/agreements/${id}/send`)).body.status).toBe('sent');
  expect((await driver.get(`/agreements/${id}/file`)).status).toBe(404);
  expect((await signAgreement(await drawSpecimenCard('Loan').jpeg().toBuffer(), '')).status).toBe(
    415,
  );
  expect((await signAgreement(pdf, '2099-01-01')).body.field).toBe('signedAt');
  expect(await listFilePaths()).toEqual([]);

  expect((await signAgreement(pdf, '5/1/25')).status).toBe(200);
  expect((await driver.get('/agreements')).body.items).toMatchObject([
    { status: 'signed', signedAt: '2025-01-04T18:30:00.000Z' },
  ]);
  expect((await driver.get(`/agreements/${id}/file`)).body).toEqual(pdf);
  expect((await driver.get('/me')).body.hasSignedAgreements).toBe(true);
  expect((await staff.post(`/agreements/${id}/send`)).status).toBe(409);

  await staff.delete(`/agreements/${id}`);
  expect(await listFilePaths()).toEqual([]);
});

it('keeps staff from signing or deleting their own agreement', async () => {
  const { id } = (await staff.post('/agreements', { userId: staff.id, title: 'Loan' })).body;
  await staff.post(`/agreements/${id}/send`);
  const responses = [
    await staff.uploadFile(`/agreements/${id}/signed`, await createSpecimenPdf('Loan'), {}),
    await staff.delete(`/agreements/${id}`),
  ];
  expect(responses.map(({ body }) => body.code)).toEqual(['OWN_RECORD', 'OWN_RECORD']);
  expect(await listFilePaths()).toEqual([]);
});

it('repeats a signature under its key, and refuses a deletion that expects the earlier status', async () => {
  const [driver, pdf] = [await createUser(), await createSpecimenPdf('Loan')];
  const { id } = (await staff.post('/agreements', { userId: driver.id, title: 'Loan' })).body;
  await staff.post(`/agreements/${id}/send`);
  const signAgreement = (key) =>
    staff.uploadFile(`/agreements/${id}/signed`, pdf, {}, { 'idempotency-key': key });
  const { body: signed } = await signAgreement('first-key');
  expect((await signAgreement('first-key')).body).toEqual(signed);
  for (const response of [
    await signAgreement('second-key'),
    await staff.delete(`/agreements/${id}?expectedStatus=sent`),
  ])
    expect(response).toMatchObject({
      status: 409,
      body: { conflictingChange: { action: 'agreement_signed' } },
    });
  expect(await listFilePaths()).toHaveLength(1);
  expect((await staff.delete(`/agreements/${id}?expectedStatus=signed`)).status).toBe(204);
});
