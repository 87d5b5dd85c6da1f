/**
 * Aborts connections that stay open but deliver nothing, as after a failover. A query timeout cannot
 * tell them from a long statement, so a heartbeat on its own connection asks what each backend does.
 * Timeouts count timer ticks, so a blocked event loop does not count as silence.
 */
import pg from 'pg';
import type { Logger } from 'pino';
import { SECOND_MS } from '../../contracts/calendar';
import type { Database } from './database';
import { MonitoredClient } from './monitoredClient';
import type { BackendActivity } from './sessionRegistry';

const REPLY_TIMEOUT_TICKS = 5;
/** Connections fail together, so a reply timeout also aborts those that were inactive for this long. */
const INACTIVITY_TIMEOUT_TICKS = 3;
/** Extends the reply timeout of a large statement, which may still be in transit. */
const MIN_SENT_BYTES_PER_TICK = 100_000;
const LOST_PROCESS_TIMEOUT_TICKS = 15;

interface TrafficSample {
  bytesRead: number;
  bytesWritten: number;
  inactiveTicks: number;
  /** Ticks left until the reply timeout. */
  remainingTicks: number;
}

function sampleTraffic(
  { socket: { bytesRead, bytesWritten }, isAwaitingReply }: MonitoredClient,
  previous: TrafficSample | undefined,
  backend: BackendActivity | undefined,
): TrafficSample {
  const isActive =
    bytesRead !== previous?.bytesRead ||
    bytesWritten !== previous.bytesWritten ||
    (isAwaitingReply ? backend?.isExecuting : backend?.isInTransaction);
  const transitTicks = (bytesWritten - (previous?.bytesWritten ?? 0)) / MIN_SENT_BYTES_PER_TICK;
  return {
    bytesRead,
    bytesWritten,
    inactiveTicks: isActive ? 0 : previous.inactiveTicks + 1,
    remainingTicks: isActive
      ? REPLY_TIMEOUT_TICKS + Math.floor(transitTicks)
      : previous.remainingTicks - Number(isAwaitingReply),
  };
}

/** Monitors the connections of `database`. Call the returned function after `database.destroy()`. */
export function startConnectionMonitor(
  { pool, sessions }: Database,
  logger: Logger,
  tickIntervalMs = SECOND_MS,
): () => void {
  const samples = new WeakMap<MonitoredClient, TrafficSample>();
  let monitorClient: MonitoredClient | undefined;
  let isHeartbeatPending = false;
  /** The result of the heartbeat that finished since the previous tick, if any. */
  let backends: BackendActivity[] = [];

  async function connectMonitor(): Promise<MonitoredClient> {
    const client = new MonitoredClient(pool.options);
    monitorClient = client;
    // The next heartbeat fails on this client, and logs that.
    client.on('error', () => {});
    await client.connect();
    await sessions.initializeSession(client, 'monitor');
    return client;
  }

  async function sendHeartbeat(): Promise<void> {
    const client = monitorClient ?? (await connectMonitor());
    backends = await sessions.listBackendActivity(client);
    await sessions.terminateOrphanedBackends(client);
    await sessions.terminateLostProcessBackends(
      client,
      LOST_PROCESS_TIMEOUT_TICKS * tickIntervalMs,
    );
  }

  function handleHeartbeatFailure(error: unknown): void {
    if (!pool.ending) logger.warn({ err: error }, 'database heartbeat failed');
    monitorClient?.socket.destroy();
    monitorClient = undefined;
    // A server that refuses the monitor, as at `max_connections`, may still be running our statements.
    if (error instanceof pg.DatabaseError)
      backends = [...sessions.clients.keys()].map((name) => ({
        name,
        isExecuting: true,
        isInTransaction: true,
      }));
  }

  function abortSilentSessions(): void {
    const inactiveNames: string[] = [];
    let hasReplyTimeout = false;
    for (const [name, client] of sessions.clients) {
      const backend = backends.find((candidate) => candidate.name === name);
      const sample = sampleTraffic(client, samples.get(client), backend);
      samples.set(client, sample);
      if (sample.inactiveTicks >= INACTIVITY_TIMEOUT_TICKS) inactiveNames.push(name);
      if (sample.remainingTicks <= 0) hasReplyTimeout = true;
    }
    backends = [];
    if (hasReplyTimeout) for (const name of inactiveNames) sessions.abortSession(name);
  }

  function runTick(): void {
    abortSilentSessions();
    if (isHeartbeatPending) return;
    isHeartbeatPending = true;
    sendHeartbeat()
      .finally(() => (isHeartbeatPending = false))
      .catch(handleHeartbeatFailure);
  }

  runTick();
  const timer = setInterval(runTick, tickIntervalMs);
  return () => {
    clearInterval(timer);
    // A silent peer never confirms a close, and its socket would keep the process running.
    for (const client of [monitorClient, ...sessions.clients.values()]) client?.socket.destroy();
  };
}
