import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useStore } from 'zustand';
import { toTimestamp } from '../../contracts/calendar';
import { useAccount } from '../contexts/AccountContext';
import type { LocalFile } from '../platform/types';
import type { OutboxItem } from '../services/outbox/outboxStorage';
import { getServerTimeMs } from '../services/api/serverClock';
import { invalidateResources } from '../services/queryKeys';
import { ClientError } from '../utils/clientError';

/** How long a form waits for the server's answer before it reports the item as queued. */
const OUTCOME_TIMEOUT_MS = 4000;

export function useOutboxItems(resource?: OutboxItem['resource']): OutboxItem[] {
  return useStore(useAccount().outbox.store, (state) => state.items).filter(
    (item) => !resource || item.resource === resource,
  );
}

/** Returns the uploaded fraction while the item's file is being sent. */
export function useUploadProgress(itemId: string): number | undefined {
  return useStore(useAccount().outbox.store, ({ upload }) =>
    upload?.itemId === itemId ? upload.fraction : undefined,
  );
}

/** Returns a function that discards an item, and resolves with false if it had been sent already. */
export function useOutboxDiscard(): (item: OutboxItem) => Promise<boolean> {
  const { outbox } = useAccount();
  const queryClient = useQueryClient();
  return async ({ id, resource }) => {
    const discardedItem = await outbox.discardItem(id);
    void invalidateResources(queryClient, [resource]);
    return discardedItem !== undefined;
  };
}

interface OutboxActions {
  /** Resolves with the item's id once it is stored. */
  enqueueItem(fields: Record<string, string>, file?: LocalFile): Promise<string>;
  retryItem(itemId: string): Promise<void>;
  /** Also waits briefly for the answer. A refusal is thrown, for the form to show, and not kept. */
  submitItem(fields: Record<string, string>): Promise<'sent' | 'queued'>;
}

export function useOutboxActions(resource: OutboxItem['resource']): OutboxActions {
  const { outbox } = useAccount();

  async function enqueueItem(fields: Record<string, string>, file?: LocalFile): Promise<string> {
    const id = randomUUID();
    await outbox.enqueueItem(
      { id, resource, fields, createdAt: toTimestamp(getServerTimeMs()) },
      file,
    );
    return id;
  }

  async function submitItem(fields: Record<string, string>): Promise<'sent' | 'queued'> {
    const itemId = await enqueueItem(fields);
    await Promise.race([
      outbox.waitForFlush(),
      new Promise((resolve) => setTimeout(resolve, OUTCOME_TIMEOUT_MS)),
    ]);
    const item = outbox.store.getState().items.find(({ id }) => id === itemId);
    if (!item?.errorCode) return item ? 'queued' : 'sent';
    await outbox.discardItem(itemId);
    throw new ClientError(item.errorCode);
  }
  return { enqueueItem, submitItem, retryItem: (itemId) => outbox.retryItem(itemId) };
}
