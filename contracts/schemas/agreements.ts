import Type, { type Static } from 'typebox';
import { Id, Nullable, PageQuery, RawText, StringEnum, Timestamp } from './common';

const AgreementStatus = StringEnum(['pending', 'sent', 'signed']);
export type AgreementStatus = Static<typeof AgreementStatus>;

export const Agreement = Type.Object({
  id: Id,
  userId: Id,
  title: Type.String(),
  status: AgreementStatus,
  fileKey: Nullable(Type.String()),
  sizeBytes: Nullable(Type.Integer()),
  signedAt: Nullable(Timestamp),
  createdAt: Timestamp,
  driverName: Type.String(),
  driverPhone: Nullable(Type.String()),
});
export type Agreement = Static<typeof Agreement>;

export const AgreementCreation = Type.Object({ userId: Id, title: RawText });
export type AgreementCreation = Static<typeof AgreementCreation>;

export const SignatureFields = Type.Object({ signedAt: Type.Optional(RawText) });

export const AgreementQuery = Type.Object({
  ...PageQuery.properties,
  userId: Type.Optional(Id),
  // `unsigned` selects both `pending` and `sent`.
  status: Type.Optional(StringEnum(['pending', 'sent', 'signed', 'unsigned'])),
});
export type AgreementQuery = Static<typeof AgreementQuery>;

/** The status that the client displayed. One that differs gives 409 `STATUS_CONFLICT`. */
export const AgreementPrecondition = Type.Object({
  expectedStatus: Type.Optional(AgreementStatus),
});
export type AgreementPrecondition = Static<typeof AgreementPrecondition>;
