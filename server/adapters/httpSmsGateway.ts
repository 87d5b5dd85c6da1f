import {
  SMS_GATEWAY_TIMEOUT_MS,
  SmsGatewayError,
  type SmsFailure,
  type SmsGateway,
  type SmsMessage,
} from './smsGateway';

export interface HttpSmsGatewayOptions {
  urlTemplate: string;
  bodyTemplate?: string;
  headers?: Record<string, string>;
  successPattern?: RegExp;
  encodings: { gsm: string; unicode: string };
  timeoutMs?: number;
}

const PLACEHOLDER = /\{(\w+)\}/g;
/** The ASCII characters of the basic GSM 03.38 alphabet. */
const GSM_TEXT = /^[\n\r -Z_a-z]*$/;
/** A 504 is the timeout of a proxy in front of the gateway. */
const FAILURES_BY_STATUS: Record<number, SmsFailure> = { 429: 'throttled', 504: 'unconfirmed' };
/** The connection broke after the request was written. */
const LOST_RESPONSE_CODES = ['ECONNRESET', 'UND_ERR_SOCKET'];

function getPlaceholderValues(
  message: SmsMessage,
  { encodings }: HttpSmsGatewayOptions,
): Map<string, string> {
  return new Map([
    ['phone', message.phone],
    ['phoneE164', `+91${message.phone}`],
    ['text', message.text],
    ['textHex', Buffer.from(message.text, 'utf16le').swap16().toString('hex')],
    ['code', message.code ?? ''],
    ['encoding', GSM_TEXT.test(message.text) ? encodings.gsm : encodings.unicode],
    ['templateId', message.templateId ?? ''],
  ]);
}

function escapeJson(value: string): string {
  return JSON.stringify(value).slice(1, -1);
}

function buildRequest(message: SmsMessage, options: HttpSmsGatewayOptions): Request {
  const values = getPlaceholderValues(message, options);
  const renderTemplate = (template: string, escapeValue: (value: string) => string): string =>
    template.replace(PLACEHOLDER, (_placeholder, name: string) =>
      escapeValue(values.get(name) ?? ''),
    );

  const url = new URL(renderTemplate(options.urlTemplate, encodeURIComponent));
  const headers = new Headers(options.headers);
  if (url.username) {
    const credentials = decodeURIComponent(`${url.username}:${url.password}`);
    headers.set('authorization', `Basic ${Buffer.from(credentials).toString('base64')}`);
    url.username = '';
    url.password = '';
  }
  if (options.bodyTemplate === undefined) return new Request(url, { headers });

  const contentType = headers.get('content-type') ?? 'application/json';
  headers.set('content-type', contentType);
  const body = renderTemplate(
    options.bodyTemplate,
    /urlencoded/i.test(contentType) ? encodeURIComponent : escapeJson,
  );
  return new Request(url, { method: 'POST', headers, body });
}

async function fetchResponse(
  request: Request,
  timeoutMs: number,
): Promise<{ response: Response; body: string }> {
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    const response = await fetch(request, { redirect: 'manual', signal });
    return { response, body: await response.text() };
  } catch (error) {
    if (signal.aborted)
      throw new SmsGatewayError('unconfirmed', `SMS gateway timeout after ${timeoutMs} ms`);
    const code = ((error as Error).cause as NodeJS.ErrnoException | undefined)?.code ?? '';
    const failure = LOST_RESPONSE_CODES.includes(code) ? 'unconfirmed' : 'refused';
    throw new SmsGatewayError(failure, 'SMS gateway connection failed', { cause: error });
  }
}

/** Errors omit the request and the response body: both can hold the code and the phone number. */
export function createHttpSmsGateway(options: HttpSmsGatewayOptions): SmsGateway {
  const { successPattern, timeoutMs = SMS_GATEWAY_TIMEOUT_MS } = options;
  const knownValues = getPlaceholderValues({ phone: '', text: '' }, options);
  for (const [placeholder, name = ''] of `${options.urlTemplate} ${options.bodyTemplate}`.matchAll(
    PLACEHOLDER,
  )) {
    if (!knownValues.has(name))
      throw new Error(
        `SMS_GATEWAY_URL or SMS_GATEWAY_BODY has ${placeholder}; expected one of: ${[...knownValues.keys()].join(', ')}`,
      );
  }
  return {
    async sendMessage(message) {
      const { response, body } = await fetchResponse(buildRequest(message, options), timeoutMs);
      if (!response.ok) {
        throw new SmsGatewayError(
          FAILURES_BY_STATUS[response.status] ?? 'refused',
          `SMS gateway answered with status ${response.status}`,
        );
      }
      if (successPattern && !successPattern.test(body)) {
        throw new SmsGatewayError(
          'refused',
          'SMS gateway response does not match SMS_GATEWAY_SUCCESS_PATTERN',
        );
      }
    },
  };
}
