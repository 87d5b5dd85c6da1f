import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useFleetConfig } from '../../hooks/useFleetConfig';
import { TaskButton } from '../ui/TaskButton';

export function CallButton({
  phone,
  label,
}: {
  phone: string | null | undefined;
  label?: string;
}): ReactNode {
  const { t } = useTranslation();
  return phone ? (
    <TaskButton
      variant="secondary"
      icon="call-outline"
      label={label ?? t('common.call')}
      onPress={() => Linking.openURL(`tel:${phone}`)}
    />
  ) : null;
}

export function CallOfficeButton(): ReactNode {
  const { t } = useTranslation();
  return <CallButton phone={useFleetConfig().officePhone} label={t('common.callOffice')} />;
}
