import { parseName } from '../../../../../contracts/fields';
import type { IngestKeyCreation, IngestKeySecret } from '../../../../../contracts/schemas/trackers';
import type { Dependencies } from '../../../../config/dependencies';
import { requireFound, requireValid } from '../../../../utils/errors';
import { generateToken, hashToken } from '../../../../utils/secrets';
import { recordAuditEvents } from '../../../../common/audit/repository';
import { getVehicleRecord } from '../../../registry/vehicles/repository';
import { deleteIngestKey, insertIngestKey } from './repository';

export function createIngestKey(
  { database }: Dependencies,
  actorId: string,
  creation: IngestKeyCreation,
): Promise<IngestKeySecret> {
  const name = requireValid('name', parseName(creation.name));
  const { vehicleId } = creation;
  const key = generateToken();
  return database.transaction().execute(async (transaction) => {
    if (vehicleId) await getVehicleRecord(transaction, vehicleId);
    const { id } = await insertIngestKey(transaction, { name, vehicleId, keyHash: hashToken(key) });
    await recordAuditEvents(transaction, actorId, 'ingest_key_created', {
      vehicleId,
      recordId: id,
      details: { keyName: name },
    });
    return { id, key };
  });
}

export function revokeIngestKey(
  { database }: Dependencies,
  actorId: string,
  keyId: string,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const { vehicleId, name } = requireFound(await deleteIngestKey(transaction, keyId));
    await recordAuditEvents(transaction, actorId, 'ingest_key_revoked', {
      vehicleId,
      recordId: keyId,
      details: { keyName: name },
    });
  });
}
