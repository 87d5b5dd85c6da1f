import { randomUUID } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { beforeEach, describe, expect, it } from 'vitest';
import { MAX_FILE_BYTES } from '../../../../contracts/limits';
import { startStreamedUpload } from '../../../../dev/harness/streamedUpload';
import { startSuiteServer } from '../../../../dev/harness/suiteServer';
import { runConcurrently } from '../../../../dev/harness/testData';
import { createSpecimenPdf, drawSpecimenCard, padFile } from '../../../../dev/specimens';

const { staff, database, createUser, listFilePaths } = await startSuiteServer();
const [jpeg, png, pdf] = await Promise.all([
  drawSpecimenCard('PAN').jpeg().toBuffer(),
  drawSpecimenCard('PAN').png().toBuffer(),
  createSpecimenPdf('PAN'),
]);
let driver;
let initialPaths;
beforeEach(async () => {
  driver = await createUser();
  initialPaths = await listFilePaths();
});

const uploadDocument = (content = jpeg, fields, headers) =>
  driver.uploadFile('/documents', content, { docType: 'pan', ...fields }, headers);
const listNewPaths = async () =>
  (await listFilePaths()).filter((filePath) => !initialPaths.includes(filePath));
const reviewDocument = (id, review) => staff.post(`/documents/${id}/review`, review);

describe('upload', () => {
  it('returns 10,485,760 bytes unchanged, and stores no plaintext', async () => {
    const content = padFile(pdf, MAX_FILE_BYTES);
    const { body: document } = await uploadDocument(content);
    expect(document).toMatchObject({
      mimeType: 'application/pdf',
      sizeBytes: MAX_FILE_BYTES,
      status: 'uploaded',
    });
    const { body, headers } = await driver.get(`/documents/${document.id}/file`);
    expect(body.equals(content)).toBe(true);
    expect([headers.get('x-content-type-options'), headers.get('cache-control')]).toEqual([
      'nosniff',
      'no-store',
    ]);
    const storedBytes = await readFile((await listNewPaths())[0]);
    expect([storedBytes.includes('%PDF-1'), storedBytes.includes(Buffer.alloc(16))]).toEqual([
      false,
      false,
    ]);
  });

  it.each([
    ['one byte too many', 413, padFile(pdf, MAX_FILE_BYTES + 1)],
    ['12 MB', 413, padFile(pdf, 12 * 1024 * 1024)],
    ['HEIC', 415, padFile(Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'), 3_000_000)],
    ['HTML', 415, Buffer.from('<html>%PDF-1.4</html>')],
    ['a PDF header after 1,024 bytes', 415, Buffer.concat([Buffer.alloc(1024, ' '), pdf])],
    ['an empty file', 415, Buffer.alloc(0)],
    ['an unknown docType', 422, jpeg, { docType: 'passport' }],
    ['the back of a PAN card', 422, jpeg, { documentSide: 'back' }],
    ["another user's id", 404, jpeg, { userId: staff.id }],
  ])('refuses %s with %d and stores nothing', async (_input, status, content, fields = {}) => {
    expect((await uploadDocument(content, fields)).status).toBe(status);
    expect(await listNewPaths()).toEqual([]);
    expect((await driver.get('/documents')).body.items).toEqual([]);
  });

  it.each(['\n', '\r\n', '\ufeff', 'x'.repeat(1019)])(
    'accepts a PDF after prefix %#',
    async (prefix) => {
      const { body } = await uploadDocument(Buffer.concat([Buffer.from(prefix), pdf]));
      expect(body.mimeType).toBe('application/pdf');
    },
  );

  it('refuses an oversized upload without Content-Length', async () => {
    const upload = startStreamedUpload(driver, padFile(pdf, 11 * 1024 * 1024));
    expect(await upload.finishUpload()).toBe(413);
    expect(await listNewPaths()).toEqual([]);
  });

  it('leaves nothing after an aborted upload', async () => {
    const upload = startStreamedUpload(driver, padFile(pdf, 500_000));
    await expect.poll(listNewPaths).toHaveLength(1);
    upload.abortUpload();
    await expect.poll(listNewPaths).toEqual([]);
  });

  it('stores one document and one file for concurrent repeats of a key', async () => {
    const headers = { 'idempotency-key': randomUUID() };
    const responses = await runConcurrently(4, () => uploadDocument(png, {}, headers));
    for (const response of responses)
      expect(response).toMatchObject({
        status: 201,
        body: { id: responses[0].body.id, mimeType: 'image/png' },
      });
    expect(await listNewPaths()).toHaveLength(1);
  });

  it('holds at most 40 documents per driver', async () => {
    for (let index = 0; index < 39; index += 1) await uploadDocument();
    const responses = await runConcurrently(4, () => uploadDocument());
    expect(responses.filter(({ body }) => body.code === 'DOCUMENT_LIMIT_REACHED')).toHaveLength(3);
    expect(await listNewPaths()).toHaveLength(40);
  });
});

it.each([
  ['a flipped first chunk', (bytes) => bytes.fill(~bytes[40], 40, 41)],
  ['a flipped last byte', (bytes) => bytes.fill(~bytes.at(-1), bytes.length - 1)],
  ['a missing final message', (bytes) => bytes.subarray(0, -17)],
  ['appended bytes', (bytes) => Buffer.concat([bytes, Buffer.from('x')])],
])('never serves a file with %s as whole', async (_damage, alterBytes) => {
  const { body: document } = await uploadDocument(padFile(pdf, 4 * 65536));
  const [filePath] = await listNewPaths();
  await writeFile(filePath, alterBytes(await readFile(filePath)));
  const outcome = await driver.get(`/documents/${document.id}/file`).then(
    ({ status }) => status,
    () => 'connection closed',
  );
  expect([500, 'connection closed']).toContain(outcome);
});

describe('review', () => {
  it('moves through under_review to one decision, and audits staff reads', async () => {
    const {
      body: { id },
    } = await uploadDocument();
    expect((await staff.post(`/documents/${id}/start-review`)).body.status).toBe('under_review');
    await Promise.all([staff, driver].map((user) => user.get(`/documents/${id}/file`)));
    expect((await reviewDocument(id, { decision: 'reject', reason: ' ' })).body.field).toBe(
      'reason',
    );
    expect(
      (await reviewDocument(id, { decision: 'reject', reason: 'top edge', reasonCode: 'cropped' }))
        .body,
    ).toMatchObject({
      status: 'rejected',
      rejectReason: 'top edge',
      rejectReasonCode: 'cropped',
      reviewedBy: staff.id,
    });
    expect((await reviewDocument(id, { decision: 'approve' })).status).toBe(409);
    const events = (await staff.get(`/audit-events?userId=${driver.id}`)).body.items;
    expect(events.map((event) => event.action)).toEqual([
      'document_rejected',
      'document_read',
      'document_review_started',
    ]);
    expect((await driver.delete(`/documents/${id}`)).status).toBe(204);
  });

  it('lets only staff remove an approved document, and tracks KYC progress', async () => {
    const {
      body: { id },
    } = await staff.uploadFile('/documents', jpeg, { docType: 'photo', userId: driver.id });
    await reviewDocument(id, { decision: 'approve' });
    expect((await driver.get('/me')).body.approvedTypeCount).toBe(1);
    expect((await driver.delete(`/documents/${id}`)).status).toBe(409);
    expect((await staff.delete(`/documents/${id}`)).status).toBe(204);
    expect((await driver.get('/me')).body.approvedTypeCount).toBe(0);
    expect(await listNewPaths()).toEqual([]);
  });

  it('keeps a rejected back until it is replaced, and an approval when a spare copy is rejected', async () => {
    for (const [documentSide, decision, expectedCount] of [
      ['front', 'reject', 0],
      ['back', 'reject', 0],
      ['front', 'approve', 0],
      ['back', 'approve', 1],
      ['front', 'reject', 1],
    ]) {
      const { id } = (await uploadDocument(jpeg, { docType: 'aadhaar', documentSide })).body;
      await reviewDocument(id, { decision, reasonCode: 'blurred' });
      expect((await driver.get('/me')).body.approvedTypeCount).toBe(expectedCount);
    }
  });

  it('keeps the rejection of a back whose owner deletes the file', async () => {
    async function uploadSide(documentSide, decision) {
      const { id } = (await uploadDocument(jpeg, { docType: 'aadhaar', documentSide })).body;
      if (decision) await reviewDocument(id, { decision, reasonCode: 'blurred' });
      return id;
    }
    const listDocuments = async () => (await driver.get('/documents')).body.items;
    await uploadSide('front', 'approve');
    const backIds = [
      await uploadSide('back', 'reject'),
      await uploadSide('back', 'reject'),
      await uploadSide('back'),
    ];
    for (const id of backIds) {
      expect((await driver.delete(`/documents/${id}`)).status).toBe(204);
      expect((await driver.get(`/documents/${id}/file`)).status).toBe(404);
      expect((await driver.delete(`/documents/${id}`)).status).toBe(404);
      expect((await driver.get('/me')).body.approvedTypeCount).toBe(0);
    }
    expect(await listNewPaths()).toHaveLength(1);
    expect(await listDocuments()).toMatchObject([
      { status: 'rejected', isFileDeleted: true },
      { status: 'approved' },
    ]);
    await uploadSide('back', 'approve');
    expect(await listDocuments()).toMatchObject([{ status: 'approved' }, { status: 'approved' }]);
  });

  it('flags a superseded file, and the last one that a colleague opened', async () => {
    const colleague = await createUser({ role: 'staff' });
    const [older, newer] = [(await uploadDocument()).body, (await uploadDocument()).body];
    for (const { id } of [older, newer]) await colleague.post(`/documents/${id}/start-review`);
    const listDocuments = async (user) =>
      (await user.get(`/documents?userId=${driver.id}`)).body.items;
    expect(await listDocuments(staff)).toMatchObject([
      { id: newer.id, isSuperseded: false, isClaimedByColleague: true },
      { id: older.id, isSuperseded: true, isClaimedByColleague: false },
    ]);
    expect((await listDocuments(colleague))[0].isClaimedByColleague).toBe(false);
    await database.updateTable('reviewClaims').set({ expiresAt: '2020-01-01T00:00:00Z' }).execute();
    expect((await listDocuments(staff))[0].isClaimedByColleague).toBe(false);
  });

  it.each([
    ['start-review', 204],
    ['review', 409],
  ])('answers a deletion that expects uploaded after %s with %d', async (path, status) => {
    const { id } = (await uploadDocument()).body;
    await staff.post(`/documents/${id}/${path}`, { decision: 'approve' });
    expect((await staff.delete(`/documents/${id}?expectedStatus=uploaded`)).status).toBe(status);
  });

  it('keeps staff from deciding their own document', async () => {
    const {
      body: { id },
    } = await staff.uploadFile('/documents', jpeg, { docType: 'pan' });
    expect((await reviewDocument(id, { decision: 'approve' })).body.code).toBe('OWN_RECORD');
  });
});
