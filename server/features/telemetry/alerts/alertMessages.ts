import { DAY_MS, FLEET_TIME_ZONE, HOUR_MS, toTimestamp } from '../../../../contracts/calendar';
import type { HelpReason } from '../../../../contracts/enums';
import { isEmergency } from '../../../../contracts/helpRules';
import { SMS_PRIORITIES, type NewSms } from '../../../common/notifications/smsOutbox';
import type { SavedHelpRequest } from './helpRepository';
import type { RaisedAlert, VehicleAlertKind } from './repository';

interface AlertSmsRule {
  templateName: NewSms['templateName'];
  /** Names the kind in the office's count message. */
  topic: string;
  /** Measured from `raisedAt`. */
  lifetimeMs: number;
}

const SMS_RULES: Record<VehicleAlertKind, AlertSmsRule> = {
  heat_critical: { templateName: 'heatCritical', topic: 'Battery very hot', lifetimeMs: HOUR_MS },
  heat_spike: { templateName: 'heatSpike', topic: 'Battery heating up fast', lifetimeMs: HOUR_MS },
};

/** The office's messages are in English. */
const HELP_REASON_TEXTS: Record<HelpReason, string> = {
  breakdown: 'breakdown',
  battery_empty: 'battery empty',
  accident: 'accident',
  theft: 'theft',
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

/** An emergency has a `topic` of its own, so it is never merged into a count, and it outlasts a gateway outage. */
export function buildHelpMessages(request: SavedHelpRequest, officePhones: string[]): NewSms[] {
  const requestedAtMs = Date.parse(request.lastRequestedAt);
  const { lifetimeMs, ...delivery } = isEmergency(request.reason)
    ? {
        topic: `${request.id} ${request.lastRequestedAt}`,
        priority: SMS_PRIORITIES.driverSafety,
        lifetimeMs: DAY_MS,
      }
    : { topic: 'Help requests', priority: SMS_PRIORITIES.officeAlert, lifetimeMs: HOUR_MS };
  return officePhones.map((phone) => ({
    ...delivery,
    phone,
    templateName: 'helpRequest',
    templateValues: {
      registrationNo: request.registrationNo?.slice(-MAX_SMS_REGISTRATION_LENGTH) ?? 'No vehicle',
      reason: HELP_REASON_TEXTS[request.reason],
      phone: request.driverPhone,
      time: TIME_FORMAT.format(requestedAtMs),
    },
    sourceId: request.id,
    expiresAt: toTimestamp(requestedAtMs + lifetimeMs),
  }));
}
