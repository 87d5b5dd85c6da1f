import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { parseNote } from '../../../contracts/fields';
import type {
  BroadcastAudience,
  BroadcastKind,
  BroadcastPreview,
} from '../../../contracts/schemas/broadcasts';
import { AppText } from '../../components/ui/AppText';
import { Chip } from '../../components/ui/Chip';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { Column, Row } from '../../components/ui/Layout';
import { Notice } from '../../components/ui/Notice';
import { QueryView } from '../../components/ui/QueryView';
import { TextField } from '../../components/ui/TextField';
import { useBroadcast } from '../../hooks/useBroadcast';
import { formatNumber } from '../../utils/format';

interface RecipientSummaryProps {
  kind: BroadcastKind;
  preview: BroadcastPreview;
}

function RecipientSummary({ kind, preview }: RecipientSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { recipientCount: count, skippedCount, sendsSms, unavailableReason } = preview;
  if (unavailableReason)
    return <Notice tone="warning" message={t(`broadcast.unavailable.${unavailableReason}`)} />;
  return (
    <Column gap="sm">
      <AppText variant="heading" tone={count > 0 ? 'brand' : 'neutral'} aria-live="polite">
        {count > 0
          ? t('broadcast.recipients', { count, number: formatNumber(count) })
          : t('broadcast.noRecipients')}
      </AppText>
      {count > 0 && (
        <Row wraps gap="xs">
          {sendsSms && <Chip tone="brand" icon="chatbox-outline" label={t('broadcast.bySms')} />}
          {kind !== 'invitation' && (
            <Chip tone="brand" icon="notifications-outline" label={t('broadcast.inInbox')} />
          )}
        </Row>
      )}
      {skippedCount > 0 && (
        <Notice
          tone="neutral"
          message={t('broadcast.skipped', { number: formatNumber(skippedCount) })}
        />
      )}
    </Column>
  );
}

interface BroadcastDialogProps {
  audience: BroadcastAudience;
  audienceName: string;
  initialText: string;
  /** Receives the unsent text of a notice. */
  onDraftChange(text: string): void;
  onClose(): void;
}

export function BroadcastDialog({
  audience,
  audienceName,
  initialText,
  onDraftChange,
  onClose,
}: BroadcastDialogProps): ReactNode {
  const { t } = useTranslation();
  const { preview, sendBroadcast } = useBroadcast(audience);
  const [typedText, setTypedText] = useState(initialText);
  const { kind } = audience;
  const text = kind === 'notice' ? parseNote(typedText) : undefined;
  const hasRecipients = Boolean(preview.data?.recipientCount) && !preview.data?.unavailableReason;

  return (
    <ConfirmDialog
      title={t(`broadcast.actions.${kind}`)}
      confirmLabel={t('broadcast.send')}
      successMessage={t('broadcast.sent')}
      isConfirmDisabled={!hasRecipients || (kind === 'notice' && !text)}
      onConfirm={async () => {
        await sendBroadcast(text ?? undefined);
        if (text) onDraftChange('');
      }}
      onClose={onClose}
    >
      <Column gap="none">
        <AppText variant="strong">{audienceName}</AppText>
        <AppText variant="small">{t(`broadcast.audiences.${kind}`)}</AppText>
      </Column>
      <QueryView query={preview}>
        {(data) => <RecipientSummary kind={kind} preview={data} />}
      </QueryView>
      {kind === 'notice' && (
        <TextField
          multiline
          numberOfLines={3}
          textAlignVertical="top"
          label={t('broadcast.text')}
          value={typedText}
          errorMessage={text === null ? t('fieldErrors.note') : undefined}
          onChangeText={(value) => {
            setTypedText(value);
            onDraftChange(value);
          }}
        />
      )}
    </ConfirmDialog>
  );
}
