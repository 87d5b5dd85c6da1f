export const SMS_GATEWAY_TIMEOUT_MS = 10_000;

export interface SmsMessage {
  /** 10 digits. */
  phone: string;
  text: string;
  code?: string;
  templateId?: string;
}

/** `refused` and `throttled` messages were not sent; an `unconfirmed` one may have been. */
export type SmsFailure = 'refused' | 'throttled' | 'unconfirmed';

export class SmsGatewayError extends Error {
  constructor(
    readonly failure: SmsFailure,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export function getSmsFailure(error: unknown): SmsFailure {
  return error instanceof SmsGatewayError ? error.failure : 'refused';
}

export interface SmsGateway {
  /** Resolves once the gateway has accepted `message`, or rejects with an `SmsGatewayError`. */
  sendMessage(message: SmsMessage): Promise<void>;
}
