import { expect, it } from 'vitest';
import { MAX_UNVERIFIED_STORAGE_BYTES } from '../../../../contracts/limits';
import { startSuiteServer } from '../../../../dev/harness/suiteServer';
import { runConcurrently } from '../../../../dev/harness/testData';
import { createSpecimenPdf } from '../../../../dev/specimens';
import { updateDocument } from './repository';

const { staff, database, createUser, createVehicle, listFilePaths } = await startSuiteServer();
const pdf = await createSpecimenPdf('PAN');

it.each([
  ['a vehicle', (driver) => createVehicle({ assignedUserId: driver.id })],
  ['an approval', (_driver, id) => staff.post(`/documents/${id}/review`, { decision: 'approve' })],
  ['a deletion', (driver, id) => driver.delete(`/documents/${id}`)],
])('stores exactly 100 MB under concurrency, and more after %s', async (_name, liftLimit) => {
  const driver = await createUser();
  const uploadDocument = () => driver.uploadFile('/documents', pdf, { docType: 'pan' });
  const { id } = (await uploadDocument()).body;
  await updateDocument(database, id, { sizeBytes: MAX_UNVERIFIED_STORAGE_BYTES - pdf.length });
  const fileCount = (await listFilePaths()).length;

  const responses = await runConcurrently(4, uploadDocument);
  expect(responses.filter(({ body }) => body.code === 'STORAGE_LIMIT_REACHED')).toHaveLength(3);
  expect(await listFilePaths()).toHaveLength(fileCount + 1);
  await liftLimit(driver, id);
  expect((await uploadDocument()).status).toBe(201);
});
