import type { Generated } from 'kysely';
import type { AuditAction } from '../../../contracts/enums';
import type { AuditDetails } from '../../../contracts/schemas/office';
import type { SequencedRow } from './sequencedRow';

export interface CommonTables {
  installation: { id: Generated<string>; keyFingerprint: Buffer };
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
}
