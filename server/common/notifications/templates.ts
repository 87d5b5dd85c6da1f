import type { DocumentType, Language } from '../../../contracts/enums';
import type { SmsTemplateName } from '../../../contracts/notificationKinds';
import type { SmsMessage } from '../../adapters/smsGateway';
import { findConfiguredTemplate, type SmsTemplateConfig } from '../../config/smsTemplates';
import { DEFAULT_TEXTS, DOCUMENT_NAMES } from './defaultTexts';

function translateValue(key: string, value: string, language: Language): string {
  return key === 'docType' ? DOCUMENT_NAMES[value as DocumentType][language] : value;
}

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
    (placeholder, key: string) =>
      Object.hasOwn(values, key) ? translateValue(key, String(values[key]), language) : placeholder,
  );
  return { phone, text, code: values.code, templateId: template?.templateId };
}
