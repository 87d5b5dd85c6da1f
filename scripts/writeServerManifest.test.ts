import { execFile } from 'node:child_process';
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterEach, beforeEach, expect, test } from 'vitest';
import rootLockfile from '../package-lock.json' with { type: 'json' };
import { buildServer } from './buildServer';
import { writeServerManifest } from './writeServerManifest';

let outputDirectory;
beforeEach(async () => {
  outputDirectory = await mkdtemp(path.join(tmpdir(), 'tipahiya-manifest-'));
});
afterEach(() => rm(outputDirectory, { recursive: true }));

async function readJson(fileName) {
  return JSON.parse(await readFile(path.join(outputDirectory, fileName), 'utf8'));
}

test('the manifest pins exactly the packages that any built file imports', async () => {
  await mkdir(path.join(outputDirectory, 'server/workers'), { recursive: true });
  await writeFile(
    path.join(outputDirectory, 'server/main.js'),
    `import 'node:fs'; import 'path'; import '@exodus/bytes/encoding-lite.js'; // import 'react';`,
  );
  await writeFile(
    path.join(outputDirectory, 'server/workers/worker.js'),
    `await import('pg/lib/client.js');`,
  );
  await writeServerManifest(outputDirectory);
  expect((await readJson('package.json')).dependencies).toEqual({
    '@exodus/bytes': rootLockfile.packages['node_modules/@exodus/bytes'].version,
    pg: rootLockfile.packages['node_modules/pg'].version,
  });
});

test("the server's lockfile is a subset of the root's that npm ci accepts offline", async () => {
  await buildServer(outputDirectory);
  await writeServerManifest(outputDirectory);
  const { packages } = await readJson('package-lock.json');
  delete packages[''];
  expect(rootLockfile.packages).toMatchObject(packages);
  const locations = Object.keys(packages);
  expect(locations).toContain('node_modules/fastify');
  expect(locations.filter((location) => /\/(expo|react|typescript)$/.test(location))).toEqual([]);

  const { stdout } = await promisify(execFile)(
    'npm',
    ['ci', '--dry-run', '--offline', '--cache=empty-cache', '--loglevel=notice'],
    { cwd: outputDirectory },
  );
  expect(stdout).toMatch(/added \d+ packages/);
});
