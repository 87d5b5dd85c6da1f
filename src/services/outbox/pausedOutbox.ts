/** An outbox outlives a session that the server ended. These functions erase it once its account is gone. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { User } from '../../../contracts/schemas/users';
import type { FileAdapter } from '../../platform/types';
import { OutboxStorage } from './outboxStorage';

function getStorageKey({ phone }: User): string {
  return `tipahiya.paused.${phone}`;
}

export function markOutboxPaused(user: User): Promise<void> {
  return AsyncStorage.setItem(getStorageKey(user), user.id);
}

/** A number that signs in under a new account id shows that its earlier account was deleted. */
export async function eraseAbandonedOutbox(user: User, files: FileAdapter): Promise<void> {
  const pausedAccountId = await AsyncStorage.getItem(getStorageKey(user));
  if (pausedAccountId && pausedAccountId !== user.id)
    await new OutboxStorage(pausedAccountId, AsyncStorage, files).deleteAllItems();
  await AsyncStorage.removeItem(getStorageKey(user));
}
