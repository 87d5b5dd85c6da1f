import { router, useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { useSession } from '../../contexts/DeviceContext';
import { usePreferences } from '../../stores/preferencesStore';

function useStartPath(): string {
  const language = usePreferences((state) => state.language);
  const session = useSession();
  if (!language) return '/language';
  if (!session) return '/sign-in';
  return session.user.role === 'staff' ? '/staff' : '/home';
}

/**
 * Opens the start screen as the root stack's only route. A route left below it would be a second
 * copy of the account, or would reappear when a guard removes the start screen.
 */
export function StartRedirect(): ReactNode {
  const navigation = useNavigation();
  const startPath = useStartPath();
  useFocusEffect(
    useCallback(() => {
      if (navigation.canGoBack())
        navigation.dispatch({ type: 'RESET', payload: { routes: [{ name: 'index' }] } });
      else router.replace(startPath);
    }, [navigation, startPath]),
  );
  return null;
}
