import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

export function spawnExpo(expoArguments: string[], options: SpawnOptions = {}): ChildProcess {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...options.env };
  return spawn(process.execPath, [EXPO_CLI_PATH, ...expoArguments], {
    stdio: ['ignore', 'pipe', 'pipe'],
    ...options,
    env,
  });
}

/** Runs an Expo command to its end. Its output appears only in the error of a failed run. */
export async function runExpo(expoArguments: string[], options?: SpawnOptions): Promise<void> {
  const child = spawnExpo(expoArguments, options);
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream?.on('data', (chunk) => (output += chunk));
  const [exitCode] = await once(child, 'close');
  if (exitCode !== 0)
    throw new Error(`expo ${expoArguments.join(' ')} exited with code ${exitCode}:\n${output}`);
}
