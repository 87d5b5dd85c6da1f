import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isAwaitingDecision } from '../../../contracts/documentRules';
import type { KycDocument } from '../../../contracts/schemas/documents';
import { DocumentStatusChip } from '../../components/documents/DocumentStatusChip';
import { ConfirmButton } from '../../components/ui/ConfirmDialog';
import { Row } from '../../components/ui/Layout';
import { ListRow } from '../../components/ui/ListRow';
import { useAccount } from '../../contexts/AccountContext';
import { useDocumentActions } from '../../hooks/useDocuments';
import { formatDate, joinCaption } from '../../utils/format';
import { describeFile, describeRejection } from './describeDocument';

export function DocumentFileRow({ document }: { document: KycDocument }): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { deleteDocument } = useDocumentActions();
  const { id, mimeType, status } = document;
  const isOwn = document.userId === user.id;
  return (
    <ListRow
      icon={mimeType === 'application/pdf' ? 'document-outline' : 'image-outline'}
      title={describeFile(t, document)}
      caption={joinCaption(formatDate(t, document.uploadedAt), describeRejection(t, document))}
      chips={<DocumentStatusChip status={status} />}
      onPress={() =>
        router.navigate(
          !isOwn && isAwaitingDecision(status)
            ? `/review/${id}?isSingle=true`
            : { pathname: `/file/${id}`, params: { resource: 'documents', mimeType } },
        )
      }
    >
      {(status !== 'approved' || !isOwn) && (
        <Row>
          <ConfirmButton
            variant="dangerOutline"
            icon="trash-outline"
            label={t('documents.delete')}
            message={t('documents.deleteQuestion')}
            onConfirm={() => deleteDocument(id)}
          />
        </Row>
      )}
    </ListRow>
  );
}
