import { SmsGatewayError, type SmsGateway, type SmsMessage } from '../server/adapters/smsGateway';

const MAX_MESSAGES = 1000;

/** An SMS gateway that keeps its messages in memory. */
export class SmsInbox implements SmsGateway {
  readonly messages: SmsMessage[] = [];
  isFailing = false;
  /** Delivers each message, then fails as a timeout does. */
  isTimingOut = false;

  constructor(private readonly onMessage?: (message: SmsMessage) => void) {}

  async sendMessage(message: SmsMessage): Promise<void> {
    if (this.isFailing) throw new SmsGatewayError('refused', 'SmsInbox.isFailing is set');
    if (this.messages.push(message) > MAX_MESSAGES) this.messages.shift();
    this.onMessage?.(message);
    if (this.isTimingOut) throw new SmsGatewayError('unconfirmed', 'SmsInbox.isTimingOut is set');
  }

  getMessages(phone: string): SmsMessage[] {
    return this.messages.filter((message) => message.phone === phone);
  }

  getLastCode(phone: string): string | undefined {
    return this.getMessages(phone).findLast((message) => message.code)?.code;
  }
}
