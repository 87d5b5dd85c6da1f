import { hash } from 'node:crypto';
import { expect } from '@playwright/test';
import { readFixture, startUpgradedServer } from '../dev/harness/upgradedServer';
import { findRow, findText, openTab } from './support/actions';
import { APP_DIRECTORY, test as baseTest } from './support/fixtures';

const device = JSON.parse(await readFixture('device.json'));
const readStoredItem = (key) =>
  JSON.parse(device.localStorage.find(({ name }) => name === key).value);
const isApiUrl = ({ protocol, pathname }) => protocol === 'http:' && !pathname.startsWith('/app/');

const test = baseTest.extend({
  async server({ serverConfig }, provide) {
    const server = await startUpgradedServer({ appDirectory: APP_DIRECTORY, ...serverConfig });
    await provide(server);
    await server.stopServer();
  },
});

test('a device of release 1.0.0 keeps its session, preferences and cache, and sends its outbox', async ({
  server,
  openApp,
}) => {
  // Starts outside the app, so that the API is unreachable before the app first runs.
  const page = await openApp(server.users.driver, '/health', {
    storageState: { cookies: [], origins: [{ origin: server.url, ...device }] },
  });
  await page.route(isApiUrl, (route) => route.abort());
  await page.clock.setSystemTime(
    server.clock.now() - readStoredItem('tipahiya.preferences').state.clockOffsetMs,
  );
  await page.goto('');
  await expect(findText(page, 'नेट नहीं चल रहा')).toBeVisible();
  for (const cachedValue of [/64\s*%/, /36\s*°C/, /12,096/])
    await expect(page.getByRole('main')).toContainText(cachedValue);

  await openTab(page, 'सेटिंग');
  for (const name of ['हिंदी', 'गहरा', 'बड़े'])
    await expect(page.getByRole('radio', { name, exact: true })).toBeChecked();

  await openTab(page, 'इनाम');
  await expect(findText(page, '450')).toBeVisible();
  await expect(findText(page, 'Queued Referee')).toBeVisible();

  await openTab(page, 'कागज़ात');
  await findRow(page, 'आधार').click();
  await findRow(page, 'पास हो गया').click();
  await expect
    .poll(() =>
      page
        .locator('img[src^="blob:"]')
        .last()
        .evaluate((image) => image.naturalWidth),
    )
    .toBe(120);

  await page.context().setOffline(true);
  await page.unroute(isApiUrl);
  await page.context().setOffline(false);
  const listItems = async (path) => (await server.users.driver.get(path)).body.items;
  await expect.poll(() => listItems('/documents')).toHaveLength(6);
  const [document] = await listItems('/documents');
  expect(document).toMatchObject({ docType: 'pan', documentSide: 'front', status: 'uploaded' });
  const { body } = await server.users.driver.get(`/documents/${document.id}/file`);
  expect(hash('sha256', body)).toBe(
    '6ae0024672bb4b480fd02266a71887cb44adca90f4557ec87fc9297cca64a713',
  );
  expect(await listItems('/referrals?status=submitted')).toMatchObject([
    { refereeName: 'Queued Referee', refereePhone: '6100000035', city: 'Agra' },
    { refereeName: 'Referee Four' },
  ]);
});
