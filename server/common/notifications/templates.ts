import type { Language } from '../../../contracts/enums';
import type { SmsMessage } from '../../adapters/smsGateway';
import type { SmsTemplateName, SmsTemplates } from '../../config/smsTemplates';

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
