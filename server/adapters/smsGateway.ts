export interface SmsMessage {
  /** 10 digits. */
  phone: string;
  text: string;
  code?: string;
  templateId?: string;
}

export interface SmsGateway {
  /** Resolves once the gateway has accepted `message`. */
  sendMessage(message: SmsMessage): Promise<void>;
}
