import { once } from 'node:events';
import {
  createServer,
  type IncomingHttpHeaders,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

export interface LoopbackGateway {
  url: string;
  /** Settings that point a production server at this gateway. */
  settings: Record<string, string>;
  /** `reject` answers 200 with an error text; `throttle` answers 429; `hang` and `disconnect` never answer. */
  mode: 'accept' | 'reject' | 'throttle' | 'hang' | 'disconnect';
  /** Requests are served one at a time and take this long each, also after their client has left. */
  serviceTimeMs: number;
  /** The most requests that were waiting or in service at once. */
  maxQueueLength: number;
  acceptedRequests: {
    method?: string;
    query: URLSearchParams;
    headers: IncomingHttpHeaders;
    body: string;
    acceptedAtMs: number;
  }[];
  getTexts(phone: string): string[];
  stopGateway(): void;
}

/** An HTTP SMS gateway on loopback that records what it accepts. */
export async function startLoopbackGateway(): Promise<LoopbackGateway> {
  let queueTail = Promise.resolve();
  let queueLength = 0;
  async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const body = await text(request);
    if (gateway.mode === 'hang') return;
    if (gateway.mode === 'disconnect') return void response.destroy();
    if (gateway.mode === 'throttle') return void response.writeHead(429).end();
    gateway.maxQueueLength = Math.max(gateway.maxQueueLength, ++queueLength);
    queueTail = queueTail.then(() => sleep(gateway.serviceTimeMs));
    await queueTail;
    queueLength -= 1;
    if (gateway.mode === 'accept') {
      gateway.acceptedRequests.push({
        method: request.method,
        query: new URL(request.url ?? '', url).searchParams,
        headers: request.headers,
        body,
        acceptedAtMs: Date.now(),
      });
    }
    response.end(gateway.mode === 'accept' ? 'accepted' : 'error: no credit');
  }
  const server = createServer((request, response) => {
    handleRequest(request, response).catch(() => response.destroy());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const gateway: LoopbackGateway = {
    url,
    settings: {
      SMS_GATEWAY_URL: `${url}/send?to={phone}&text={text}`,
      SMS_GATEWAY_SUCCESS_PATTERN: '^accepted',
    },
    mode: 'accept',
    serviceTimeMs: 0,
    maxQueueLength: 0,
    acceptedRequests: [],
    getTexts: (phone) =>
      gateway.acceptedRequests
        .filter(({ query }) => query.get('to') === phone)
        .map(({ query }) => query.get('text') ?? ''),
    stopGateway: () => server.close().closeAllConnections(),
  };
  return gateway;
}
