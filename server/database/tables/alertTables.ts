import type { Generated } from 'kysely';
import type { HeatAlertLevel } from '../../../contracts/enums';
import type { SequencedRow } from './sequencedRow';

export interface AlertTables {
  heatAlerts: SequencedRow & {
    vehicleId: string;
    level: HeatAlertLevel;
    tempC: number;
    raisedAt: string;
    lastHotAtMs: number;
    acknowledgedBy: string | null;
  };
  heatAlertMessages: {
    id: Generated<string>;
    alertId: string;
    recipient: 'driver' | 'office';
    nextAttemptAtMs: Generated<number>;
  };
}
