import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useFleetConfig } from '../../hooks/useFleetConfig';
import type { ButtonProps } from '../ui/Button';
import { TaskButton } from '../ui/TaskButton';

interface CallOfficeButtonProps {
  variant?: ButtonProps['variant'];
}

interface CallButtonProps extends CallOfficeButtonProps {
  phone: string | null | undefined;
  label?: string;
}

export function CallButton({ phone, label, variant = 'secondary' }: CallButtonProps): ReactNode {
  const { t } = useTranslation();
  return phone ? (
    <TaskButton
      variant={variant}
      icon="call-outline"
      label={label ?? t('common.call')}
      onPress={() => Linking.openURL(`tel:${phone}`)}
    />
  ) : null;
}

export function CallOfficeButton({ variant }: CallOfficeButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <CallButton
      variant={variant}
      phone={useFleetConfig().officePhone}
      label={t('common.callOffice')}
    />
  );
}
