import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../contexts/AccountContext';
import type { Draft } from '../services/draftStorage';
import { showToast } from '../stores/toastStore';

export interface FormDraft {
  isLoading: boolean;
  /** The values that were stored when the form opened. */
  storedValues: Draft | undefined;
  saveDraft(draft: Draft): void;
  deleteDraft(): Promise<void>;
}

export function useDraft(formName: string): FormDraft {
  const { t } = useTranslation();
  const { drafts } = useAccount();
  const { data, isPending } = useQuery({
    queryKey: ['draft', formName],
    queryFn: () => drafts.readDraft(formName),
    staleTime: Infinity,
    gcTime: 0,
  });
  return {
    isLoading: isPending,
    storedValues: data ?? undefined,
    saveDraft(draft) {
      drafts
        .saveDraft(formName, draft)
        .catch(() => showToast(t('errors.STORAGE_FAILED'), 'danger'));
    },
    deleteDraft: () => drafts.deleteDraft(formName),
  };
}
