import Type, { type Static } from 'typebox';
import { SMS_TEMPLATE_NAMES } from '../notificationKinds';
import { Nullable, StringEnum, Timestamp } from './common';

/** In descending order of severity. */
export const SYSTEM_PROBLEMS = [
  'jobs_stalled',
  'gateway_failing',
  'sms_delayed',
  'storage_unavailable',
  'reports_stopped',
  'storage_low',
  'sign_up_quota_exhausted',
  'templates_missing',
  'jobs_failing',
] as const;
export type SystemProblem = (typeof SYSTEM_PROBLEMS)[number];

export const SystemStatus = Type.Object({
  problems: Type.Array(StringEnum(SYSTEM_PROBLEMS), { description: 'Most severe first' }),
  lastGatewaySuccessAt: Nullable(Timestamp),
  lastGatewayFailureAt: Nullable(Timestamp),
  oldestUnsentSmsAt: Nullable(Timestamp),
  missingTemplateNames: Type.Array(StringEnum(SMS_TEMPLATE_NAMES)),
  droppedSmsCount: Type.Integer({
    description: 'Messages of the last 24 hours that had no registered template',
  }),
  lastReportAt: Nullable(Timestamp),
  jobDelaySeconds: Nullable(
    Type.Integer({ description: 'Wait of the oldest due job; null when no job is scheduled' }),
  ),
  failedJobCount: Type.Integer({
    description: 'Jobs that exhausted their retries in the last 24 hours',
  }),
  freeStorageBytes: Nullable(
    Type.Number({ description: 'Null when the file directory is inaccessible' }),
  ),
  signUpQuota: Type.Object({ usedCount: Type.Integer(), limit: Type.Integer() }),
});
export type SystemStatus = Static<typeof SystemStatus>;
