import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTask } from '../../hooks/useTask';
import { showToast } from '../../stores/toastStore';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Dialog } from './Dialog';
import { ErrorNotice } from './Notice';

interface ConfirmationProps {
  message?: string;
  successMessage?: string;
  onConfirm(): Promise<unknown>;
}

interface ConfirmDialogProps extends ConfirmationProps {
  title: string;
  confirmLabel: string;
  isDestructive?: boolean;
  onClose(): void;
}

/** Closes when `onConfirm` succeeds, and shows its error otherwise. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  successMessage,
  isDestructive,
  onConfirm,
  onClose,
  children,
}: PropsWithChildren<ConfirmDialogProps>): ReactNode {
  const { t } = useTranslation();
  const { runTask, isPending, error } = useTask(async () => {
    await onConfirm();
    if (successMessage) showToast(successMessage);
    onClose();
  });
  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={
        <>
          <Button grows variant="secondary" label={t('common.cancel')} onPress={onClose} />
          <Button
            grows
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            isBusy={isPending}
            onPress={runTask}
          />
        </>
      }
    >
      {message !== undefined && <AppText>{message}</AppText>}
      {children}
      <ErrorNotice error={error} />
    </Dialog>
  );
}

type TriggerProps = Omit<ButtonProps, 'onPress'>;

/** A button that mounts the dialog which `renderDialog` returns. */
export function DialogButton({
  renderDialog,
  ...buttonProps
}: TriggerProps & { renderDialog(closeDialog: () => void): ReactNode }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button {...buttonProps} onPress={() => setIsOpen(true)} />
      {isOpen && renderDialog(() => setIsOpen(false))}
    </>
  );
}

/** A button whose action runs after a confirmation with the same label. */
export function ConfirmButton({
  message,
  successMessage,
  onConfirm,
  children,
  ...buttonProps
}: PropsWithChildren<TriggerProps & ConfirmationProps>): ReactNode {
  const { label, variant } = buttonProps;
  return (
    <DialogButton
      {...buttonProps}
      renderDialog={(closeDialog) => (
        <ConfirmDialog
          title={label}
          confirmLabel={label}
          isDestructive={variant === 'dangerOutline'}
          message={message}
          successMessage={successMessage}
          onConfirm={onConfirm}
          onClose={closeDialog}
        >
          {children}
        </ConfirmDialog>
      )}
    />
  );
}
