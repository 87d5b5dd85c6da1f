import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../contexts/AccountContext';
import { useUploadProgress } from '../../hooks/useOutbox';
import type { OutboxItem } from '../../services/outbox/outboxStorage';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { ConfirmButton } from '../ui/ConfirmDialog';
import { Row } from '../ui/Layout';
import { ListRow, type ListRowProps } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { ProgressBar } from '../ui/ProgressBar';

interface OutboxRowProps extends Pick<ListRowProps, 'icon' | 'title' | 'caption'> {
  item: OutboxItem;
  onEdit?(): void;
}

export function OutboxChip({ item }: { item: OutboxItem }): ReactNode {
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
  const { outbox } = useAccount();
  const fraction = useUploadProgress(item.id);
  const discardButton = (
    <ConfirmButton
      isIconOnly={!item.errorCode}
      variant="dangerOutline"
      icon="trash-outline"
      label={t('common.discard')}
      message={t('outbox.discardQuestion')}
      onConfirm={() => outbox.discardItem(item.id)}
    />
  );
  return (
    <ListRow
      {...rowProps}
      chips={<OutboxChip item={item} />}
      trailing={!item.errorCode && !fraction && discardButton}
    >
      {item.errorCode ? (
        <>
          <Notice tone="danger" message={t(`errors.${item.errorCode}`)} />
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
      ) : (
        fraction !== undefined && <ProgressBar label={rowProps.title} fraction={fraction} />
      )}
    </ListRow>
  );
}
