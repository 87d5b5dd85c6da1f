import type { GeneratedAlways } from 'kysely';
import type { AlertKind } from '../../../contracts/enums';
import type { SequencedRow } from './sequencedRow';

export interface AlertTables {
  alerts: SequencedRow & {
    kind: AlertKind;
    vehicleId: string;
    driverId: string | null;
    tempC: number | null;
    raisedAt: string;
    acknowledgedBy: string | null;
    acknowledgedAt: string | null;
    severity: GeneratedAlways<number>;
  };
}
