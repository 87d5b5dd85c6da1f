import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Language } from '../../contracts/enums';
import type { TextSize } from '../theme/tokens';

export const THEME_MODES = ['system', 'light', 'dark'] as const;

interface Preferences {
  /** Null until the first launch's choice. */
  language: Language | null;
  /** The choice that the server last confirmed to this device; null while that is unknown. */
  syncedLanguage: Language | null;
  themeMode: (typeof THEME_MODES)[number];
  textSize: TextSize;
  isInstallPromptDismissed: boolean;
  /** The server's clock minus this device's clock. */
  clockOffsetMs: number;
}

/** Settings of the device, shared by its accounts. */
export const usePreferences = create<Preferences>()(
  persist(
    (): Preferences => ({
      language: null,
      syncedLanguage: null,
      themeMode: 'system',
      textSize: 'normal',
      isInstallPromptDismissed: false,
      clockOffsetMs: 0,
    }),
    {
      name: 'tipahiya.preferences',
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    },
  ),
);

/** Returns the chosen language while the server has not confirmed it. */
export function getUnsyncedLanguage(): Language | null {
  const { language, syncedLanguage } = usePreferences.getState();
  return language === syncedLanguage ? null : language;
}
