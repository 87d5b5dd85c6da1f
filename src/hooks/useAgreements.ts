import type { Agreement, AgreementQuery } from '../../contracts/schemas/agreements';
import * as api from '../services/api/agreements';
import { useAction, usePagedQuery, type Actions, type PagedQuery } from './useApi';

export function useAgreements(filter: AgreementQuery): PagedQuery<Agreement> {
  return usePagedQuery('agreements', api.fetchAgreements, filter);
}

export function useAgreementActions(): Actions<
  typeof api,
  'createAgreement' | 'sendAgreement' | 'signAgreement' | 'deleteAgreement'
> {
  return {
    createAgreement: useAction(api.createAgreement),
    sendAgreement: useAction(api.sendAgreement),
    signAgreement: useAction(api.signAgreement),
    deleteAgreement: useAction(api.deleteAgreement),
  };
}
