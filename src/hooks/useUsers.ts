import type { UseQueryResult } from '@tanstack/react-query';
import type { User, UserQuery } from '../../contracts/schemas/users';
import * as api from '../services/api/users';
import type { Resource } from '../services/queryKeys';
import { useApiQuery, usePagedQuery, type PagedQuery } from './useApi';
import { useChange, type Changes } from './useChange';

/** The resources whose records include a user's name or number. */
const USER_RESOURCES: Resource[] = [
  'users',
  'profile',
  'vehicles',
  'alerts',
  'referrals',
  'redemptions',
  'documents',
  'agreements',
];

export function useUsers(filter: UserQuery): PagedQuery<User> {
  return usePagedQuery('users', api.fetchUsers, filter);
}

export function useUser(userId: string): UseQueryResult<User> {
  return useApiQuery(['users', userId], (http) => api.fetchUser(http, userId));
}

export function useUserActions(): Changes<
  typeof api,
  'createUser' | 'updateUser' | 'updateLoan' | 'requestUserDeletion' | 'completeDeletion'
> {
  return {
    createUser: useChange(api.createUser, ['users', 'referrals']),
    updateUser: useChange(api.updateUser, USER_RESOURCES),
    updateLoan: useChange(api.updateLoan, ['users', 'profile', 'ledger']),
    requestUserDeletion: useChange(api.requestUserDeletion, ['users', 'profile']),
    completeDeletion: useChange(api.completeDeletion, USER_RESOURCES),
  };
}
