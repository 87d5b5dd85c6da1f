import { copyFile } from 'node:fs/promises';
import path from 'node:path';
import { buildBrowserApp } from './buildBrowserApp';
import { buildServer } from './buildServer';
import { writeServerManifest } from './writeServerManifest';

const outputDirectory = process.argv[2] ?? 'dist';
console.log(`Building the server and the browser app into ${outputDirectory}/ ...`);
await Promise.all([buildServer(outputDirectory), buildBrowserApp(outputDirectory)]);
await writeServerManifest(outputDirectory);
await copyFile('.env.example', path.join(outputDirectory, '.env.example'));
console.log('Build complete.');
