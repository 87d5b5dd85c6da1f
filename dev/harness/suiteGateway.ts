import { afterAll, beforeEach } from 'vitest';
import { createHttpSmsGateway } from '../../server/adapters/httpSmsGateway';
import { sendQueuedSms } from '../../server/common/notifications/sendQueuedSms';
import type { Dependencies } from '../../server/config/dependencies';
import { startLoopbackGateway } from './loopbackGateway';

/**
 * Starts a loopback gateway for the calling Vitest file, and empties the outbox before each test.
 * The returned function sends the outbox and resolves with each number and text that arrived.
 */
export async function startSuiteGateway(server: Dependencies): Promise<() => Promise<string[][]>> {
  const gateway = await startLoopbackGateway();
  const smsGateway = createHttpSmsGateway({
    urlTemplate: String(gateway.settings.SMS_GATEWAY_URL),
    encodings: { gsm: '0', unicode: '2' },
  });
  beforeEach(async () => {
    await server.database.deleteFrom('smsMessages').execute();
  });
  afterAll(() => gateway.stopGateway());
  return async function deliverOutbox() {
    await sendQueuedSms({ ...server, smsGateway });
    return gateway.acceptedRequests.splice(0).map(({ query }) => [...query.values()]);
  };
}
