import { hash } from 'node:crypto';
import { expect } from 'vitest';
import { MANIFEST } from '../../dev/harness/upgradedServer';
import { it } from '../../dev/harness/upgradeTest';
import { deleteOrphanedFiles } from '../common/files/service';

const { documentIds, agreementIds } = MANIFEST;

it('keeps documents, agreements and onboarding progress', async ({ server: { staff, users } }) => {
  expect((await users.driver.get('/documents')).body.items).toMatchObject([
    {
      docType: 'bank_passbook',
      status: 'uploaded',
      mimeType: 'application/pdf',
      sizeBytes: 66000,
      uploadedAt: '2026-01-15T09:30:06.490Z',
    },
    { docType: 'photo', status: 'under_review', mimeType: 'image/png' },
    { docType: 'aadhaar', documentSide: 'front', status: 'approved', reviewedBy: staff.id },
    { documentSide: 'back', status: 'rejected', rejectReason: 'पता कटा हुआ है' },
    { documentSide: 'front', status: 'rejected', rejectReasonCode: 'blurred' },
  ]);
  expect((await users.driver.get('/agreements')).body.items).toMatchObject([
    { title: 'Insurance consent', status: 'pending' },
    { title: 'Battery lease', status: 'sent' },
    { title: 'Loan agreement', status: 'signed', signedAt: '2026-01-09T18:30:00.000Z' },
  ]);
  expect((await users.moved.get('/me')).body).toMatchObject({
    approvedTypeCount: 6,
    hasSignedAgreements: true,
  });
});

it('no longer counts a card whose rejected back was never replaced', async ({ server }) => {
  expect((await server.users.driver.get('/me')).body.approvedTypeCount).toBe(0);
});

it('decrypts the files, and the orphan sweep deletes none', async ({ server }) => {
  await deleteOrphanedFiles({ ...server, clock: { now: () => Date.now() + 86_400_000 } });
  expect(await server.listFilePaths()).toHaveLength(14);
  for (const [recordPath, expectedHash] of [
    [
      `/documents/${documentIds.uploaded}`,
      '0cb56ac5ebc3ad35667284732fa8178a3ecdc823ab349d94ec12c395b780c3ed',
    ],
    [
      `/documents/${documentIds.underReview}`,
      'b9b8891ca5b302528a6c73f7f53b24e7db28db0e39995b43591900809612ed58',
    ],
    [
      `/documents/${documentIds.approvedFront}`,
      'f04a80e60101faada6f6c6f5e5513e07ed9bdd194a006b54c047e3c58b4fbbf9',
    ],
    [
      `/documents/${documentIds.rejectedBack}`,
      '0161877796fc3e819cbcf915057ed90782881eeae20efe97a5debb2d83c40ad3',
    ],
    [
      `/agreements/${agreementIds.signed}`,
      '6d55dda25cc7a511bc1476453b75c976c410e9e3173bcc160ca7b41fcec9efaa',
    ],
  ]) {
    const { status, body } = await server.users.driver.get(`${recordPath}/file`);
    expect(status).toBe(200);
    expect(hash('sha256', body)).toBe(expectedHash);
  }
});

it('completes a requested deletion, including its file', async ({ server }) => {
  expect((await server.staff.delete(`/users/${server.users.deletionRequested.id}`)).status).toBe(
    204,
  );
  expect((await server.staff.get(`/documents/${documentIds.ofDeletionRequested}`)).status).toBe(
    404,
  );
  expect(await server.listFilePaths()).toHaveLength(13);
});

it('answers a repeated idempotency key with its first result', async ({
  server: { staff, users },
}) => {
  const { driver } = users;
  const content = (await driver.get(`/documents/${documentIds.uploaded}/file`)).body;
  const document = await driver.uploadFile(
    '/documents',
    content,
    { docType: 'bank_passbook' },
    { 'idempotency-key': 'document-key' },
  );
  expect(document.body).toMatchObject({ id: documentIds.uploaded, sizeBytes: 66000 });
  const agreement = await staff.post(
    '/agreements',
    { userId: driver.id, title: 'Insurance consent' },
    { 'idempotency-key': 'agreement-key' },
  );
  expect(agreement.body).toMatchObject({ id: agreementIds.pending, status: 'pending' });
});
