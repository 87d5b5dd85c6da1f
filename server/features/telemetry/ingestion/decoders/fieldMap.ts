import { HOUR_MS } from '../../../../../contracts/calendar';
import type { FieldMap, FieldSource } from '../../../../config/fieldMap';
import type { SourceValues, TelemetryReport } from '../../state/report';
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
  tempC: [
    { attribute: 'tempC' },
    { attribute: 'batteryTemp' },
    { attribute: 'maxTemp' },
    ...[1, 2, 3, 4, 5, 6, 7].map((probe) => ({ attribute: `batteryTemp${probe}` })),
  ],
  packVoltage: [{ attribute: 'packVoltage' }, { attribute: 'power' }],
  odometerKm: [
    { attribute: 'odometerKm' },
    { attribute: 'obdOdometer', multiplier: 0.001 },
    { attribute: 'odometer', multiplier: 0.001 },
  ],
  runHours: [{ attribute: 'runHours' }, { attribute: 'hours', multiplier: 1 / HOUR_MS }],
  isCharging: [{ attribute: 'isCharging' }],
};

function readSource(
  attributes: Attributes,
  { attribute, multiplier = 1, offset = 0, signedBitWidth }: FieldSource,
): number | undefined {
  let value = readNumber(attributes[attribute]);
  if (value === undefined) return undefined;
  if (signedBitWidth && value >= 2 ** (signedBitWidth - 1)) value -= 2 ** signedBitWidth;
  // Rounding removes the binary error of the multiplication, which could cross a threshold.
  return Math.round((value * multiplier + offset) * 1e6) / 1e6;
}

export function mapAttributes(
  attributes: Attributes,
  fieldMap: FieldMap,
): Pick<TelemetryReport, keyof FieldMap> {
  const sources = { ...DEFAULT_FIELD_MAP, ...fieldMap };
  const isPresent = <Value>(value: Value | undefined): value is Value => value !== undefined;
  function readSources(field: keyof FieldMap): SourceValues | undefined {
    const values = sources[field].map((source) => readSource(attributes, source));
    return values.some(isPresent) ? values : undefined;
  }
  return {
    socPct: readSources('socPct')?.find(isPresent),
    sohPct: readSources('sohPct')?.find(isPresent),
    packVoltage: readSources('packVoltage')?.find(isPresent),
    isCharging: sources.isCharging
      .map(({ attribute }) => readBoolean(attributes[attribute]))
      .find(isPresent),
    tempC: readSources('tempC')?.filter(isPresent),
    odometerKm: readSources('odometerKm'),
    runHours: readSources('runHours'),
  };
}
