import Type, { type Static } from 'typebox';
import type { Language } from '../../../contracts/enums';
import type { SmsMessage } from '../../dependencies';

const STRICT = { additionalProperties: false };
const Template = Type.Object(
  { text: Type.String({ minLength: 1 }), templateId: Type.Optional(Type.String()) },
  STRICT,
);
const Translations = Type.Optional(
  Type.Object({ en: Type.Optional(Template), hi: Type.Optional(Template) }, STRICT),
);

/** The content of `SMS_TEMPLATES_FILE`. Each entry replaces one default text. */
export const SmsTemplates = Type.Object(
  { signInCode: Translations, heatCritical: Translations, heatSpike: Translations },
  STRICT,
);
export type SmsTemplates = Static<typeof SmsTemplates>;
export type SmsTemplateName = keyof SmsTemplates;

/** Each Hindi text fits one segment of 70 UTF-16 code units with a 12-character `registrationNo`. */
const DEFAULT_TEXTS: Record<SmsTemplateName, Record<Language, string>> = {
  signInCode: {
    en: '{code} is your Tipahiya OTP. It is valid for 10 minutes. Do not share it with anyone.',
    hi: '{code} आपका तिपहिया OTP है। इसे किसी को न बताएँ।',
  },
  heatCritical: {
    en: '{registrationNo}: Battery very hot ({tempC} C). Stop, unplug the charger and move away.',
    hi: '{registrationNo} बैटरी बहुत गर्म है। गाड़ी रोकें, चार्जर हटाएँ, दूर जाएँ।',
  },
  heatSpike: {
    en: '{registrationNo}: Battery heating up fast ({tempC} C). Stop and unplug the charger.',
    hi: '{registrationNo} बैटरी तेज़ी से गर्म हो रही है। गाड़ी रोकें, चार्जर हटाएँ।',
  },
};

export function renderSmsMessage(
  templates: SmsTemplates,
  name: SmsTemplateName,
  { phone, language }: { phone: string; language: Language },
  values: Record<string, string>,
): SmsMessage {
  const template = templates[name]?.[language];
  const text = (template?.text ?? DEFAULT_TEXTS[name][language]).replace(
    /\{(code|registrationNo|tempC)\}/g,
    (placeholder, key: string) => values[key] ?? placeholder,
  );
  return { phone, text, code: values.code, templateId: template?.templateId };
}
