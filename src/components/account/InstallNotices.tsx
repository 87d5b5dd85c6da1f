import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore, useStore } from 'zustand';
import { useDevice } from '../../contexts/DeviceContext';
import { useTheme } from '../../contexts/ThemeContext';
import type { InstallationState } from '../../platform/types';
import { usePreferences } from '../../stores/preferencesStore';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';

const NO_INSTALLATION = createStore<InstallationState>(() => ({}));

function useInstallation(): InstallationState {
  return useStore(useDevice().installation ?? NO_INSTALLATION);
}

/** Shows the update banner above `children`. While it shows, it takes over the top inset. */
export function UpdateBannerLayout({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { applyUpdate } = useInstallation();
  return (
    <>
      {applyUpdate && (
        <View
          style={{
            paddingTop: insets.top,
            paddingLeft: insets.left,
            paddingRight: insets.right,
            backgroundColor: colors.tones.brand.tint,
          }}
        >
          <Notice icon="sparkles-outline" message={t('install.updateReady')}>
            <Row>
              <Button label={t('install.applyUpdate')} onPress={applyUpdate} />
            </Row>
          </Notice>
        </View>
      )}
      <SafeAreaInsetsContext value={applyUpdate ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </>
  );
}

interface InstallPromptProps {
  isDismissible?: boolean;
}

export function InstallPrompt({ isDismissible = false }: InstallPromptProps): ReactNode {
  const { t } = useTranslation();
  const { installApp, needsManualInstall } = useInstallation();
  const isDismissed = usePreferences((state) => state.isInstallPromptDismissed);
  if ((isDismissible && isDismissed) || (!installApp && !needsManualInstall)) return null;
  return (
    <Notice
      icon="phone-portrait-outline"
      message={t(installApp ? 'install.offer' : 'install.manual')}
    >
      <Row wraps>
        {installApp && <Button label={t('install.add')} onPress={installApp} />}
        {isDismissible && (
          <Button
            variant="plain"
            label={t('install.dismiss')}
            onPress={() => usePreferences.setState({ isInstallPromptDismissed: true })}
          />
        )}
      </Row>
    </Notice>
  );
}
