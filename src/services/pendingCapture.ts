/** Remembers which document a photo is for, because Android may kill the app behind the camera. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { DocumentUploadFields } from '../../contracts/schemas/documents';

export type UploadTarget = Required<DocumentUploadFields>;

function getStorageKey(accountId: string): string {
  return `tipahiya.capture.${accountId}`;
}

export async function withPendingCapture<Result>(
  accountId: string,
  target: UploadTarget,
  capturePhoto: () => Promise<Result>,
): Promise<Result> {
  await AsyncStorage.setItem(getStorageKey(accountId), JSON.stringify(target));
  return capturePhoto().finally(() => AsyncStorage.removeItem(getStorageKey(accountId)));
}

/** Returns and forgets the target of a capture that did not finish. */
export async function takeInterruptedCapture(accountId: string): Promise<UploadTarget | null> {
  const value = await AsyncStorage.getItem(getStorageKey(accountId));
  await AsyncStorage.removeItem(getStorageKey(accountId));
  return value ? (JSON.parse(value) as UploadTarget) : null;
}
