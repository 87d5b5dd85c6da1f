import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { isAwaitingDecision } from '../../../contracts/documentRules';
import type { KycDocument } from '../../../contracts/schemas/documents';
import { DocumentStatusChip } from '../../components/documents/DocumentStatusChip';
import { FileViewer } from '../../components/documents/FileViewer';
import { UserRow } from '../../components/staff/UserRow';
import { AppText } from '../../components/ui/AppText';
import { DialogButton } from '../../components/ui/ConfirmDialog';
import { Column, Row } from '../../components/ui/Layout';
import { Notice } from '../../components/ui/Notice';
import { QueryView } from '../../components/ui/QueryView';
import { TaskButton } from '../../components/ui/TaskButton';
import { useAccount } from '../../contexts/AccountContext';
import { useDocument, useDocumentActions } from '../../hooks/useDocuments';
import { useRemoteFile } from '../../hooks/useRemoteFile';
import { useTask } from '../../hooks/useTask';
import { useUser } from '../../hooks/useUsers';
import { spacing } from '../../theme/tokens';
import { describeDocument } from '../documents/describeDocument';
import { RejectionDialog } from './RejectionDialog';

/** Keeps the second half of a double tap from approving the next document unseen. */
const MIN_VIEWING_MS = 800;

function ReviewContent({
  document,
  onDecided,
}: {
  document: KycDocument;
  onDecided(): void;
}): ReactNode {
  const { t } = useTranslation();
  const isOwn = useAccount().user.id === document.userId;
  const { data: driver } = useUser(document.userId);
  const { startReview, reviewDocument } = useDocumentActions();
  const { runTask: markUnderReview } = useTask(() => startReview(document.id));
  const handleOpened = useEffectEvent(
    () => document.status === 'uploaded' && !isOwn && markUnderReview(),
  );
  useEffect(() => void handleOpened(), []);

  const file = useRemoteFile({ resource: 'documents', id: document.id });
  const [hasBeenSeen, setHasBeenSeen] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasBeenSeen(file.data !== undefined), MIN_VIEWING_MS);
    return () => clearTimeout(timer);
  }, [file.data]);

  return (
    <View style={styles.columns}>
      <View style={styles.viewer}>
        <QueryView query={file}>
          {(uri) => <FileViewer uri={uri} mimeType={document.mimeType} />}
        </QueryView>
      </View>
      <Column gap="sm" style={styles.details}>
        <Row wraps>
          <AppText variant="title" role="heading" aria-level={2}>
            {describeDocument(t, document)}
          </AppText>
          <View>
            <DocumentStatusChip status={document.status} />
          </View>
        </Row>
        {driver && (
          <UserRow user={driver} onPress={() => router.navigate(`/driver/${driver.id}`)} />
        )}
        {isOwn && <Notice message={t('errors.OWN_RECORD')} />}
        {driver && !isOwn && isAwaitingDecision(document.status) && (
          <Row wraps>
            <DialogButton
              grows
              variant="dangerOutline"
              label={t('review.reject')}
              renderDialog={(closeDialog) => (
                <RejectionDialog
                  onReject={(reasons) =>
                    reviewDocument(document.id, { decision: 'reject', ...reasons }).then(onDecided)
                  }
                  onClose={closeDialog}
                />
              )}
            />
            <TaskButton
              grows
              label={t('review.approve')}
              isDisabled={!hasBeenSeen}
              successMessage={t('review.approved')}
              onPress={() => reviewDocument(document.id, { decision: 'approve' }).then(onDecided)}
            />
          </Row>
        )}
      </Column>
    </View>
  );
}

export function ReviewPanel({
  documentId,
  onDecided,
}: {
  documentId: string;
  onDecided(): void;
}): ReactNode {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <QueryView query={useDocument(documentId)}>
        {(document) => <ReviewContent document={document} onDecided={onDecided} />}
      </QueryView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.md },
  columns: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
    gap: 12,
  },
  viewer: { flexGrow: 20, flexBasis: 280, minHeight: 330 },
  details: { flexGrow: 1, flexBasis: 236 },
});
