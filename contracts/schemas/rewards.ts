import Type, { type Static } from 'typebox';
import { COIN_ENTRY_STATUSES, COIN_ENTRY_TYPES, REFERRAL_STATUSES } from '../enums';
import { MAX_CONVERSION_ENTRIES } from '../limits';
import { Id, Nullable, PageQuery, RawText, StringEnum, Timestamp } from './common';

export const Referral = Type.Object({
  id: Id,
  referrerId: Id,
  referrerName: Type.String(),
  referrerPhone: Nullable(Type.String()),
  refereeName: Type.String(),
  refereePhone: Nullable(Type.String()),
  city: Type.String(),
  status: StringEnum(REFERRAL_STATUSES),
  hasRefereeSignedUp: Type.Boolean(),
  createdAt: Timestamp,
  decidedAt: Nullable(Timestamp),
});
export type Referral = Static<typeof Referral>;

export const ReferralCreation = Type.Object({
  refereeName: RawText,
  refereePhone: RawText,
  city: RawText,
});
export type ReferralCreation = Static<typeof ReferralCreation>;

export const ReferralQuery = Type.Object({
  ...PageQuery.properties,
  userId: Type.Optional(Id),
  status: Type.Optional(StringEnum(REFERRAL_STATUSES)),
});
export type ReferralQuery = Static<typeof ReferralQuery>;

export const CoinEntry = Type.Object({
  id: Id,
  userId: Id,
  type: StringEnum(COIN_ENTRY_TYPES),
  coins: Type.Integer(),
  referralId: Nullable(Id),
  emiMonth: Nullable(Type.String()),
  status: StringEnum(COIN_ENTRY_STATUSES),
  note: Type.String(),
  createdAt: Timestamp,
  createdBy: Id,
});
export type CoinEntry = Static<typeof CoinEntry>;

const LedgerEntry = Type.Object({ ...CoinEntry.properties, refereeName: Nullable(Type.String()) });
export type LedgerEntry = Static<typeof LedgerEntry>;

export const LedgerQuery = Type.Object({ ...PageQuery.properties, userId: Type.Optional(Id) });

export const Ledger = Type.Object({
  balance: Type.Integer(),
  totalEarned: Type.Integer(),
  totalRedeemed: Type.Integer(),
  pendingCoins: Type.Integer(),
  emiMonths: Type.Array(Type.Object({ emiMonth: Type.String(), coins: Type.Integer() })),
  entries: Type.Array(LedgerEntry),
  nextCursor: Nullable(Type.String()),
});
export type Ledger = Static<typeof Ledger>;

export const Redemption = Type.Object({
  ...CoinEntry.properties,
  driverName: Type.String(),
  driverPhone: Nullable(Type.String()),
  registrationNo: Nullable(Type.String()),
});
export type Redemption = Static<typeof Redemption>;

export const RedemptionCreation = Type.Object({
  userId: Id,
  emiMonth: RawText,
  coins: Type.Number(),
  note: Type.Optional(RawText),
});
export type RedemptionCreation = Static<typeof RedemptionCreation>;

export const RedemptionFilter = Type.Object({
  userId: Type.Optional(Id),
  emiMonth: Type.Optional(RawText),
  status: Type.Optional(StringEnum(COIN_ENTRY_STATUSES)),
});
export type RedemptionFilter = Static<typeof RedemptionFilter>;

export const RedemptionQuery = Type.Object({
  ...PageQuery.properties,
  ...RedemptionFilter.properties,
});
export type RedemptionQuery = Static<typeof RedemptionQuery>;

export const BulkConversion = Type.Object({
  entryIds: Type.Array(Id, { minItems: 1, maxItems: MAX_CONVERSION_ENTRIES }),
});

export const BulkConversionResult = Type.Object({ convertedCount: Type.Integer() });
export type BulkConversionResult = Static<typeof BulkConversionResult>;

export const RedemptionExport = Type.Object({
  id: Id,
  entryCount: Type.Integer(),
  pendingCount: Type.Integer(),
  cancelledCount: Type.Integer(),
  totalCoins: Type.Integer(),
  exporterName: Type.String(),
  createdAt: Timestamp,
});
export type RedemptionExport = Static<typeof RedemptionExport>;
