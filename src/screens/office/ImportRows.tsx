import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportChange, ImportError } from '../../../contracts/schemas/vehicles';
import { AppText } from '../../components/ui/AppText';
import { Chip } from '../../components/ui/Chip';
import { ListRow } from '../../components/ui/ListRow';
import { joinCaption, MISSING_VALUE } from '../../utils/format';

export function ImportErrorRow({
  error: { rowNumber, columnName, code, value },
}: {
  error: ImportError;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="alert-circle-outline"
      tone="danger"
      title={joinCaption(t('import.row', { rowNumber }), columnName && t(`fields.${columnName}`))}
      caption={value}
      chips={
        <AppText variant="small" tone="danger">
          {t(`import.errors.${code}`)}
        </AppText>
      }
    />
  );
}

export function ImportChangeRow({
  change: { rowNumber, action, registrationNo, createsAccount, fields },
}: {
  change: ImportChange;
}): ReactNode {
  const { t } = useTranslation();
  const isNew = action === 'create';
  const replacesDriver = fields.some(
    ({ columnName, oldValue }) => columnName === 'driverPhone' && oldValue,
  );
  const lines = fields
    .filter(({ columnName }) => columnName !== 'registrationNo')
    .map(
      ({ columnName, oldValue, newValue }) =>
        `${t(`fields.${columnName}`)}: ${isNew && !oldValue ? newValue : `${oldValue ?? MISSING_VALUE} → ${newValue}`}`,
    );
  return (
    <ListRow
      icon={registrationNo ? 'bus-outline' : 'person-outline'}
      title={joinCaption(t('import.row', { rowNumber }), registrationNo)}
      caption={lines.join('\n')}
      chips={
        <>
          <Chip
            tone={isNew ? 'success' : 'brand'}
            icon={isNew ? 'add-circle-outline' : 'create-outline'}
            label={t(`import.actions.${action}`)}
          />
          {createsAccount && (
            <Chip tone="brand" icon="person-add-outline" label={t('import.newAccount')} />
          )}
          {replacesDriver && (
            <Chip tone="warning" icon="warning-outline" label={t('import.driverReplaced')} />
          )}
        </>
      }
    />
  );
}
