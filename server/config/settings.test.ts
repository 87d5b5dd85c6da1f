import { tmpdir } from 'node:os';
import { expect, it } from 'vitest';
import { readSettings } from './settings';

const VALID_ENVIRONMENT = {
  DATABASE_URL: 'postgresql://localhost/fleet',
  FILES_DIRECTORY: tmpdir(),
  SECRET_KEY: 'ab'.repeat(32),
  TRUSTED_PROXIES: '127.0.0.1, ::1',
  SMS_GATEWAY_URL: 'http://127.0.0.1:13013/send?text={text}',
};

it('applies defaults to a minimal environment', () => {
  expect(
    readSettings({ ...VALID_ENVIRONMENT, PORT: '', OFFICE_PHONE: '011-2345 6789' }),
  ).toMatchObject({
    address: { host: '127.0.0.1', port: 3000 },
    config: { trustedProxies: ['127.0.0.1', '::1'], fleet: { officePhone: '01123456789' } },
  });
});

it('lists every missing setting at once', () => {
  expect(() => readSettings({})).toThrow(
    /DATABASE_URL.*SECRET_KEY.*FILES_DIRECTORY.*SMS_GATEWAY_URL.*TRUSTED_PROXIES/s,
  );
});

it.each([
  ['SECRET_KEY', 'short'],
  ['PORT', '70000'],
  ['SMS_GATEWAY_URL', 'http://sms.example/send'],
  ['SMS_GATEWAY_HEADERS', '{broken'],
  ['SMS_GATEWAY_SUCCESS_PATTERN', '('],
  ['TRUSTED_PROXIES', 'everyone'],
  ['TLS_CERT_FILE', 'absent.pem'],
  ['TRACKER_FIELD_MAP_FILE', 'package.json'],
  ['ALERT_PHONE', '123'],
])('names %s when it is %j', (name, value) => {
  expect(() => readSettings({ ...VALID_ENVIRONMENT, [name]: value })).toThrow(`${name} is invalid`);
});
