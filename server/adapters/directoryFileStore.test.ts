import { mkdir, rename, rmdir } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { startSuiteServer } from '../../dev/harness/suiteServer';
import { createSpecimenPdf } from '../../dev/specimens';

const { filesDirectory, staff, createUser } = await startSuiteServer();

it('answers 503 and tells staff while the volume is not mounted', async () => {
  const driver = await createUser();
  const pdf = await createSpecimenPdf('PAN');
  const uploadDocument = () => driver.uploadFile('/documents', pdf, { docType: 'pan' });
  const filePath = `/documents/${(await uploadDocument()).body.id}/file`;
  const getStatuses = async () => [
    (await uploadDocument()).status,
    (await driver.get(filePath)).status,
  ];

  await rename(filesDirectory, `${filesDirectory}-unmounted`);
  await mkdir(filesDirectory);
  expect(await getStatuses()).toEqual([503, 503]);
  expect((await staff.get('/status')).body.problems).toContain('storage_unavailable');

  await rmdir(filesDirectory);
  await rename(`${filesDirectory}-unmounted`, filesDirectory);
  expect(await getStatuses()).toEqual([201, 200]);
});
