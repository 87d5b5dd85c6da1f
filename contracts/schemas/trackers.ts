import Type, { type Static } from 'typebox';
import { REPORT_REJECTION_CODES, TRACKER_FAULTS } from '../enums';
import { Id, Nullable, PageQuery, RawText, StringEnum, Timestamp } from './common';

export const IngestKey = Type.Object({
  id: Id,
  name: Type.String(),
  vehicleId: Nullable(Id),
  registrationNo: Nullable(Type.String()),
  createdAt: Timestamp,
});
export type IngestKey = Static<typeof IngestKey>;

export const IngestKeyCreation = Type.Object({
  name: RawText,
  vehicleId: Type.Optional(Nullable(Id)),
});
export type IngestKeyCreation = Static<typeof IngestKeyCreation>;

export const IngestKeySecret = Type.Object({ id: Id, key: Type.String() });
export type IngestKeySecret = Static<typeof IngestKeySecret>;

export const IngestResult = Type.Object({
  acceptedCount: Type.Integer(),
  rejectedReports: Type.Array(
    Type.Object({ index: Type.Integer(), code: StringEnum(REPORT_REJECTION_CODES) }),
  ),
});
export type IngestResult = Static<typeof IngestResult>;

export const TrackerFaultQuery = Type.Object({
  ...PageQuery.properties,
  fault: StringEnum(TRACKER_FAULTS),
});
export type TrackerFaultQuery = Static<typeof TrackerFaultQuery>;

export const ReportRejection = Type.Object({
  id: Id,
  deviceId: Type.String({ description: 'Empty when the report had no readable device id' }),
  code: StringEnum(REPORT_REJECTION_CODES),
  registrationNo: Nullable(Type.String()),
  reportCount: Type.Integer(),
  lastSeenAt: Timestamp,
});
export type ReportRejection = Static<typeof ReportRejection>;
