import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { isAwaitingDecision } from '../../contracts/documentRules';
import type { DocumentReview, KycDocument } from '../../contracts/schemas/documents';
import { useAccount } from '../contexts/AccountContext';
import { useDocumentActions, useNextDocumentLookup } from './useDocuments';
import { useTask } from './useTask';

export interface ReviewOptions {
  /** No next document is looked up. */
  isSingle?: boolean;
  /** Called only while the reviewer is still on the document. */
  onLeave(nextDocumentId: string | undefined): void;
}

interface Review {
  isOwn: boolean;
  isDecidable: boolean;
  submitDecision(review: DocumentReview): Promise<void>;
  openNextDocument(): Promise<void>;
}

/** Claims `document` whenever its screen gains the focus. */
export function useReview(document: KycDocument, { isSingle, onLeave }: ReviewOptions): Review {
  const isOwn = useAccount().user.id === document.userId;
  const isDecidable = !isOwn && isAwaitingDecision(document.status);
  const { startReview, reviewDocument } = useDocumentActions();
  const fetchNextDocumentId = useNextDocumentLookup();
  const { runTask: claimDocument } = useTask(() => startReview(document.id));
  const handleFocus = useEffectEvent(() => isDecidable && claimDocument());
  const isFocused = useIsFocused();
  const isOpenRef = useRef(false);
  useEffect(() => {
    isOpenRef.current = isFocused;
    if (isFocused) handleFocus();
    return () => void (isOpenRef.current = false);
  }, [isFocused]);

  function leaveDocument(nextDocumentId?: string): void {
    if (isOpenRef.current) onLeave(nextDocumentId);
  }

  async function openNextDocument(): Promise<void> {
    leaveDocument(isSingle ? undefined : await fetchNextDocumentId(document));
  }

  async function submitDecision(review: DocumentReview): Promise<void> {
    await reviewDocument(document.id, review);
    // The decision is stored, so a failed lookup must not be reported as its failure.
    await openNextDocument().catch(() => leaveDocument());
  }
  return { isOwn, isDecidable, submitDecision, openNextDocument };
}
