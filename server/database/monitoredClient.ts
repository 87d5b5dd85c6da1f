import type { Socket } from 'node:net';
import type pg from 'pg';
import { PreparingClient } from './preparedStatements';

/** Exposes what the connection monitor samples, at the cost of two assignments per query. */
export class MonitoredClient extends PreparingClient {
  isAwaitingReply = false;

  constructor(config?: pg.ClientConfig) {
    super(config);
    this.on('drain', () => (this.isAwaitingReply = false));
  }

  get socket(): Socket {
    return this.connection.stream as Socket;
  }

  override query(statement: unknown, ...rest: unknown[]): never {
    this.isAwaitingReply = true;
    return super.query(statement, ...rest);
  }
}
