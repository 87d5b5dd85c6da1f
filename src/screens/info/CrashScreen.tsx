import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Column } from '../../components/ui/Layout';
import { useDevice } from '../../contexts/DeviceContext';
import { useTheme } from '../../contexts/ThemeContext';
import { eraseAllCaches } from '../../services/queryCache';

export function CrashScreen(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { restartApp } = useDevice();
  return (
    <Column grows role="alert" style={{ backgroundColor: colors.screen }}>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('errors.INTERNAL_ERROR')}
        hint={t('common.crashHint')}
      >
        <Column gap="sm">
          <Button icon="refresh-outline" label={t('common.restart')} onPress={restartApp} />
          <Button
            variant="secondary"
            icon="cloud-download-outline"
            label={t('common.clearCache')}
            onPress={() => void eraseAllCaches().finally(restartApp)}
          />
        </Column>
      </EmptyState>
    </Column>
  );
}
