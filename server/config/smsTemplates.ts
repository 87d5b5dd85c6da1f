import Type, { type Static } from 'typebox';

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
