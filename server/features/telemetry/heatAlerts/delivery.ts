import { MINUTE_MS, SECOND_MS } from '../../../../contracts/calendar';
import type { Dependencies } from '../../../config/dependencies';
import { renderSmsMessage } from '../../../common/notifications/templates';
import { deleteMessage, leaseDueMessages, postponeMessage, type AlertMessage } from './repository';

const BATCH_SIZE = 10;
/** Longer than the gateway's timeout. */
const LEASE_DURATION_MS = 30 * SECOND_MS;
const MIN_RETRY_DELAY_MS = 5 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 30 * MINUTE_MS;
const MAX_SMS_REGISTRATION_LENGTH = 12;

async function deliverMessage(
  { database, smsGateway, config, clock, logger }: Dependencies,
  message: AlertMessage,
): Promise<void> {
  const isForDriver = message.recipient === 'driver';
  const phone = isForDriver ? message.phone : config.alertPhone;
  const language = (isForDriver && message.language) || 'en';
  const templateName = message.level === 'critical' ? 'heatCritical' : 'heatSpike';
  const values = {
    registrationNo: message.registrationNo.slice(-MAX_SMS_REGISTRATION_LENGTH),
    tempC: String(Math.floor(message.tempC)),
  };
  try {
    if (phone)
      await smsGateway.sendMessage(
        renderSmsMessage(config.smsTemplates, templateName, { phone, language }, values),
      );
  } catch (error) {
    logger.error({ err: error, messageId: message.id }, 'heat alert SMS failed');
    const ageMs = clock.now() - Date.parse(message.raisedAt);
    const retryDelayMs = Math.min(
      Math.max(Math.round(ageMs / 30), MIN_RETRY_DELAY_MS),
      MAX_RETRY_DELAY_MS,
    );
    return postponeMessage(database, message.id, clock.now() + retryDelayMs);
  }
  await deleteMessage(database, message.id);
}

/** Sends every due alert message, at least once. */
export async function sendHeatAlerts(dependencies: Dependencies): Promise<void> {
  const { database, clock } = dependencies;
  const startedAtMs = clock.now();
  let messages: AlertMessage[];
  do {
    messages = await leaseDueMessages(
      database,
      startedAtMs,
      clock.now() + LEASE_DURATION_MS,
      BATCH_SIZE,
    );
    await Promise.all(messages.map((message) => deliverMessage(dependencies, message)));
  } while (messages.length === BATCH_SIZE && clock.now() - startedAtMs < MIN_RETRY_DELAY_MS);
}
