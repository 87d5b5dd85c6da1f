import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasBackSide } from '../../../contracts/documentRules';
import { DOCUMENT_SIDES, type DocumentSide, type DocumentType } from '../../../contracts/enums';
import { DocumentDrawing } from '../../components/documents/DocumentDrawing';
import { FilePreview } from '../../components/documents/FileViewer';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ChoiceGroup } from '../../components/ui/ChoiceGroup';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { Row } from '../../components/ui/Layout';
import { ErrorNotice } from '../../components/ui/Notice';
import { TaskButton } from '../../components/ui/TaskButton';
import { useDevice } from '../../contexts/DeviceContext';
import { useOutboxActions } from '../../hooks/useOutbox';
import { usePickedFile } from '../../hooks/usePickedFile';
import { toClientError } from '../../utils/clientError';

interface UploadPanelProps {
  userId: string;
  docType: DocumentType;
  /** The side whose photo was being taken when the system killed the app. */
  recoveredSide?: DocumentSide;
  suggestedSide: DocumentSide;
}

export function UploadPanel({
  userId,
  docType,
  recoveredSide,
  suggestedSide,
}: UploadPanelProps): ReactNode {
  const { t } = useTranslation();
  const { openSystemSettings } = useDevice();
  const [chosenSide, setChosenSide] = useState(recoveredSide);
  const { file, error, pendingSource, pickFile, clearFile } = usePickedFile();
  const { enqueueItem } = useOutboxActions('documents');
  const target = {
    userId,
    docType,
    documentSide: chosenSide ?? (file?.mimeType === 'application/pdf' ? 'front' : suggestedSide),
  };

  useEffect(() => {
    if (recoveredSide) pickFile({ source: 'recovery' });
  }, [recoveredSide, pickFile]);

  const sideChoice = hasBackSide(docType) && (
    <ChoiceGroup
      label={t('documents.side')}
      values={DOCUMENT_SIDES}
      selected={target.documentSide}
      getLabel={(side) => t(`documents.sides.${side}`)}
      onSelect={setChosenSide}
    />
  );

  return (
    <Card>
      <Row wraps gap="md" style={{ justifyContent: 'center' }}>
        <DocumentDrawing docType={docType} />
        <AppText variant="small" style={{ flexGrow: 1, flexBasis: 140 }}>
          {t(`documents.tips.${docType}`)}
        </AppText>
      </Row>
      <AppText variant="strong" role="heading" aria-level={2}>
        {t('documents.upload')}
      </AppText>
      {sideChoice}
      <Button
        icon="camera-outline"
        label={t('documents.camera')}
        isBusy={pendingSource === 'camera'}
        onPress={() => pickFile({ source: 'camera', target })}
      />
      <Row wraps>
        <Button
          grows
          variant="secondary"
          icon="images-outline"
          label={t('documents.gallery')}
          isBusy={pendingSource === 'gallery'}
          onPress={() => pickFile({ source: 'gallery', target })}
        />
        <Button
          grows
          variant="secondary"
          icon="document-outline"
          label={t('documents.pdf')}
          onPress={() => pickFile({ source: 'pdf' })}
        />
      </Row>
      <ErrorNotice error={error} />
      {error && toClientError(error).code === 'CAMERA_DENIED' && openSystemSettings && (
        <TaskButton
          variant="secondary"
          label={t('common.openSettings')}
          onPress={openSystemSettings}
        />
      )}
      {file && (
        <ConfirmDialog
          title={t('documents.previewQuestion')}
          confirmLabel={t('documents.send')}
          onConfirm={() => enqueueItem(target, file).then(() => setChosenSide(undefined))}
          onClose={clearFile}
        >
          {sideChoice}
          <FilePreview
            file={file}
            onRotate={() => pendingSource ?? pickFile({ source: 'rotation', photo: file })}
          />
        </ConfirmDialog>
      )}
    </Card>
  );
}
