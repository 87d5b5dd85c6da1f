import { parseNote } from '../../../../contracts/fields';
import type {
  BroadcastAudience,
  BroadcastCreation,
  BroadcastKind,
  BroadcastPreview,
  BroadcastResult,
} from '../../../../contracts/schemas/broadcasts';
import { recordAuditEvents } from '../../../common/audit/repository';
import { runChange } from '../../../common/idempotency/runChange';
import { getSmsSchedule, notifyUsers } from '../../../common/notifications/notifyUsers';
import { enqueueSms, type NewSms } from '../../../common/notifications/smsOutbox';
import type { Dependencies, ServerConfig } from '../../../config/dependencies';
import { findSmsTemplateName } from '../../../config/notificationSms';
import { listSendableTemplateNames } from '../../../config/smsTemplates';
import type { Executor } from '../../../database/database';
import { acquireTransactionLock } from '../../../database/queryHelpers';
import type { Actor } from '../../../utils/authorization';
import { ConflictError, createValidationError, requireValid } from '../../../utils/errors';
import { countAudience, listRecipientIds } from './repository';

function findUnavailableReason(
  config: ServerConfig,
  kind: BroadcastKind,
): BroadcastPreview['unavailableReason'] {
  if (kind !== 'invitation') return null;
  if (!config.fleet.publicUrl) return 'public_url_missing';
  return listSendableTemplateNames(config).includes('invitation') ? null : 'template_missing';
}

function sendsSms(config: ServerConfig, kind: BroadcastKind): boolean {
  if (kind === 'invitation') return true;
  const templateName = findSmsTemplateName(config, kind === 'notice' ? kind : 'documents_missing');
  return templateName !== null && listSendableTemplateNames(config).includes(templateName);
}

export async function previewBroadcast(
  { database, config, clock }: Dependencies,
  audience: BroadcastAudience,
): Promise<BroadcastPreview> {
  return {
    ...(await countAudience(database, audience, clock.now())),
    sendsSms: sendsSms(config, audience.kind),
    unavailableReason: findUnavailableReason(config, audience.kind),
  };
}

function enqueueInvitations(
  transaction: Executor,
  { config, clock }: Dependencies,
  userIds: string[],
): Promise<void> {
  const nowMs = clock.now();
  const templateValues = { url: config.fleet.publicUrl ?? '' };
  const schedule = getSmsSchedule('invitation', userIds.length, nowMs);
  const messages = userIds.map((userId): NewSms => ({
    userId,
    templateName: 'invitation',
    templateValues,
    ...schedule,
  }));
  return enqueueSms(transaction, messages, nowMs);
}

export function sendBroadcast(
  dependencies: Dependencies,
  actor: Actor,
  { text: rawText = '', expectedCount, ...audience }: BroadcastCreation,
): Promise<BroadcastResult> {
  const { kind } = audience;
  const text = kind === 'notice' ? requireValid('text', parseNote(rawText) || null) : '';
  if (findUnavailableReason(dependencies.config, kind))
    throw createValidationError('kind', 'invitation needs PUBLIC_URL and a sendable SMS template');
  return runChange(dependencies, actor, async (transaction) => {
    // A concurrent broadcast of this kind commits first, so its recipients count as skipped.
    await acquireTransactionLock(transaction, `broadcast:${kind}`);
    const userIds = await listRecipientIds(transaction, audience, dependencies.clock.now());
    const recipientCount = userIds.length;
    if (recipientCount !== expectedCount) throw new ConflictError({ actions: [`${kind}_sent`] });
    if (kind === 'invitation') await enqueueInvitations(transaction, dependencies, userIds);
    else
      await notifyUsers(transaction, dependencies, {
        userId: userIds,
        ...(kind === 'notice'
          ? { kind, values: { text } }
          : { kind: 'documents_missing', values: {} }),
      });
    await recordAuditEvents(transaction, actor.id, `${kind}_sent`, {
      userId: recipientCount === 1 ? userIds[0] : null,
      details: { recipientCount },
    });
    return { recipientCount };
  });
}
