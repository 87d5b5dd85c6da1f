import type { Logger } from 'pino';
import type { FleetConfig } from '../contracts/schemas/office';
import type { Database } from './database/database';
import type { FieldMap } from './features/ingestion/fieldMap';
import type { SmsTemplates } from './features/sms/templates';

export interface SmsMessage {
  /** 10 digits. */
  phone: string;
  text: string;
  code?: string;
  templateId?: string;
}

export interface SmsGateway {
  /** Resolves once the gateway has accepted `message`. */
  sendMessage(message: SmsMessage): Promise<void>;
}

export interface FileStore {
  /** Resolves with the new file's key once it is durable. A failed write leaves no file. */
  writeFile(content: AsyncIterable<Buffer>): Promise<string>;
  /** Fails before its last byte when the file was altered. A chunk is valid until the next is read. */
  readFile(fileKey: string): AsyncIterable<Buffer>;
  deleteFile(fileKey: string): Promise<void>;
  /** Yields batches of the keys of files, complete or partial, last written before `cutoffMs`. */
  listFileKeys(cutoffMs: number): AsyncIterable<string[]>;
}

export interface Clock {
  now(): number;
}

export interface ServerConfig {
  secretKey: Buffer;
  fleet: FleetConfig;
  smsTemplates: SmsTemplates;
  smsLimits: { perAddressPerHour: number; newNumbersPerDay: number };
  fieldMap: FieldMap;
  alertPhone?: string;
  metricsToken?: string;
  tls?: { cert: Buffer; key: Buffer };
  trustedProxies?: string[];
  /** The exported browser app, served at `/app`. */
  appDirectory?: string;
}

export interface Dependencies {
  database: Database;
  smsGateway: SmsGateway;
  fileStore: FileStore;
  clock: Clock;
  config: ServerConfig;
  logger: Logger;
}
