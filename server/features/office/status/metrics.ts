import { setTimeout as sleep } from 'node:timers/promises';
import { Gauge, Registry } from 'prom-client';
import { SECOND_MS } from '../../../../contracts/calendar';
import { SYSTEM_PROBLEMS, type SystemStatus } from '../../../../contracts/schemas/status';
import type { Dependencies } from '../../../config/dependencies';
import { getFreeStorageBytes, getSystemStatus } from './service';

/** Two consecutive timeouts stay below Prometheus's default scrape timeout of 10 s. */
const READ_TIMEOUT_MS = 3 * SECOND_MS;

type Sample = [name: string, help: string, value: number | null];

function toUnixSeconds(time: string | null): number | null {
  return time === null ? null : Date.parse(time) / SECOND_MS;
}

function listStatusSamples(status: SystemStatus): Sample[] {
  return [
    [
      'sms_gateway_last_success_timestamp_seconds',
      'Last message that the gateway accepted',
      toUnixSeconds(status.lastGatewaySuccessAt),
    ],
    [
      'sms_gateway_last_failure_timestamp_seconds',
      'Last gateway call that failed',
      toUnixSeconds(status.lastGatewayFailureAt),
    ],
    [
      'sms_oldest_unsent_timestamp_seconds',
      'Creation of the oldest queued message',
      toUnixSeconds(status.oldestUnsentSmsAt),
    ],
    [
      'sms_missing_templates',
      'Texts without a registered template',
      status.missingTemplateNames.length,
    ],
    [
      'sms_dropped_messages',
      'Messages of the last 24 hours that had no registered template',
      status.droppedSmsCount,
    ],
    [
      'telemetry_last_report_timestamp_seconds',
      'Arrival of the last tracker report',
      toUnixSeconds(status.lastReportAt),
    ],
    ['jobs_delay_seconds', 'Wait of the oldest due job', status.jobDelaySeconds],
    [
      'jobs_failed',
      'Jobs that exhausted their retries in the last 24 hours',
      status.failedJobCount,
    ],
    [
      'sign_up_quota_used',
      'Codes sent to new numbers in the last 24 hours',
      status.signUpQuota.usedCount,
    ],
    ['sign_up_quota_limit', 'SMS_DAILY_LIMIT_NEW_NUMBERS', status.signUpQuota.limit],
  ];
}

/** Builds a registry per scrape, so that a value that cannot be read is absent instead of stale. */
export async function collectStatusMetrics(dependencies: Dependencies): Promise<Registry> {
  const readOrNull = <Value>(read: Promise<Value>): Promise<Value | null> =>
    Promise.race([read, sleep(READ_TIMEOUT_MS, null, { ref: false })]).catch((error: unknown) => {
      dependencies.logger.warn({ err: error }, 'system status is unavailable');
      return null;
    });
  const status = await readOrNull(getSystemStatus(dependencies));
  const freeBytes = status
    ? status.freeStorageBytes
    : await readOrNull(getFreeStorageBytes(dependencies));
  const samples: Sample[] = [
    ['system_status_available', '0 when reading the status failed or timed out', status ? 1 : 0],
    ['files_free_bytes', 'Free space in FILES_DIRECTORY', freeBytes],
    ...(status ? listStatusSamples(status) : []),
  ];

  const registry = new Registry();
  for (const [name, help, value] of samples) {
    if (value !== null) new Gauge({ name, help, registers: [registry] }).set(value);
  }
  if (status) {
    const problemGauge = new Gauge({
      name: 'system_problem',
      help: '1 while staff are shown the problem',
      labelNames: ['problem'],
      registers: [registry],
    });
    for (const problem of SYSTEM_PROBLEMS)
      problemGauge.set({ problem }, Number(status.problems.includes(problem)));
  }
  return registry;
}
