import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useSession } from '../../contexts/DeviceContext';
import { usePreferences } from '../../stores/preferencesStore';

export function StartRedirect(): ReactNode {
  const language = usePreferences((state) => state.language);
  const session = useSession();
  if (!language) return <Redirect href="/language" />;
  if (!session) return <Redirect href="/sign-in" />;
  return <Redirect href={session.user.role === 'staff' ? '/staff' : '/home'} />;
}
