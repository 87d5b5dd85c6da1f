import { expect } from '@playwright/test';
import {
  confirmAction,
  fillFields,
  findButton,
  findText,
  openTab,
  requestCode,
  signIn,
} from './support/actions';
import { test } from './support/fixtures';

test('a fresh install in Hindi signs in a new driver who has no vehicle', async ({
  server,
  openApp,
}) => {
  const page = await openApp();
  await findButton(page, 'हिंदी').click();
  await signIn(page, '+91 98765-43210', () =>
    server.smsGateway.getLastCode('9876543210').replace(/^.../, '$& '),
  );
  await expect(findText(page, 'अभी कोई गाड़ी नहीं जुड़ी है — ऑफ़िस से बात करें')).toBeVisible();
  await expect(findButton(page, 'ऑफ़िस को फ़ोन करें')).toBeVisible();
  expect(await page.locator('#root').innerText()).not.toMatch(/\b(?!English)[A-Za-z]/);

  await findButton(page, 'English').click();
  await findButton(page, 'Add name').click();
  await fillFields(page, { Name: '<b>नया</b>' });
  await findButton(page, 'Save').click();
  await openTab(page, 'Settings');
  await expect(findText(page, '<b>नया</b>')).toBeVisible();
  await expect
    .poll(async () => (await server.staff.get('/users?query=9876543210')).body.items[0].language)
    .toBe('en');

  await confirmAction(page, 'Sign out');
  await expect(findButton(page, 'Send code')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('9876543210');
});

test('five wrong codes lead to a lock with a countdown', async ({ server, openApp }) => {
  const page = await openApp();
  await findButton(page, 'English').click();
  await requestCode(page, '9876543210');
  await expect(page.getByRole('button', { name: /New code in 0:/ })).toBeDisabled();
  const wrongCode = server.smsGateway.getLastCode('9876543210') === '000000' ? '000001' : '000000';
  for (let attempt = 1; attempt <= 4; attempt += 1) {
    await page.getByRole('textbox').fill(wrongCode);
    await expect(page.getByRole('textbox')).toHaveValue('');
    await expect(findText(page, 'Code incorrect')).toBeVisible();
  }
  await page.getByRole('textbox').fill(wrongCode);
  await expect(page.getByText(/Try again in (10:0|9:)/)).toBeVisible();
});

test('an unreachable or slow server keeps the user on Sign-in', async ({ openApp }) => {
  const page = await openApp();
  await findButton(page, 'English').click();
  await page.route('**/auth/code', (route) => route.abort());
  await requestCode(page, '9876543210');
  await expect(page.getByText('Cannot reach the server')).toBeVisible();
  await page.route('**/auth/code', () => {});
  await findButton(page, 'Send code').click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await expect(page.getByText('The network is slow')).toBeVisible({ timeout: 60_000 });
  await expect(page.getByRole('textbox')).toHaveValue('9876543210');
});

test('staff land on the queue, and lose the office screens when demoted', async ({
  server,
  openApp,
}) => {
  const clerk = await server.createUser({ role: 'staff' });
  const page = await openApp(clerk);
  await expect(page.getByRole('heading', { name: 'Staff queue' })).toBeVisible();
  await server.staff.patch(`/users/${clerk.id}`, { role: 'driver' });
  await page.goto('audit');
  await expect(page.getByText('No vehicle linked yet')).toBeVisible();
});

test('an unknown address and a crash each offer a way back', async ({ server, openApp }) => {
  const page = await openApp(await server.createUser(), 'no/such/page');
  await findButton(page, 'Go to the app').click();
  await page.route('**/LeafletMap*.js', (route) => route.abort());
  await openTab(page, 'Map');
  await findButton(page, 'Restart the app').click();
  await expect(page.getByText('No vehicle linked yet')).toBeVisible();
});
