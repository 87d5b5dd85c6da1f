import type { UseQueryResult } from '@tanstack/react-query';
import type { User } from '../../contracts/schemas/users';
import { useAccount } from '../contexts/AccountContext';
import * as api from '../services/api/users';
import { usePreferences } from '../stores/preferencesStore';
import { useAction, useApiQuery, type Actions } from './useApi';

/** Refreshes the session's user, and tells the server which language its SMS should use. */
export function useProfileSync({ isPolled = false } = {}): UseQueryResult<User> {
  const { saveUser } = useAccount();
  const language = usePreferences((state) => state.language);
  return useApiQuery(
    ['profile', language],
    async (http) => {
      const stored = await api.fetchProfile(http);
      const user =
        language && language !== stored.language
          ? await api.updateProfile(http, { language })
          : stored;
      await saveUser(user);
      return user;
    },
    { isPolled },
  );
}

/** Returns a function that requests deletion and then erases this device's data. */
export function useDeletionRequest(): () => Promise<void> {
  const { http, signOut } = useAccount();
  return () => api.requestOwnDeletion(http).then(signOut);
}

export function useProfileActions(): Actions<typeof api, 'updateProfile' | 'cancelOwnDeletion'> {
  return {
    updateProfile: useAction(api.updateProfile),
    cancelOwnDeletion: useAction(api.cancelOwnDeletion),
  };
}
