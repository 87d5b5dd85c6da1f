import { expect } from '@playwright/test';
import { findButton, findText } from './support/actions';
import { test } from './support/fixtures';

test('staff see a gateway failure on the queue screen until an SMS is sent', async ({
  server,
  openApp,
}) => {
  const requestCode = () => server.anonymous.post('/auth/code', { phone: server.generatePhone() });
  server.smsGateway.isFailing = true;
  await requestCode();
  const page = await openApp(server.staff);
  await expect(findText(page, /check your balance with the SMS provider/)).toBeVisible();
  await findButton(page, 'See details').click();
  await expect(findText(page, /Last sent: none yet/)).toBeVisible();

  server.smsGateway.isFailing = false;
  await requestCode();
  await page.goBack();
  await expect(page.getByRole('tab', { name: 'Referrals' })).toBeVisible();
  await expect(page.getByText(/The last SMS failed/)).toHaveCount(0);
});
