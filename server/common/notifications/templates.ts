import type { Language } from '../../../contracts/enums';
import type { SmsMessage } from '../../adapters/smsGateway';
import {
  findConfiguredTemplate,
  type SmsTemplateConfig,
  type SmsTemplateName,
} from '../../config/smsTemplates';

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
  alertCount: {
    en: '{kind}: {count} more since {time}. Open Tipahiya to see all alerts.',
    hi: '{time} से {count} और अलर्ट आए हैं। तिपहिया ऐप में देखें।',
  },
};

/** Fills the placeholders that `values` names and leaves every other character as configured. */
export function renderSmsMessage(
  config: SmsTemplateConfig,
  name: SmsTemplateName,
  { phone, language }: { phone: string; language: Language },
  values: Record<string, string>,
): SmsMessage {
  const template = findConfiguredTemplate(config, name, language);
  const text = (template?.text ?? DEFAULT_TEXTS[name][language]).replace(
    /\{(\w+)\}/g,
    (placeholder, key: string) => (Object.hasOwn(values, key) ? String(values[key]) : placeholder),
  );
  return { phone, text, code: values.code, templateId: template?.templateId };
}
