import { expect } from '@playwright/test';
import { createSpecimenPhoto } from '../dev/specimens';
import { findButton, findRow, findText } from './support/actions';
import { test } from './support/fixtures';

const DESKTOP = { viewport: { width: 1366, height: 768 } };
const photo = await createSpecimenPhoto('PAN', 800);
let driver;
test.beforeEach(async ({ server }) => {
  driver = await server.createUser({ name: 'Driver One' });
});

const uploadDocument = async (docType, content = photo) =>
  (await driver.uploadFile('/documents', content, { docType })).body.id;
const findHeading = (page, name) => page.getByRole('heading', { name });

test('Approve stays disabled while the file is loading, and when it is damaged', async ({
  server,
  openApp,
}) => {
  await uploadDocument('pan', '%PDF-1.4 damaged');
  const office = await openApp(server.staff, '', { hasFakeClock: true });
  const heldRoute = new Promise((resolve) => void office.route('**/file', resolve));
  await findRow(office, 'PAN card').click();
  await findButton(office, 'Approve').waitFor();
  await office.clock.fastForward(5000);
  await expect(findButton(office, 'Approve')).toBeDisabled();
  await (await heldRoute).continue();
  await expect(office.getByText('This file is damaged')).toBeVisible();
  await office.clock.fastForward(5000);
  await expect(findButton(office, 'Approve')).toBeDisabled();
});

test('the next document skips one that a colleague has open, and a superseded one shows its replacement', async ({
  server,
  openApp,
}) => {
  await uploadDocument('photo');
  const claimedId = await uploadDocument('address_proof');
  for (const docType of ['pan', 'pan']) await uploadDocument(docType);
  const office = await openApp(server.staff);
  await findRow(office, 'Driver photo').click();
  await expect(findButton(office, 'Approve')).toBeEnabled();
  const colleague = await server.createUser({ role: 'staff' });
  await colleague.post(`/documents/${claimedId}/start-review`);
  await findButton(office, 'Approve').click();
  await expect(findHeading(office, 'PAN card')).toBeVisible();
  await expect(findText(office, 'Newer file uploaded')).toBeVisible();
  await expect(findHeading(office, 'Other files of this document')).toBeVisible();
  await findButton(office, 'Next').click();
  await expect(findRow(office, 'Newer file uploaded')).toBeVisible();
});

test('a slow approval does not replace the document opened since', async ({ server, openApp }) => {
  for (const docType of ['pan', 'photo', 'bank_passbook']) await uploadDocument(docType);
  const office = await openApp(server.staff, '', DESKTOP);
  const heldRoute = new Promise((resolve) => void office.route('**/review', resolve));
  await findRow(office, 'PAN card').click();
  await findButton(office, 'Approve').click();
  await findRow(office, 'Bank passbook').click();
  await expect(findHeading(office, 'Bank passbook')).toBeVisible();
  await (await heldRoute).continue();
  await expect(findText(office, 'Document approved')).toBeVisible();
  await expect(findRow(office, 'PAN card')).toBeHidden();
  await expect(findHeading(office, 'Bank passbook')).toBeVisible();
});
