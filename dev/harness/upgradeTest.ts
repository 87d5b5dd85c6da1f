import { it as baseTest } from 'vitest';
import { startUpgradedServer, type UpgradedServer } from './upgradedServer';

/** Vitest's `it` with a `server` fixture: each test upgrades its own copy of release 1.0.0's storage. */
export const it = baseTest.extend<{ server: UpgradedServer }>({
  // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern.
  async server({}, provide) {
    const server = await startUpgradedServer();
    await provide(server);
    await server.stopServer();
  },
});
