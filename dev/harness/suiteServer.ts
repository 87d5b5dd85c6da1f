import { afterAll, afterEach } from 'vitest';
import type { ServerConfig } from '../../server/config/dependencies';
import { startTestServer, type TestServer } from './testServer';

/** Starts one server for the calling Vitest file, and resets its stand-ins after each test. */
export async function startSuiteServer(
  configOverrides?: Partial<ServerConfig>,
): Promise<TestServer> {
  const server = await startTestServer(configOverrides);
  afterEach(() => {
    server.clock.offsetMs = 0;
    server.smsGateway.isFailing = false;
    server.smsGateway.isTimingOut = false;
  });
  afterAll(() => server.stopServer());
  return server;
}
