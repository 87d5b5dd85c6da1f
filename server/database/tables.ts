import type { Generated, GeneratedAlways } from 'kysely';
import type {
  AuditAction,
  CoinEntryStatus,
  CoinEntryType,
  DocumentSide,
  DocumentStatus,
  DocumentType,
  HeatAlertLevel,
  Language,
  ReferralStatus,
  RejectReasonCode,
  ReportRejectionCode,
  Role,
} from '../../contracts/enums';
import type { AgreementStatus } from '../../contracts/schemas/agreements';
import type { AuditDetails } from '../../contracts/schemas/office';

interface SequencedRow {
  id: Generated<string>;
  sequenceNo: GeneratedAlways<number>;
}

export interface Tables {
  installation: { id: Generated<string>; keyFingerprint: Buffer };
  users: {
    id: Generated<string>;
    phone: string | null;
    previousPhones: string[] | null;
    role: Generated<Role>;
    name: Generated<string>;
    sortName: GeneratedAlways<string>;
    language: Generated<Language>;
    vehicleId: GeneratedAlways<string | null>;
    approvedTypeCount: Generated<number>;
    hasSignedAgreements: Generated<boolean>;
    createdAt: Generated<string>;
    deletionRequestedAt: string | null;
  };
  sessions: { tokenHash: string; userId: string; expiresAt: string };
  signInStates: {
    phoneHash: Buffer;
    failureCount: Generated<number>;
    lockedUntil: string | null;
    updatedAt: string;
  };
  signInCodes: {
    id: Generated<string>;
    phoneHash: Buffer;
    codeHash: Buffer;
    addressHash: Buffer;
    hasAccount: boolean;
    status: Generated<'issued' | 'used' | 'voided' | 'unsent'>;
    createdAt: string;
  };
  idempotencyKeys: {
    userId: string;
    scope: string;
    key: string;
    requestHash: Buffer;
    response: object | null;
    createdAt: Generated<string>;
  };
  auditEvents: SequencedRow & {
    action: AuditAction;
    actorId: string | null;
    userId: string | null;
    vehicleId: string | null;
    registrationNo: string | null;
    recordId: string | null;
    details: Generated<AuditDetails>;
    createdAt: Generated<string>;
  };
  vehicles: {
    id: Generated<string>;
    registrationNo: string;
    trackerDeviceId: string;
    assignedUserId: string | null;
  };
  ingestKeys: SequencedRow & {
    name: string;
    keyHash: string;
    vehicleId: string | null;
    createdAt: Generated<string>;
  };
  telemetrySnapshots: {
    vehicleId: string;
    socPct: number | null;
    socAtMs: number | null;
    sohPct: number | null;
    sohAtMs: number | null;
    tempC: number | null;
    tempAtMs: number | null;
    runHours: number | null;
    runHoursAtMs: number | null;
    odometerKm: number | null;
    odometerAtMs: number | null;
    lat: number | null;
    lng: number | null;
    fixAtMs: number | null;
    isCharging: boolean | null;
    chargingAtMs: number | null;
    reportedAtMs: number | null;
    receivedAtMs: number | null;
    kmPerPct: number | null;
    chargePctPerMinute: number | null;
    revision: number;
    dirtyFromMs: number | null;
    analysisPriority: number;
    heatRank: GeneratedAlways<number | null>;
    lowChargeRank: GeneratedAlways<number | null>;
    reportSlot: GeneratedAlways<number>;
    lacksBatteryFields: GeneratedAlways<boolean | null>;
  };
  historyBuckets: { vehicleId: string; startMs: number; samples: Buffer };
  dailySummaries: {
    vehicleId: string;
    dayStartMs: number;
    sampleCount: number;
    distanceKm: number | null;
    runHours: number | null;
    sohPct: number | null;
    closingOdometerKm: number | null;
    closingRunHours: number | null;
    dischargeKm: number;
    dischargePct: number;
  };
  reportRejections: SequencedRow & {
    deviceId: string;
    code: ReportRejectionCode;
    reportCount: number;
    lastSeenAt: Generated<string>;
  };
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
  referrals: SequencedRow & {
    referrerId: string;
    refereeName: string;
    refereePhone: string | null;
    refereePhoneHash: Buffer;
    refereeUserId: string | null;
    city: string;
    status: Generated<ReferralStatus>;
    createdAt: Generated<string>;
    decidedAt: string | null;
  };
  coinEntries: SequencedRow & {
    userId: string;
    type: CoinEntryType;
    coins: number;
    referralId: string | null;
    emiMonth: string | null;
    status: CoinEntryStatus;
    note: Generated<string>;
    createdAt: Generated<string>;
    createdBy: string;
  };
  redemptionExports: SequencedRow & {
    emiMonth: string | null;
    entryIds: string[];
    totalCoins: number;
    createdAt: Generated<string>;
    createdBy: string;
  };
  coinBalances: { userId: string; totalEarned: number; totalRedeemed: number };
  documents: SequencedRow & {
    userId: string;
    docType: DocumentType;
    documentSide: DocumentSide;
    fileKey: string;
    mimeType: string;
    sizeBytes: number;
    status: Generated<DocumentStatus>;
    rejectReason: string | null;
    rejectReasonCode: RejectReasonCode | null;
    uploadedAt: Generated<string>;
    reviewedBy: string | null;
  };
  agreements: SequencedRow & {
    userId: string;
    title: string;
    status: Generated<AgreementStatus>;
    fileKey: string | null;
    sizeBytes: number | null;
    signedAt: string | null;
    createdAt: Generated<string>;
  };
}
