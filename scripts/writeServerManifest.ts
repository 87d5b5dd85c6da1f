import { writeFile } from 'node:fs/promises';
import { isBuiltin } from 'node:module';
import path from 'node:path';
import { build } from 'esbuild';
import rootLockfile from '../package-lock.json' with { type: 'json' };
import rootManifest from '../package.json' with { type: 'json' };
import { listFilePaths } from './listFilePaths';
import { selectLockedPackages } from './selectLockedPackages';

/** Returns the packages that the JavaScript files in `directory` import, statically or dynamically. */
async function listImportedPackageNames(directory: string): Promise<string[]> {
  const { metafile } = await build({
    entryPoints: (await listFilePaths(directory)).filter((filePath) => filePath.endsWith('.js')),
    outdir: directory,
    write: false,
    bundle: true,
    packages: 'external',
    platform: 'node',
    format: 'esm',
    metafile: true,
    logLevel: 'error',
  });
  const packageNames = Object.values(metafile.outputs)
    .flatMap(({ imports }) => imports.map((entry) => entry.path))
    .filter((specifier) => !isBuiltin(specifier))
    .map((specifier) => specifier.split('/', specifier.startsWith('@') ? 2 : 1).join('/'));
  return [...new Set(packageNames)].sort();
}

function formatJson(value: object): string {
  return `${JSON.stringify(value, null, 2)}\n`;
}

/** Makes the server built in `outputDirectory` installable alone, at the root lockfile's versions. */
export async function writeServerManifest(outputDirectory: string): Promise<void> {
  const packageNames = await listImportedPackageNames(path.join(outputDirectory, 'server'));
  const packages = selectLockedPackages(rootLockfile.packages, packageNames);
  const dependencies = Object.fromEntries(
    packageNames.map((name) => [name, packages[`node_modules/${name}`]?.version]),
  );
  const { version, engines, overrides } = rootManifest;
  const identity = { name: `${rootManifest.name}-server`, version };
  const contentsByFileName = {
    'package.json': formatJson({
      ...identity,
      private: true,
      type: 'module',
      engines,
      scripts: { start: 'node server/main.js', admin: 'node server/cli.js' },
      dependencies,
      overrides,
    }),
    'package-lock.json': formatJson({
      ...identity,
      lockfileVersion: rootLockfile.lockfileVersion,
      requires: true,
      packages: { '': { ...identity, dependencies, engines }, ...packages },
    }),
    '.npmrc': 'engine-strict=true\n',
  };
  for (const [fileName, content] of Object.entries(contentsByFileName))
    await writeFile(path.join(outputDirectory, fileName), content);
}
