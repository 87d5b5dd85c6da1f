import type { SystemProblem } from '../../../contracts/schemas/status';

export type Subsystem =
  'gateway' | 'outbox' | 'templates' | 'reports' | 'jobs' | 'storage' | 'signUps';

/** The status row that shows each problem, and the problem's colour. */
export const PROBLEM_APPEARANCES: Record<
  SystemProblem,
  { subsystem: Subsystem; tone: 'danger' | 'warning' }
> = {
  jobs_stalled: { subsystem: 'jobs', tone: 'danger' },
  gateway_failing: { subsystem: 'gateway', tone: 'danger' },
  sms_delayed: { subsystem: 'outbox', tone: 'danger' },
  storage_unavailable: { subsystem: 'storage', tone: 'danger' },
  reports_stopped: { subsystem: 'reports', tone: 'warning' },
  storage_low: { subsystem: 'storage', tone: 'warning' },
  sign_up_quota_exhausted: { subsystem: 'signUps', tone: 'warning' },
  templates_missing: { subsystem: 'templates', tone: 'warning' },
  jobs_failing: { subsystem: 'jobs', tone: 'warning' },
};
