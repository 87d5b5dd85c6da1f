import { parseName } from '../../../../../contracts/fields';
import type { IngestKeyCreation, IngestKeySecret } from '../../../../../contracts/schemas/trackers';
import type { Dependencies } from '../../../../config/dependencies';
import type { Actor } from '../../../../utils/authorization';
import { requireFound, requireValid } from '../../../../utils/errors';
import { deriveToken, generateToken, hashToken } from '../../../../utils/secrets';
import { recordAuditEvents } from '../../../../common/audit/repository';
import { runChange } from '../../../../common/idempotency/runChange';
import { getVehicleRecord } from '../../../registry/vehicles/repository';
import { deleteIngestKey, insertIngestKey } from './repository';

/** The stored result holds the key's seed, from which a repeat derives the same key. */
export async function createIngestKey(
  dependencies: Dependencies,
  actor: Actor,
  creation: IngestKeyCreation,
): Promise<IngestKeySecret> {
  const name = requireValid('name', parseName(creation.name));
  const { vehicleId } = creation;
  const { secretKey } = dependencies.config;
  const result = await runChange(dependencies, actor, async (transaction) => {
    if (vehicleId) await getVehicleRecord(transaction, vehicleId);
    const seed = generateToken();
    const keyHash = hashToken(deriveToken(secretKey, seed));
    const { id } = await insertIngestKey(transaction, { name, vehicleId, keyHash });
    await recordAuditEvents(transaction, actor.id, 'ingest_key_created', {
      vehicleId,
      recordId: id,
      details: { keyName: name },
    });
    return { id, seed };
  });
  return { id: result.id, key: deriveToken(secretKey, result.seed) };
}

export function revokeIngestKey(
  dependencies: Dependencies,
  actor: Actor,
  keyId: string,
): Promise<void> {
  return runChange(dependencies, actor, async (transaction) => {
    const { vehicleId, name } = requireFound(await deleteIngestKey(transaction, keyId));
    await recordAuditEvents(transaction, actor.id, 'ingest_key_revoked', {
      vehicleId,
      recordId: keyId,
      details: { keyName: name },
    });
  });
}
