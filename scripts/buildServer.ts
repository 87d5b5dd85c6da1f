import path from 'node:path';
import { build } from 'esbuild';
import packageJson from '../package.json' with { type: 'json' };

/** Each has hundreds of modules, which cost start-up time and memory when loaded one by one. */
const BUNDLED_PACKAGES = ['typebox', 'kysely'];

export async function buildServer(outputDirectory: string): Promise<void> {
  await build({
    entryPoints: [
      'server/main.ts',
      'server/cli.ts',
      'server/features/office/imports/importWorker.ts',
    ],
    entryNames: '[name]',
    outdir: path.join(outputDirectory, 'server'),
    bundle: true,
    external: Object.keys(packageJson.dependencies).filter(
      (name) => !BUNDLED_PACKAGES.includes(name),
    ),
    platform: 'node',
    format: 'esm',
    target: 'node20',
    sourcemap: true,
  });
}
