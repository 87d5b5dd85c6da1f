import Type, { type Static } from 'typebox';
import { LANGUAGES, type Language } from '../../contracts/enums';
import { SMS_TEMPLATE_NAMES, type SmsTemplateName } from '../../contracts/notificationKinds';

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
  Object.fromEntries(SMS_TEMPLATE_NAMES.map((name) => [name, Translations])) as Record<
    SmsTemplateName,
    typeof Translations
  >,
  STRICT,
);
export type SmsTemplates = Static<typeof SmsTemplates>;

export interface SmsTemplateConfig {
  smsTemplates: SmsTemplates;
  /** The gateway takes `{templateId}`. Operators then silently drop a text that has none. */
  requiresTemplateId: boolean;
}

/** With `requiresTemplateId`, a text without an id gives way to another language's that has one. */
export function findConfiguredTemplate(
  { smsTemplates, requiresTemplateId }: SmsTemplateConfig,
  name: SmsTemplateName,
  language: Language,
): Static<typeof Template> | undefined {
  if (!requiresTemplateId) return smsTemplates[name]?.[language];
  return [language, ...LANGUAGES]
    .map((candidate) => smsTemplates[name]?.[candidate])
    .find((template) => template?.templateId?.trim());
}

export function listSendableTemplateNames(config: SmsTemplateConfig): SmsTemplateName[] {
  return SMS_TEMPLATE_NAMES.filter(
    (name) => !config.requiresTemplateId || findConfiguredTemplate(config, name, 'en'),
  );
}
