import { encodeByteaArray, encodeFloat8Array } from '../../../database/binaryArrays';
import type { Executor } from '../../../database/database';
import { prepareStatement } from '../../../database/preparedStatements';
import { saveDailySummaries, type DailySummary } from '../history/repository';
import { encodeBuckets, type Bucket } from '../history/sampleCodec';
import type { Analysis } from '../state/analyseSample';
import type { Sample } from '../state/sample';
import { encodeState } from '../state/stateCodec';
import type { LockedVehicle } from './lockVehicles';
import { projectDailySummary, projectSnapshot, type SnapshotValues } from './projectState';

export interface VehicleWrite extends Pick<
  LockedVehicle,
  'vehicleId' | 'state' | 'recentBucket' | 'replayFromMs'
> {
  samples: Sample[];
  closedDays: Analysis[];
}

const MAX_RECENT_SAMPLE_BYTES = 256;
const NO_SAMPLES = Buffer.alloc(0);

/** Parameters 9 and up of `writeRows`. */
const SNAPSHOT_COLUMNS = [
  'socPct',
  'socAtMs',
  'sohPct',
  'sohAtMs',
  'tempC',
  'tempAtMs',
  'isTempOverRange',
  'packVoltage',
  'packVoltageAtMs',
  'runHours',
  'runHoursAtMs',
  'odometerKm',
  'odometerAtMs',
  'lat',
  'lng',
  'fixAtMs',
  'isCharging',
  'chargePctPerMinute',
  'kmPerPct',
  'reportedAtMs',
  'receivedAtMs',
  'dayStartMs',
  'dayDistanceKm',
  'dayDistanceBeforeLinkKm',
  'dayRunHours',
  'daySohPct',
  'clockOffsetMinutes',
  'correctionFlags',
] as const satisfies (keyof SnapshotValues)[];

// A bucket takes a resent batch once, and stops growing at 16 KiB.
const writeRows = prepareStatement(
  'save_vehicles',
  `
  with history as (
    insert into history_buckets as stored (vehicle_id, start_ms, samples)
    select ($1::uuid[])[vehicle_index], start_ms, samples
    from unnest($2::float8[], $3::float8[], $4::bytea[]) as bucket(vehicle_index, start_ms, samples)
    on conflict (vehicle_id, start_ms) do update set samples = stored.samples || excluded.samples
    where position(excluded.samples in stored.samples) = 0 and length(stored.samples) < 16384
  )
  update telemetry_snapshots set
    state = new.state, recent_samples = new.recent_samples, recent_start_ms = new.recent_start_ms,
    replay_from_ms = new.replay_from_ms, soc_pct = new.soc_pct, soc_at_ms = new.soc_at_ms,
    soh_pct = new.soh_pct, soh_at_ms = new.soh_at_ms, temp_c = new.temp_c, temp_at_ms = new.temp_at_ms,
    is_temp_over_range = (new.is_temp_over_range = 1), pack_voltage = new.pack_voltage,
    pack_voltage_at_ms = new.pack_voltage_at_ms, run_hours = new.run_hours, run_hours_at_ms = new.run_hours_at_ms,
    odometer_km = new.odometer_km, odometer_at_ms = new.odometer_at_ms, lat = new.lat, lng = new.lng,
    fix_at_ms = new.fix_at_ms, is_charging = (new.is_charging = 1),
    charge_pct_per_minute = new.charge_pct_per_minute, km_per_pct = new.km_per_pct,
    reported_at_ms = new.reported_at_ms, received_at_ms = new.received_at_ms, day_start_ms = new.day_start_ms,
    day_distance_km = new.day_distance_km, day_distance_before_link_km = new.day_distance_before_link_km,
    day_run_hours = new.day_run_hours, day_soh_pct = new.day_soh_pct,
    clock_offset_minutes = new.clock_offset_minutes, correction_flags = new.correction_flags
  from unnest(
    (select $1::uuid[]), $5::bytea[], $6::bytea[], $7::float8[],
    $8::float8[], $9::float8[], $10::float8[], $11::float8[], $12::float8[],
    $13::float8[], $14::float8[], $15::float8[], $16::float8[], $17::float8[], $18::float8[], $19::float8[],
    $20::float8[], $21::float8[], $22::float8[], $23::float8[], $24::float8[], $25::float8[], $26::float8[],
    $27::float8[], $28::float8[], $29::float8[], $30::float8[], $31::float8[], $32::float8[], $33::float8[],
    $34::float8[], $35::float8[], $36::float8[]
  ) as new(
    id, state, recent_samples, recent_start_ms, replay_from_ms,
    soc_pct, soc_at_ms, soh_pct, soh_at_ms, temp_c, temp_at_ms, is_temp_over_range,
    pack_voltage, pack_voltage_at_ms, run_hours, run_hours_at_ms, odometer_km, odometer_at_ms, lat, lng, fix_at_ms,
    is_charging, charge_pct_per_minute, km_per_pct, reported_at_ms, received_at_ms, day_start_ms, day_distance_km,
    day_distance_before_link_km, day_run_hours, day_soh_pct, clock_offset_minutes, correction_flags
  )
  where vehicle_id = new.id`,
);

export interface EncodedVehicle extends Pick<VehicleWrite, 'vehicleId' | 'replayFromMs'> {
  state: Buffer;
  snapshot: SnapshotValues;
  buckets: Bucket[];
  recentBucket: Bucket | undefined;
  summaries: DailySummary[];
}

export function encodeVehicle(write: VehicleWrite, keepsRecentSamples: boolean): EncodedVehicle {
  const { vehicleId, replayFromMs, state } = write;
  const buckets = encodeBuckets(write.samples, write.recentBucket);
  const isSmall = (buckets.at(-1)?.samples.length ?? 0) <= MAX_RECENT_SAMPLE_BYTES;
  return {
    vehicleId,
    replayFromMs,
    state: encodeState(state),
    snapshot: projectSnapshot(state),
    recentBucket: keepsRecentSamples && isSmall ? buckets.pop() : undefined,
    buckets,
    summaries: write.closedDays.map((day) => projectDailySummary(vehicleId, day)),
  };
}

/** Writes states, snapshots, samples and closed days. `transaction` must hold each vehicle's lock. */
export async function saveVehicles(
  transaction: Executor,
  vehicles: EncodedVehicle[],
): Promise<void> {
  const [buckets, bucketVehicleIndexes, summaries]: [Bucket[], number[], DailySummary[]] = [
    [],
    [],
    [],
  ];
  vehicles.forEach((vehicle, index) => {
    summaries.push(...vehicle.summaries);
    for (const bucket of vehicle.buckets) {
      buckets.push(bucket);
      bucketVehicleIndexes.push(index + 1);
    }
  });
  await writeRows(transaction, [
    vehicles.map((vehicle) => vehicle.vehicleId),
    encodeFloat8Array(bucketVehicleIndexes, Number),
    encodeFloat8Array(buckets, (bucket) => bucket.startMs),
    encodeByteaArray(buckets.map((bucket) => bucket.samples)),
    encodeByteaArray(vehicles.map((vehicle) => vehicle.state)),
    encodeByteaArray(vehicles.map((vehicle) => vehicle.recentBucket?.samples ?? NO_SAMPLES)),
    encodeFloat8Array(vehicles, (vehicle) => vehicle.recentBucket?.startMs),
    encodeFloat8Array(vehicles, (vehicle) => vehicle.replayFromMs),
    ...SNAPSHOT_COLUMNS.map((column) =>
      encodeFloat8Array(vehicles, ({ snapshot }) => snapshot[column]),
    ),
  ]);
  await saveDailySummaries(transaction, summaries);
}

/** Writes `vehicle` with `changes`, and moves its recent samples into their bucket. */
export function saveVehicle(
  transaction: Executor,
  vehicle: LockedVehicle,
  changes: Partial<VehicleWrite>,
): Promise<void> {
  return saveVehicles(transaction, [
    encodeVehicle({ ...vehicle, samples: [], closedDays: [], ...changes }, false),
  ]);
}
