import type { ShareOutcome } from '../types';

/** Both APIs are absent outside a secure context, and most desktop browsers cannot share. */
export async function shareText(text: string): Promise<ShareOutcome> {
  try {
    await navigator.share({ text });
    return 'opened';
  } catch (error) {
    // AbortError means that the user closed the share sheet.
    if (error instanceof DOMException && error.name === 'AbortError') return 'opened';
  }
  try {
    await navigator.clipboard.writeText(text);
    return 'copied';
  } catch {
    return 'unavailable';
  }
}
