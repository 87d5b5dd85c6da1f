import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormDialog } from '../forms/FormDialog';

interface NameDialogProps {
  name: string;
  onSubmit(values: { name: string }): Promise<unknown>;
  onClose(): void;
}

export function NameDialog({ name, ...dialogProps }: NameDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FormDialog
      {...dialogProps}
      title={t(name ? 'settings.editName' : 'home.addName')}
      fields={{ name: { kind: 'name', label: t('fields.name'), initialValue: name } }}
    />
  );
}
