import { buildBrowserApp } from './buildBrowserApp';
import { buildServer } from './buildServer';

const outputDirectory = process.argv[2] ?? 'dist';
console.log(`Building the server and the browser app into ${outputDirectory}/ ...`);
await Promise.all([buildServer(outputDirectory), buildBrowserApp(outputDirectory)]);
console.log('Build complete.');
