import { afterAll, beforeEach, expect, it } from 'vitest';
import { startLoopbackGateway } from '../../dev/harness/loopbackGateway';
import { createHttpSmsGateway } from './httpSmsGateway';

const gateway = await startLoopbackGateway();
afterAll(() => gateway.stopGateway());
beforeEach(() => {
  gateway.mode = 'accept';
});

const message = {
  phone: '9000000001',
  text: 'कोड "1" & {phone} $&',
  code: '042917',
  templateId: '77',
};

async function sendMessage(options, text = message.text) {
  await createHttpSmsGateway({
    urlTemplate: gateway.url,
    encodings: { gsm: '0', unicode: '2' },
    ...options,
  }).sendMessage({ ...message, text });
  return gateway.acceptedRequests.at(-1);
}

it('substitutes URL placeholders in one pass and moves credentials to a Basic header', async () => {
  const urlTemplate = `${gateway.url.replace('//', '//user:p%40ss@')}/?to={phoneE164}&text={text}&coding={encoding}&id={templateId}&hex={textHex}`;
  const { method, query, headers } = await sendMessage({ urlTemplate });
  expect([method, headers.authorization]).toEqual(['GET', `Basic ${btoa('user:p@ss')}`]);
  expect(Object.fromEntries(query)).toEqual({
    to: '+919000000001',
    text: message.text,
    coding: '2',
    id: '77',
    hex: expect.stringMatching(/^0915094b0921/),
  });
  expect((await sendMessage({ urlTemplate }, 'Plain text 1')).query.get('coding')).toBe('0');
});

it('escapes a JSON body and a form body', async () => {
  const jsonRequest = await sendMessage({
    bodyTemplate: '{"textMessage":{"text":"{text}"},"otp":"{code}"}',
  });
  expect(JSON.parse(jsonRequest.body)).toEqual({
    textMessage: { text: message.text },
    otp: '042917',
  });
  const formRequest = await sendMessage({
    bodyTemplate: 'msg={text}',
    headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
  });
  expect([formRequest.method, new URLSearchParams(formRequest.body).get('msg')]).toEqual([
    'POST',
    message.text,
  ]);
});

it.each([
  ['reject', 'refused', /SUCCESS_PATTERN/, undefined],
  ['throttle', 'throttled', /429/, undefined],
  ['hang', 'unconfirmed', /timeout/, 100],
  ['disconnect', 'unconfirmed', /connection failed/, undefined],
])('reports gateway mode %s as %s', async (mode, failure, expectedMessage, timeoutMs) => {
  gateway.mode = mode;
  await expect(sendMessage({ successPattern: /^accepted/, timeoutMs })).rejects.toMatchObject({
    failure,
    message: expect.stringMatching(expectedMessage),
  });
});

it('reports a closed port as refused', async () => {
  const stoppedGateway = await startLoopbackGateway();
  stoppedGateway.stopGateway();
  await expect(sendMessage({ urlTemplate: stoppedGateway.url })).rejects.toMatchObject({
    failure: 'refused',
  });
});

it('refuses an unknown placeholder', async () => {
  await expect(sendMessage({ bodyTemplate: '{"to":"{mobile}"}' })).rejects.toThrow('has {mobile}');
});
