/**
 * Writes the README's screenshots to docs/images. With variants as arguments, such as
 * `hi-dark-320-largest`, it writes every screen of each to .build/screenshots instead.
 */
import { chromium } from '@playwright/test';
import { buildContextOptions, getLaunchOptions } from '../dev/harness/chromium';
import { startTestServer } from '../dev/harness/testServer';
import { APP_DIRECTORY, FLEET_CONFIG } from './support/fixtures';
import { seedTour, tourScreens } from './support/screenTour';

const README_SCREENS = {
  'hi-light-360-normal': ['home', 'history-day', 'rewards', 'documents'],
  'en-dark-1280-normal': ['review'],
};
const requestedVariants = process.argv.slice(2);

const server = await startTestServer({ appDirectory: APP_DIRECTORY, fleet: FLEET_CONFIG });
const browser = await chromium.launch(getLaunchOptions());

function captureVariant(users, variant) {
  const [language, themeMode, width, textSize] = variant.split('-');
  const viewport = { width: Number(width), height: 640 };
  const openPage = (user) =>
    browser.newPage({
      ...buildContextOptions(user, { language, themeMode, textSize }),
      viewport,
      serviceWorkers: 'block',
    });
  return tourScreens(server, users, language, openPage, async (page, name) => {
    if (requestedVariants.length > 0)
      await page.screenshot({ path: `.build/screenshots/${variant}/${name}.png` });
    else if (README_SCREENS[variant].includes(name))
      await page.screenshot({ path: `docs/images/${name}.png` });
  });
}

try {
  const users = await seedTour(server);
  await Promise.all(
    (requestedVariants.length > 0 ? requestedVariants : Object.keys(README_SCREENS)).map(
      (variant) => captureVariant(users, variant),
    ),
  );
} finally {
  await browser.close();
  await server.stopServer();
}
