import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../stores/toastStore';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Notice } from '../ui/Notice';
import { useFieldForm, type FieldFormOptions } from './useFieldForm';

interface FormDialogProps<Name extends string> extends FieldFormOptions<Name> {
  title: string;
  submitLabel?: string;
  onClose(): void;
}

/** A dialog with fields below `children`. It closes once `onSubmit` succeeds. */
export function FormDialog<Name extends string>({
  title,
  submitLabel,
  onSubmit,
  onClose,
  children,
  ...formOptions
}: PropsWithChildren<FormDialogProps<Name>>): ReactNode {
  const { t } = useTranslation();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const { inputs, isDirty, isPending, submitForm } = useFieldForm({
    ...formOptions,
    async onSubmit(values) {
      await onSubmit(values);
      showToast(t('common.saved'));
      onClose();
    },
  });

  return (
    <Dialog
      title={title}
      onClose={() => (isDirty && !isDiscarding ? setIsDiscarding(true) : onClose())}
      actions={
        <>
          <Button
            grows
            variant="secondary"
            label={t(isDiscarding ? 'common.discard' : 'common.cancel')}
            onPress={onClose}
          />
          <Button
            grows
            label={submitLabel ?? t('common.save')}
            isBusy={isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      {children}
      {inputs}
      {isDiscarding && <Notice tone="warning" message={t('common.discardQuestion')} />}
    </Dialog>
  );
}
