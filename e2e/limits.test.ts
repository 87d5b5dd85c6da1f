import { expect } from '@playwright/test';
import { MAX_UNDECIDED_REFERRALS, MAX_UNVERIFIED_STORAGE_BYTES } from '../contracts/limits';
import { runConcurrently } from '../dev/harness/testData';
import { createSpecimenPhoto } from '../dev/specimens';
import { chooseFile, fillFields, findButton, findText, pressDialogButton } from './support/actions';
import { test } from './support/fixtures';

test('queued items that exceed a limit show the reason and block no later item', async ({
  server,
  openApp,
}) => {
  const driver = await server.createUser();
  const photo = await createSpecimenPhoto('PAN', 1200);
  const [referral] = await runConcurrently(MAX_UNDECIDED_REFERRALS, () =>
    server.createReferral(driver),
  );
  await driver.uploadFile('/documents', photo, { docType: 'photo' });
  await server.database
    .updateTable('documents')
    .set({ sizeBytes: MAX_UNVERIFIED_STORAGE_BYTES })
    .execute();

  const page = await openApp(driver, 'rewards');
  await page.route(`${server.url}/referrals`, (route) => route.abort());
  await findButton(page, 'Refer a driver').click();
  await fillFields(page, { Name: 'New Driver', 'Mobile number': '9876543210', City: 'Agra' });
  await findButton(page, 'Send referral').click();
  await expect(findText(page, 'Queued')).toBeVisible();
  await page.unrouteAll();

  await page.goto('document/pan');
  await chooseFile(page, 'Gallery', 'pan.jpg', photo);
  await pressDialogButton(page, 'Send');
  await expect(page.getByText('Your 100 MB of space is full')).toBeVisible();

  await page.goto('rewards');
  await expect(page.getByText('You cannot refer more drivers now')).toBeVisible();
  await server.staff.post(`/referrals/${referral.id}/reject`);
  await findButton(page, 'Edit').click();
  await findButton(page, 'Send referral').click();
  await expect(findText(page, 'Referral sent')).toBeVisible();
});
