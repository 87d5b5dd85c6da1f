import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getCurrentDocuments, hasBackSide } from '../../../contracts/documentRules';
import { DOCUMENT_SIDES, DOCUMENT_TYPES } from '../../../contracts/enums';
import { OutboxRow } from '../../components/account/OutboxRow';
import { Notice } from '../../components/ui/Notice';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { SpeakButton } from '../../components/ui/SpeakButton';
import { UserRow } from '../../components/staff/UserRow';
import { useAccount } from '../../contexts/AccountContext';
import { useDocuments } from '../../hooks/useDocuments';
import { useOutboxItems } from '../../hooks/useOutbox';
import { useUser } from '../../hooks/useUsers';
import { joinCaption } from '../../utils/format';
import { describeFile, describeRejection, describeSide } from './describeDocument';
import { DocumentFileRow } from './DocumentFileRow';
import { UploadPanel } from './UploadPanel';

function OwnerRow({ userId }: { userId: string }): ReactNode {
  const { data: user } = useUser(userId);
  return user && <UserRow user={user} />;
}

/** Staff open it with a driver's `userId` to upload or remove files for them. */
export function DocumentDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
  const params = useLocalSearchParams<{
    docType: string;
    userId?: string;
    recoveredSide?: string;
  }>();
  const userId = (user.role === 'staff' && params.userId) || user.id;
  const docType = DOCUMENT_TYPES.find((candidate) => candidate === params.docType);
  const query = useDocuments({ userId });
  const unsentItems = useOutboxItems('documents').filter(
    ({ fields }) => fields.userId === userId && fields.docType === docType,
  );
  if (!docType) return <Redirect href="/" />;
  const currentDocuments = getCurrentDocuments(query.data ?? [], docType);
  const rejections = currentDocuments.filter((document) => document.status === 'rejected');
  const unsentFiles = unsentItems.map(({ fields, file }) => ({
    documentSide: fields.documentSide,
    mimeType: file?.mimeType,
  }));
  const providedFiles = [
    ...currentDocuments.filter((document) => document.status !== 'rejected'),
    ...unsentFiles,
  ];
  const needsBackSide =
    hasBackSide(docType) &&
    providedFiles.length > 0 &&
    providedFiles.every(
      (file) => file.documentSide === 'front' && file.mimeType !== 'application/pdf',
    );

  const header = (
    <>
      {userId !== user.id && <OwnerRow userId={userId} />}
      {rejections.map((document) => {
        const message = t('documents.rejection', {
          reason: joinCaption(describeSide(t, document), describeRejection(t, document)),
        });
        return (
          <Notice key={document.id} tone="danger" message={message}>
            <SpeakButton text={message} />
          </Notice>
        );
      })}
      <UploadPanel
        userId={userId}
        docType={docType}
        recoveredSide={DOCUMENT_SIDES.find((side) => side === params.recoveredSide)}
        suggestedSide={needsBackSide ? 'back' : 'front'}
      />
      {unsentItems.map((item) => (
        <OutboxRow
          key={item.id}
          item={item}
          icon="document-outline"
          title={describeFile(t, {
            docType,
            documentSide: item.fields.documentSide,
            mimeType: item.file?.mimeType,
          })}
        />
      ))}
    </>
  );
  return (
    <Screen title={t(`documents.types.${docType}`)}>
      <PagedList
        header={header}
        query={{ ...query, data: query.data?.filter((document) => document.docType === docType) }}
        emptyState={null}
        renderItem={(document) => <DocumentFileRow document={document} />}
      />
    </Screen>
  );
}
