import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, it } from 'vitest';
import { startSuiteServer } from '../dev/harness/suiteServer';

const { anonymous, staff, createUser, databaseUrl, secretKey, smsGateway } =
  await startSuiteServer();
const createSignInCode = (...words) =>
  promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'server/cli.ts', 'create-sign-in-code', ...words],
    {
      env: { ...process.env, DATABASE_URL: databaseUrl, SECRET_KEY: secretKey.toString('hex') },
    },
  );

it('prints an audited single-use code that also ends a lockout', async () => {
  const { phone } = staff;
  const verifyCode = async (code) => (await anonymous.post('/auth/verify', { phone, code })).body;
  await anonymous.post('/auth/code', { phone });
  const wrongCode = smsGateway.getLastCode(phone) === '000000' ? '000001' : '000000';
  for (let index = 0; index < 5; index += 1) await verifyCode(wrongCode);

  const [code] = /\d{6}/.exec((await createSignInCode('+91', phone)).stdout);
  expect(await verifyCode(code)).toMatchObject({ user: { id: staff.id } });
  expect(await verifyCode(code)).toMatchObject({ code: 'CODE_EXPIRED' });
  expect((await staff.get('/audit-events')).body.items[0]).toMatchObject({
    action: 'sign_in_code_created',
    actorId: null,
    userId: staff.id,
  });
});

it('creates no code for a driver', async () => {
  await expect(createSignInCode((await createUser()).phone)).rejects.toThrow(
    'has no staff account',
  );
});
