/** Each parser throws on invalid text. Messages omit the text, which may be a secret. */
import { accessSync, constants, mkdirSync, readFileSync } from 'node:fs';
import { isIP } from 'node:net';
import path from 'node:path';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import Type, { type Static, type TSchema } from 'typebox';
import Value from 'typebox/value';
import { parsePhone, removeSeparators } from '../../contracts/fields';
import { NOTIFICATION_KINDS, type NotificationKind } from '../../contracts/notificationKinds';
import { SmsTemplates } from './smsTemplates';

function assertSetting(condition: unknown, expectation: string): asserts condition {
  if (!condition) throw new Error(`expected ${expectation}`);
}

export function parseDatabaseUrl(text: string): string {
  assertSetting(/^postgres(ql)?:\/\//.test(text), 'postgresql://user:password@host:5432/database');
  return text;
}

export function parseSecretKey(text: string): Buffer {
  assertSetting(
    /^[0-9a-f]{64}$/i.test(text),
    '64 hex digits, such as the output of: openssl rand -hex 32',
  );
  return Buffer.from(text, 'hex');
}

export function prepareWritableDirectory(text: string): string {
  mkdirSync(text, { recursive: true, mode: 0o700 });
  accessSync(text, constants.W_OK);
  return path.resolve(text);
}

export function parsePort(text: string): number {
  assertSetting(/^\d+$/.test(text) && Number(text) <= 65535, 'a port number from 0 to 65535');
  return Number(text);
}

export function parsePositiveInteger(text: string): number {
  assertSetting(/^[1-9]\d{0,8}$/.test(text), 'a positive integer');
  return Number(text);
}

export function parseAddressList(text: string): string[] {
  const addresses = text.split(',').map((address) => address.trim());
  assertSetting(
    addresses.every((address) => isIP(address.replace(/\/\d{1,3}$/, ''))),
    'IP addresses or CIDR ranges, separated by commas',
  );
  return addresses;
}

export function parseSecureUrl(text: string): string {
  const url = URL.canParse(text) ? new URL(text) : undefined;
  const isLoopback = /^(localhost|127(\.\d+){3}|\[::1\])$/.test(url?.hostname ?? '');
  assertSetting(
    url?.protocol === 'https:' || (url?.protocol === 'http:' && isLoopback),
    'an https:// URL, or http:// on a loopback host',
  );
  return text;
}

export function parseMobileNumbers(text: string): string[] {
  const phones = text
    .split(',')
    .filter((entry) => entry.trim())
    .map((entry) => parsePhone(entry));
  assertSetting(
    phones.length > 0 && phones.every((phone) => phone !== null),
    '10-digit Indian mobile numbers, separated by commas',
  );
  return [...new Set(phones)];
}

export function parseNotificationKinds(text: string): NotificationKind[] {
  if (text.toLowerCase() === 'none') return [];
  const names = new Set(text.toLowerCase().match(/[^\s,]+/g));
  const kinds = NOTIFICATION_KINDS.filter((kind) => names.has(kind));
  assertSetting(
    kinds.length > 0 && kinds.length === names.size,
    `none, or some of these, separated by commas: ${NOTIFICATION_KINDS.join(', ')}`,
  );
  return kinds;
}

/** An office may have a landline or a toll-free number. */
export function parseDialNumber(text: string): string {
  const dialNumber = removeSeparators(text);
  assertSetting(/^\+?\d{6,15}$/.test(dialNumber), 'a telephone number');
  return dialNumber;
}

export function parseEncodings(text: string): { gsm: string; unicode: string } {
  const [gsm, unicode, ...rest] = text.split(',').map((value) => value.trim());
  assertSetting(
    gsm && unicode && rest.length === 0,
    'two values separated by a comma, such as 0,2',
  );
  return { gsm, unicode };
}

function parseJson<Schema extends TSchema>(schema: Schema, text: string): Static<Schema> {
  let value: unknown;
  try {
    value = JSON.parse(text);
  } catch {
    throw new Error('expected valid JSON');
  }
  const [error] = Value.Errors(schema, value);
  if (error) throw new Error(`${error.instancePath || 'the JSON value'} ${error.message}`);
  return value as Static<Schema>;
}

export function parseHeaders(text: string): Record<string, string> {
  return parseJson(Type.Record(Type.String(), Type.String({ pattern: '^[ -~]*$' })), text);
}

export function readJsonFile<Schema extends TSchema>(
  schema: Schema,
  filePath: string,
): Static<Schema> {
  return parseJson(schema, legacyHookDecode(readFileSync(filePath)));
}

export function readSmsTemplates(filePath: string): SmsTemplates {
  const templates = readJsonFile(SmsTemplates, filePath);
  assertSetting(
    Object.values(templates.signInCode ?? {}).every(({ text }) => text.includes('{code}')),
    '{code} in each signInCode text',
  );
  return templates;
}
