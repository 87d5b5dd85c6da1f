import type { ChildProcess } from 'node:child_process';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { copyPdfRuntime } from '../scripts/copyPdfRuntime';
import { spawnExpo } from '../scripts/expoCli';

export async function startBundler(
  port: number,
  apiUrl: string,
  isLan: boolean,
): Promise<ChildProcess> {
  await copyPdfRuntime(path.join(import.meta.dirname, 'public'));
  return spawnExpo(
    ['start', '--dev-client', '--port', String(port), isLan ? '--lan' : '--localhost'],
    {
      cwd: import.meta.dirname,
      stdio: ['ignore', 'inherit', 'inherit'],
      // Metro cannot serve a lazy chunk from outside its project root, which is dev/.
      env: {
        ...process.env,
        EXPO_PUBLIC_DEV_API_URL: apiUrl,
        EXPO_UNSTABLE_HEADLESS: '1',
        EXPO_NO_METRO_LAZY: '1',
      },
    },
  );
}

/** Requests the app's script, so that the first bundle is built before its URL is announced. */
export async function waitForFirstBundle(appUrl: string): Promise<void> {
  let page: Response | undefined;
  while (!page) page = await fetch(appUrl).catch(() => sleep(500, undefined));
  const scriptPath = /<script src="([^"]+)"/.exec(await page.text())?.[1] ?? '';
  const bundle = await fetch(appUrl + scriptPath);
  const content = await bundle.text();
  if (!bundle.ok) console.error(`The app failed to bundle: ${content.slice(0, 1000)}`);
}
