import path from 'node:path';
import { build } from 'esbuild';

export async function buildServer(outputDirectory: string): Promise<void> {
  await build({
    entryPoints: ['server/main.ts', 'server/cli.ts'],
    outdir: path.join(outputDirectory, 'server'),
    bundle: true,
    packages: 'external',
    platform: 'node',
    format: 'esm',
    target: 'node20',
    sourcemap: true,
  });
}
