import { expect, it } from 'vitest';
import { renderSmsMessage } from './templates';

const recipient = { phone: '9000000001', language: 'hi' };

it.each(['signInCode', 'heatCritical', 'heatSpike'])(
  'fits the Hindi %s text into one segment',
  (name) => {
    const { text } = renderSmsMessage({}, name, recipient, {
      code: '042917',
      registrationNo: 'UP14ABC12345',
      tempC: '110',
    });
    expect(text.length).toBeLessThanOrEqual(70);
    expect(text).not.toContain('{');
  },
);

it('uses the configured text and templateId', () => {
  const templates = { signInCode: { hi: { text: 'कोड {code}', templateId: '1107' } } };
  expect(renderSmsMessage(templates, 'signInCode', recipient, { code: '042917' })).toMatchObject({
    text: 'कोड 042917',
    templateId: '1107',
  });
});
