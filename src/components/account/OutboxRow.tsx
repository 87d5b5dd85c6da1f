import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUploadProgress } from '../../hooks/useOutbox';
import type { OutboxItem } from '../../services/outbox/outboxStorage';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { DialogButton } from '../ui/ConfirmDialog';
import { Row } from '../ui/Layout';
import { ListRow, type ListRowProps } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { ProgressBar } from '../ui/ProgressBar';
import { DiscardDialog } from './DiscardDialog';

interface OutboxChipProps {
  item: OutboxItem;
}

interface OutboxRowProps
  extends OutboxChipProps, Pick<ListRowProps, 'icon' | 'title' | 'caption' | 'onPress'> {
  onEdit?(): void;
}

export function OutboxChip({ item }: OutboxChipProps): ReactNode {
  const { t } = useTranslation();
  const fraction = useUploadProgress(item.id);
  if (item.errorCode)
    return <Chip tone="danger" icon="alert-circle-outline" label={t('outbox.failed')} />;
  if (fraction)
    return (
      <Chip
        tone="brand"
        icon="cloud-upload-outline"
        label={t('outbox.sending', { percent: Math.round(fraction * 100) })}
      />
    );
  return <Chip tone="neutral" icon="cloud-offline-outline" label={t('outbox.queued')} />;
}

/** An item that the server has not accepted yet: queued, being uploaded, or refused. */
export function OutboxRow({ item, onEdit, ...rowProps }: OutboxRowProps): ReactNode {
  const { t } = useTranslation();
  const fraction = useUploadProgress(item.id);
  const label = t(fraction ? 'outbox.cancelUpload' : 'common.discard');
  // A pressable row cannot contain a button.
  const isInline = !item.errorCode && !rowProps.onPress;
  const discardButton = (
    <DialogButton
      isIconOnly={isInline}
      variant="dangerOutline"
      icon="trash-outline"
      label={label}
      renderDialog={(closeDialog) => (
        <DiscardDialog title={label} item={item} onClose={closeDialog} />
      )}
    />
  );
  return (
    <ListRow {...rowProps} chips={<OutboxChip item={item} />} trailing={isInline && discardButton}>
      {!isInline && (
        <>
          {item.errorCode && <Notice tone="danger" message={t(`errors.${item.errorCode}`)} />}
          {fraction !== undefined && <ProgressBar label={rowProps.title} fraction={fraction} />}
          <Row wraps>
            {discardButton}
            {onEdit && (
              <Button
                variant="secondary"
                icon="create-outline"
                label={t('common.edit')}
                onPress={onEdit}
              />
            )}
          </Row>
        </>
      )}
    </ListRow>
  );
}
