import type { Socket } from 'node:net';
import type { FastifyReply } from 'fastify';
import { SECOND_MS } from '../../contracts/calendar';
import { AppError } from '../utils/errors';

/** 4 kbit/s, under half the rate of one GPRS timeslot. */
const MIN_BYTES_PER_SECOND = 500;
/** How far a transfer may fall behind `MIN_BYTES_PER_SECOND`. */
const MAX_LAG_SECONDS = 60;
const CHECK_INTERVAL_SECONDS = 5;
export const START_DELAY_MS = 100;

function computeLagSeconds(transferredBytes: number): number {
  return CHECK_INTERVAL_SECONDS - transferredBytes / MIN_BYTES_PER_SECOND;
}

/** The body of a refused request can outlast its response. */
function isFinished(socket: Socket, { request, raw }: FastifyReply): boolean {
  return socket.destroyed || (request.raw.complete && raw.writableFinished);
}

/**
 * Closes the connection when the client sends the body or reads the response below the minimum
 * rate, or when its session ends meanwhile. Time spent waiting for the server does not count.
 */
function monitorTransfer(socket: Socket, reply: FastifyReply): void {
  const { request } = reply;
  let { bytesRead, bytesWritten } = socket;
  let receiveLagSeconds = 0;
  let sendLagSeconds = 0;

  function abortTransfer(reason: 'too_slow' | 'session_ended'): void {
    request.log.info(
      { reason, route: request.routeOptions.url, userId: request.actor?.id },
      'transfer aborted',
    );
    socket.destroy();
  }

  function checkProgress(): void {
    if (isFinished(socket, reply)) return clearInterval(timer);
    const isReceiving = !request.raw.complete && request.raw.readableLength === 0;
    const isSending = socket.writableLength > 0;
    // A burst earns a sender no credit. A reader keeps it, since socket buffers hide its progress.
    if (isReceiving)
      receiveLagSeconds = Math.max(
        0,
        receiveLagSeconds + computeLagSeconds(socket.bytesRead - bytesRead),
      );
    bytesRead = socket.bytesRead;
    if (isSending) {
      sendLagSeconds += computeLagSeconds(socket.bytesWritten - bytesWritten);
      bytesWritten = socket.bytesWritten;
    }

    if (Math.max(receiveLagSeconds, sendLagSeconds) > MAX_LAG_SECONDS) abortTransfer('too_slow');
    else if (request.actor && (isReceiving || isSending))
      request.server.requireActor(request).catch((error: unknown) => {
        // After any other failure, such as a database outage, the next check decides.
        if (error instanceof AppError && error.code === 'UNAUTHENTICATED')
          abortTransfer('session_ended');
      });
  }

  const timer = setInterval(checkProgress, CHECK_INTERVAL_SECONDS * SECOND_MS).unref();
  reply.raw.on('close', () => {
    if (isFinished(socket, reply)) clearInterval(timer);
  });
}

/** Returns a function that registers a request. Most end within `START_DELAY_MS`, and get no timer. */
export function createTransferMonitor(): (reply: FastifyReply) => void {
  const newestReplies = new Map<Socket, FastifyReply>();

  function startMonitors(): void {
    for (const [socket, reply] of newestReplies)
      if (!isFinished(socket, reply)) monitorTransfer(socket, reply);
    newestReplies.clear();
  }

  return (reply) => {
    if (newestReplies.size === 0) setTimeout(startMonitors, START_DELAY_MS).unref();
    newestReplies.set(reply.request.raw.socket, reply);
  };
}
