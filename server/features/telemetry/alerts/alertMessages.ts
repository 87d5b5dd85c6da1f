import { FLEET_TIME_ZONE, HOUR_MS, toTimestamp } from '../../../../contracts/calendar';
import type { AlertKind } from '../../../../contracts/enums';
import { SMS_PRIORITIES, type NewSms } from '../../../common/notifications/smsOutbox';
import type { RaisedAlert } from './repository';

interface AlertSmsRule {
  templateName: NewSms['templateName'];
  /** Names the kind in the office's count message. */
  topic: string;
  /** Measured from `raisedAt`. */
  lifetimeMs: number;
}

const SMS_RULES: Record<AlertKind, AlertSmsRule> = {
  heat_critical: { templateName: 'heatCritical', topic: 'Battery very hot', lifetimeMs: HOUR_MS },
  heat_spike: { templateName: 'heatSpike', topic: 'Battery heating up fast', lifetimeMs: HOUR_MS },
};

const MAX_SMS_REGISTRATION_LENGTH = 12;
const TIME_FORMAT = new Intl.DateTimeFormat('en-GB', {
  timeZone: FLEET_TIME_ZONE,
  timeStyle: 'short',
});

/** Returns the messages of `alert`: one for its driver, and one for each of `officePhones`. */
export function buildAlertMessages(alert: RaisedAlert, officePhones: string[]): NewSms[] {
  const { templateName, topic, lifetimeMs } = SMS_RULES[alert.kind];
  const raisedAtMs = Date.parse(alert.raisedAt);
  const content = {
    templateName,
    templateValues: {
      registrationNo: alert.registrationNo.slice(-MAX_SMS_REGISTRATION_LENGTH),
      time: TIME_FORMAT.format(raisedAtMs),
      ...(alert.tempC !== null && { tempC: String(Math.floor(alert.tempC)) }),
    },
    sourceId: alert.id,
    expiresAt: toTimestamp(raisedAtMs + lifetimeMs),
  };
  const messages = officePhones.map((phone): NewSms => ({
    ...content,
    phone,
    topic,
    priority: SMS_PRIORITIES.officeAlert,
  }));
  if (alert.driverId)
    messages.push({ ...content, userId: alert.driverId, priority: SMS_PRIORITIES.driverSafety });
  return messages;
}
