import { HOUR_MS } from '../../../../../contracts/calendar';
import { METRICS, type Metric } from '../../../../../contracts/telemetryRules';
import type { FieldMap, FieldSource } from '../../../../config/fieldMap';
import type { TelemetryReport } from './report';
import { readBoolean, readNumber, type Attributes } from './valueReaders';

/** `batt`, `batteryLevel`, `battery` and `charge` are omitted: they describe the tracker's own cell. */
const DEFAULT_FIELD_MAP: Required<FieldMap> = {
  socPct: [
    { attribute: 'socPct' },
    { attribute: 'soc' },
    { attribute: 'energyLevel' },
    { attribute: 'relativeCapacity' },
  ],
  sohPct: [{ attribute: 'sohPct' }, { attribute: 'soh' }, { attribute: 'batteryHealth' }],
  tempC: [{ attribute: 'tempC' }, { attribute: 'batteryTemp' }, { attribute: 'batteryTemp1' }],
  odometerKm: [
    { attribute: 'odometerKm' },
    { attribute: 'obdOdometer', multiplier: 0.001 },
    { attribute: 'odometer', multiplier: 0.001 },
  ],
  runHours: [{ attribute: 'runHours' }, { attribute: 'hours', multiplier: 1 / HOUR_MS }],
  isCharging: [{ attribute: 'isCharging' }],
};

function readMetric(attributes: Attributes, sources: FieldSource[]): number | undefined {
  for (const { attribute, multiplier = 1, offset = 0, signedBitWidth } of sources) {
    let value = readNumber(attributes[attribute]);
    if (value === undefined) continue;
    if (signedBitWidth && value >= 2 ** (signedBitWidth - 1)) value -= 2 ** signedBitWidth;
    // Rounding removes the binary error of the multiplication, which could cross a threshold.
    return Math.round((value * multiplier + offset) * 1e6) / 1e6;
  }
  return undefined;
}

export function mapAttributes(
  attributes: Attributes,
  fieldMap: FieldMap,
): Pick<TelemetryReport, Metric | 'isCharging'> {
  const chargingFlags = (fieldMap.isCharging ?? DEFAULT_FIELD_MAP.isCharging).map(({ attribute }) =>
    readBoolean(attributes[attribute]),
  );
  const values: Pick<TelemetryReport, Metric | 'isCharging'> = {
    isCharging: chargingFlags.find((flag) => flag !== undefined),
  };
  for (const metric of METRICS)
    values[metric] = readMetric(attributes, fieldMap[metric] ?? DEFAULT_FIELD_MAP[metric]);
  return values;
}
