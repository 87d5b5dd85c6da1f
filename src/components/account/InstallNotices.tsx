import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createStore, useStore } from 'zustand';
import { useDevice } from '../../contexts/DeviceContext';
import type { InstallationState } from '../../platform/types';
import { usePreferences } from '../../stores/preferencesStore';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';

const NO_INSTALLATION = createStore<InstallationState>(() => ({}));

function useInstallation(): InstallationState {
  return useStore(useDevice().installation ?? NO_INSTALLATION);
}

export function UpdateBanner(): ReactNode {
  const { t } = useTranslation();
  const { applyUpdate } = useInstallation();
  return (
    applyUpdate && (
      <Notice icon="sparkles-outline" message={t('install.updateReady')}>
        <Row>
          <Button label={t('install.applyUpdate')} onPress={applyUpdate} />
        </Row>
      </Notice>
    )
  );
}

export function InstallPrompt({ isDismissible = false }: { isDismissible?: boolean }): ReactNode {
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
