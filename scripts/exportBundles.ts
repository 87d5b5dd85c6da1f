import { runExpo } from './expoCli';
import { listFilePaths } from './listFilePaths';

/** Exports release bundles, which needs no SDK, and returns the paths of the exported files. */
export async function exportBundles(
  outputDirectory: string,
  platforms: string[],
  extraArguments: string[],
): Promise<string[]> {
  await runExpo([
    'export',
    '--output-dir',
    outputDirectory,
    ...platforms.flatMap((platform) => ['--platform', platform]),
    ...extraArguments,
  ]);
  return listFilePaths(outputDirectory);
}
