import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { TestStorage } from './testStorage';

/** Tests and benchmarks build here, so that they never replace a deployed `dist/`. */
export const TEST_BUILD_DIRECTORY = path.resolve(import.meta.dirname, '../../.build/test');
const MAX_LOG_LINES = 2000;

export interface ServerProcess {
  url: string;
  pid: number;
  logLines: string[];
  /** Resolves with the exit code, or null after a fatal signal. */
  stopProcess(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Returns production settings for `storage`. Of the caller's environment only `PG*` passes through. */
export function buildEnvironment(
  storage: TestStorage,
  settings: Record<string, string> = {},
): NodeJS.ProcessEnv {
  return {
    ...Object.fromEntries(
      Object.entries(process.env).filter(([name]) => /^(PG|PATH$|HOME$|USER$)/.test(name)),
    ),
    NODE_ENV: 'production',
    DATABASE_URL: storage.databaseUrl,
    FILES_DIRECTORY: storage.filesDirectory,
    SECRET_KEY: storage.secretKey.toString('hex'),
    PORT: '0',
    TRUSTED_PROXIES: '127.0.0.1',
    ...settings,
  };
}

/** Runs `nodeArguments` and resolves once the process has logged the URL that it listens at. */
export async function spawnServer(
  nodeArguments: string[],
  env: NodeJS.ProcessEnv,
): Promise<ServerProcess> {
  // The working directory is outside the repository, so that a developer's `.env` is not read.
  const child = spawn(process.execPath, nodeArguments, {
    cwd: tmpdir(),
    env,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exit = once(child, 'close');
  const logLines: string[] = [];
  const url = await new Promise<string>((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        if (logLines.push(line) > MAX_LOG_LINES) logLines.shift();
        const address = /listening at (https?:\/\/[\d.:]+)/.exec(line)?.[1];
        if (address) resolve(address);
      });
    }
    exit.then(
      ([code]) => reject(new Error(`Server exited with code ${code}:\n${logLines.join('\n')}`)),
      reject,
    );
  });
  return {
    url,
    pid: child.pid as number,
    logLines,
    async stopProcess(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exit)[0];
    },
  };
}

export function spawnProductionServer(
  storage: TestStorage,
  settings: Record<string, string>,
): Promise<ServerProcess> {
  return spawnServer(
    [path.join(TEST_BUILD_DIRECTORY, 'server/main.js')],
    buildEnvironment(storage, settings),
  );
}
