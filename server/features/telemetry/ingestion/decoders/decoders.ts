/** One pure decoder per wire format. Each accepts any JSON value. */
import type { FieldMap } from '../../../../config/fieldMap';
import { mapAttributes } from './fieldMap';
import { UNREADABLE_REPORT, type DecodedReport, type TelemetryReport } from './report';
import {
  readBoolean,
  readDeviceId,
  readNumber,
  readObject,
  readTimeMs,
  type Attributes,
} from './valueReaders';

function readPosition(
  lat: unknown,
  lng: unknown,
  isValid: unknown,
): Pick<TelemetryReport, 'lat' | 'lng'> {
  return readBoolean(isValid) === false ? {} : { lat: readNumber(lat), lng: readNumber(lng) };
}

export function decodeNativeReport(input: unknown): DecodedReport {
  const fields = readObject(input);
  const deviceId = readDeviceId(fields.deviceId);
  if (deviceId === null) return UNREADABLE_REPORT;
  const socPct = readNumber(fields.socPct);
  const sohPct = readNumber(fields.sohPct);
  const tempC = readNumber(fields.tempC);
  const runHours = readNumber(fields.runHours);
  const odometerKm = readNumber(fields.odometerKm);
  const lat = readNumber(fields.lat);
  const lng = readNumber(fields.lng);
  if ([socPct, sohPct, tempC, runHours, odometerKm, lat, lng].includes(NaN))
    return { deviceId, code: 'REPORT_INVALID' };
  const reportedAtMs = readTimeMs(fields.reportedAt);
  const fixAtMs = readTimeMs(fields.fixAt);
  const isCharging = readBoolean(fields.isCharging);
  return {
    deviceId,
    reportedAtMs,
    socPct,
    sohPct,
    tempC,
    runHours,
    odometerKm,
    lat,
    lng,
    fixAtMs,
    isCharging,
  };
}

export function decodeTraccarMessage(input: unknown, fieldMap: FieldMap): DecodedReport {
  const message = readObject(input);
  const deviceId = readDeviceId(readObject(message.device).uniqueId);
  if (deviceId === null) return UNREADABLE_REPORT;
  if (!message.position) return { deviceId, code: 'REPORT_INVALID' };
  const position = readObject(message.position);
  return {
    deviceId,
    reportedAtMs: readTimeMs(position.deviceTime),
    fixAtMs: readTimeMs(position.fixTime),
    ...readPosition(position.latitude, position.longitude, position.valid),
    ...mapAttributes(readObject(position.attributes), fieldMap),
  };
}

/** Converts `location`, either `lat,lon` text or the object of newer clients, to plain parameters. */
function flattenLocation(location: unknown): Attributes {
  if (typeof location === 'string') {
    const [lat, lon] = location.split(',');
    return { lat, lon };
  }
  const { coords, extras, timestamp, odometer } = readObject(location);
  const { latitude, longitude } = readObject(coords);
  return { odometer, ...readObject(extras), timestamp, lat: latitude, lon: longitude };
}

export function decodeOsmAndRequest(input: unknown, fieldMap: FieldMap): DecodedReport {
  const parameters = { ...flattenLocation(readObject(input).location), ...readObject(input) };
  const deviceId = readDeviceId(parameters.id ?? parameters.deviceid ?? parameters.device_id);
  if (deviceId === null) return UNREADABLE_REPORT;
  return {
    deviceId,
    reportedAtMs: readTimeMs(parameters.timestamp),
    ...readPosition(parameters.lat, parameters.lon, parameters.valid),
    ...mapAttributes(parameters, fieldMap),
  };
}
