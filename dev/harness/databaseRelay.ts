import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import pg from 'pg';
import { getProxiedDatabaseUrl } from '../postgres';

/** A loopback TCP relay to PostgreSQL. A silent connection passes on neither data nor a close. */
export interface DatabaseRelay {
  databaseUrl: string;
  /** While false, new connections are accepted and stay silent. */
  isForwarding: boolean;
  /** Silences the open connections permanently, except for the oldest `keptCount`. */
  silenceConnections(keptCount?: number): void;
  stopRelay(): void;
}

export async function startDatabaseRelay(databaseUrl: string): Promise<DatabaseRelay> {
  const { host, port } = new pg.Client(databaseUrl);
  const upstreamAddress = host.startsWith('/')
    ? { path: `${host}/.s.PGSQL.${port}` }
    : { host, port, noDelay: true };
  const sockets: Socket[] = [];
  const forwardedSockets = new Set<Socket>();

  function trackSocket(socket: Socket): Socket {
    sockets.push(socket);
    // A reset is followed by `close`, which is forwarded.
    return socket.on('error', () => {});
  }

  const server = createServer({ allowHalfOpen: true, noDelay: true }, (downstream) => {
    trackSocket(downstream);
    if (!relay.isForwarding) return;
    const upstream = trackSocket(connect(upstreamAddress));
    function forwardClose(): void {
      if (!forwardedSockets.delete(downstream)) return;
      downstream.end();
      upstream.end();
    }
    function forwardTraffic(source: Socket, destination: Socket): void {
      source.on('data', (data) => forwardedSockets.has(downstream) && destination.write(data));
      source.on('end', forwardClose).on('close', forwardClose);
    }
    forwardedSockets.add(downstream);
    forwardTraffic(downstream, upstream);
    forwardTraffic(upstream, downstream);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const relay: DatabaseRelay = {
    databaseUrl: getProxiedDatabaseUrl(databaseUrl, (server.address() as AddressInfo).port),
    isForwarding: true,
    silenceConnections(keptCount = 0) {
      for (const socket of [...forwardedSockets].slice(keptCount)) forwardedSockets.delete(socket);
    },
    stopRelay() {
      server.close();
      for (const socket of sockets) socket.destroy();
    },
  };
  return relay;
}
