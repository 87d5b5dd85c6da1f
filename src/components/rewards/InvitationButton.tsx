import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../contexts/DeviceContext';
import { useFleetConfig } from '../../hooks/useFleetConfig';
import { formatInvitation } from '../../i18n/invitation';
import { showToast } from '../../stores/toastStore';
import { AppText } from '../ui/AppText';
import { Button, type ButtonProps } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { useOpenDialog } from '../ui/DialogHost';
import { TaskButton } from '../ui/TaskButton';

type InvitationButtonProps = Pick<ButtonProps, 'label' | 'variant' | 'isIconOnly'>;

/** Shares the app's link. Without a share sheet or a clipboard it displays the message. */
export function InvitationButton(buttonProps: InvitationButtonProps): ReactNode {
  const { t } = useTranslation();
  const { appUrl, shareText } = useDevice();
  const { publicUrl, fleetName } = useFleetConfig();
  const openDialog = useOpenDialog();

  async function shareInvitation(): Promise<void> {
    const message = formatInvitation(publicUrl ?? appUrl, fleetName);
    const outcome = await shareText(message);
    if (outcome === 'copied') showToast(t('invitation.copied'));
    if (outcome === 'unavailable')
      openDialog((closeDialog) => (
        <Dialog
          title={t('invitation.copyManually')}
          actions={<Button grows label={t('common.close')} onPress={closeDialog} />}
          onClose={closeDialog}
        >
          <AppText selectable>{message}</AppText>
        </Dialog>
      ));
  }

  return <TaskButton {...buttonProps} icon="share-social-outline" onPress={shareInvitation} />;
}
