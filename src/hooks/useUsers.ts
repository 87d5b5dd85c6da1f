import type { UseQueryResult } from '@tanstack/react-query';
import type { User, UserQuery } from '../../contracts/schemas/users';
import * as api from '../services/api/users';
import { useAction, useApiQuery, usePagedQuery, type Actions, type PagedQuery } from './useApi';

export function useUsers(filter: UserQuery): PagedQuery<User> {
  return usePagedQuery('users', api.fetchUsers, filter);
}

export function useUser(userId: string): UseQueryResult<User> {
  return useApiQuery(['user', userId], (http) => api.fetchUser(http, userId));
}

export function useUserActions(): Actions<
  typeof api,
  'createUser' | 'updateUser' | 'requestUserDeletion' | 'completeDeletion'
> {
  return {
    createUser: useAction(api.createUser),
    updateUser: useAction(api.updateUser),
    requestUserDeletion: useAction(api.requestUserDeletion),
    completeDeletion: useAction(api.completeDeletion),
  };
}
