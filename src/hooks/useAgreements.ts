import type { Agreement, AgreementQuery } from '../../contracts/schemas/agreements';
import * as api from '../services/api/agreements';
import { usePagedQuery, type PagedQuery } from './useApi';
import { useChange, type Changes } from './useChange';

const CHANGED_RESOURCES = ['agreements', 'users'] as const;

export function useAgreements(filter: AgreementQuery): PagedQuery<Agreement> {
  return usePagedQuery('agreements', api.fetchAgreements, filter);
}

export function useAgreementActions(): Changes<
  typeof api,
  'createAgreement' | 'sendAgreement' | 'signAgreement' | 'deleteAgreement'
> {
  return {
    createAgreement: useChange(api.createAgreement, CHANGED_RESOURCES),
    sendAgreement: useChange(api.sendAgreement, CHANGED_RESOURCES),
    signAgreement: useChange(api.signAgreement, CHANGED_RESOURCES),
    deleteAgreement: useChange(api.deleteAgreement, CHANGED_RESOURCES),
  };
}
