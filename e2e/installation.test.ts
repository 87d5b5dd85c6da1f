import { appendFile, cp } from 'node:fs/promises';
import path from 'node:path';
import { expect } from '@playwright/test';
import { generateServiceWorker } from '../scripts/buildBrowserApp';
import { fillFields, findButton, findText, waitForServiceWorker } from './support/actions';
import { APP_DIRECTORY, test } from './support/fixtures';

const NOTCH_HEIGHT = 47;

test('the app has a valid manifest, offers installation and opens every screen offline', async ({
  server,
  openApp,
}) => {
  const page = await openApp(server.staff, 'home', { serviceWorkers: 'allow' });
  await waitForServiceWorker(page);
  const { errors, data } = await (
    await page.context().newCDPSession(page)
  ).send('Page.getAppManifest');
  expect([errors, JSON.parse(data).display]).toEqual([[], 'standalone']);
  await page.evaluate(() =>
    window.dispatchEvent(
      Object.assign(new Event('beforeinstallprompt'), {
        prompt: () => (window.wasPrompted = true),
      }),
    ),
  );
  await findButton(page, 'Add to home screen').click();
  expect(await page.evaluate(() => window.wasPrompted)).toBe(true);

  await page.context().setOffline(true);
  for (const route of [
    'rewards',
    'refer',
    'documents',
    'document/pan',
    'agreements',
    'settings',
    'staff',
    'fleet',
    'drivers',
    'import',
    'privacy',
    'map',
  ]) {
    await page.goto(route);
    await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
  }
  await expect(findText(page, 'Delhi')).toBeVisible();
});

test.describe('after a release', () => {
  const appDirectory = `${APP_DIRECTORY}-update`;
  test.use({ serverConfig: { appDirectory } });
  test.beforeAll(() => cp(APP_DIRECTORY, appDirectory, { recursive: true }));

  test('the app updates and keeps its outbox', async ({ server, openApp }) => {
    const driver = await server.createUser();
    const page = await openApp(driver, 'refer', { serviceWorkers: 'allow' });
    await waitForServiceWorker(page);
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: NOTCH_HEIGHT } });
    await page.reload();
    await page.context().route('**/referrals', (route) => route.abort());
    await fillFields(page, { Name: 'New Driver', 'Mobile number': '9876543210', City: 'Agra' });
    await findButton(page, 'Send referral').click();
    await expect(findText(page, 'Queued')).toBeVisible();

    await appendFile(path.join(appDirectory, 'index.html'), '<meta name="second-release">');
    await generateServiceWorker(appDirectory);
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    const banner = await findText(page, 'A new version is ready.').boundingBox();
    expect(banner.y).toBeGreaterThanOrEqual(NOTCH_HEIGHT);
    await expect(page.getByRole('banner')).toHaveCSS('padding-top', '4px');
    await findButton(page, 'Update now').click();
    await expect(page.locator('meta[name="second-release"]')).toBeAttached();
    await expect(findText(page, 'Queued')).toBeVisible();
    await page.context().unrouteAll();
    await expect(findText(page, 'Submitted')).toBeVisible();
  });
});
