import { MINUTE_MS } from '../../../../contracts/calendar';
import {
  SYSTEM_PROBLEMS,
  type SystemProblem,
  type SystemStatus,
} from '../../../../contracts/schemas/status';
import type { Dependencies } from '../../../config/dependencies';
import { listUsedTemplateNames } from '../../../config/notificationSms';
import { listSendableTemplateNames } from '../../../config/smsTemplates';
import { getNewNumberQuota } from '../../registry/auth/quota';
import { getActivity } from './repository';

const MAX_JOB_DELAY_SECONDS = 120;
const MAX_SMS_DELAY_MS = 5 * MINUTE_MS;
const MAX_REPORT_GAP_MS = 30 * MINUTE_MS;
const MIN_FREE_STORAGE_BYTES = 1e9;

function listProblems(figures: Omit<SystemStatus, 'problems'>, nowMs: number): SystemProblem[] {
  const { jobDelaySeconds, freeStorageBytes, signUpQuota } = figures;
  const isOlderThan = (time: string | null, maxAgeMs: number): boolean =>
    time !== null && nowMs - Date.parse(time) > maxAgeMs;
  const conditions: Record<SystemProblem, boolean> = {
    // A running worker always has its next minute of jobs scheduled.
    jobs_stalled: jobDelaySeconds === null || jobDelaySeconds > MAX_JOB_DELAY_SECONDS,
    gateway_failing: (figures.lastGatewayFailureAt ?? '') > (figures.lastGatewaySuccessAt ?? ''),
    sms_delayed: isOlderThan(figures.oldestUnsentSmsAt, MAX_SMS_DELAY_MS),
    storage_unavailable: freeStorageBytes === null,
    reports_stopped: isOlderThan(figures.lastReportAt, MAX_REPORT_GAP_MS),
    storage_low: freeStorageBytes !== null && freeStorageBytes < MIN_FREE_STORAGE_BYTES,
    sign_up_quota_exhausted: signUpQuota.usedCount >= signUpQuota.limit,
    templates_missing: figures.missingTemplateNames.length > 0,
    jobs_failing: figures.failedJobCount > 0,
  };
  return SYSTEM_PROBLEMS.filter((problem) => conditions[problem]);
}

/** Resolves with null when the file store is inaccessible. */
export function getFreeStorageBytes({ fileStore, logger }: Dependencies): Promise<number | null> {
  return fileStore.getFreeBytes().catch((error: unknown) => {
    logger.error({ err: error }, 'file store is inaccessible');
    return null;
  });
}

export async function getSystemStatus(dependencies: Dependencies): Promise<SystemStatus> {
  const { database, config, clock } = dependencies;
  const nowMs = clock.now();
  const sendableNames = listSendableTemplateNames(config);
  const figures = {
    ...(await getActivity(database, nowMs)),
    signUpQuota: await getNewNumberQuota(database, config, nowMs),
    freeStorageBytes: await getFreeStorageBytes(dependencies),
    missingTemplateNames: listUsedTemplateNames(config, config.fleet.publicUrl).filter(
      (name) => !sendableNames.includes(name),
    ),
  };
  return { ...figures, problems: listProblems(figures, nowMs) };
}
