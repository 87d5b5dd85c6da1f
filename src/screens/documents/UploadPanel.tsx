import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { hasBackSide } from '../../../contracts/documentRules';
import { DOCUMENT_SIDES, type DocumentSide, type DocumentType } from '../../../contracts/enums';
import { DocumentDrawing } from '../../components/documents/DocumentDrawing';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Row } from '../../components/ui/Layout';
import { ErrorNotice } from '../../components/ui/Notice';
import { Section } from '../../components/ui/Section';
import { TaskButton } from '../../components/ui/TaskButton';
import { useDevice } from '../../contexts/DeviceContext';
import { usePickedFile } from '../../hooks/usePickedFile';
import type { UploadTarget } from '../../services/pendingCapture';
import { toClientError } from '../../utils/clientError';
import { PreviewDialog } from './PreviewDialog';

const SOURCE_ICONS = {
  camera: 'camera-outline',
  gallery: 'images-outline',
  pdf: 'document-outline',
} as const;
type UploadSource = keyof typeof SOURCE_ICONS;
/** `whole` is the only slot of a one-sided type, and the PDF slot of a two-sided one. */
type UploadSlot = DocumentSide | 'whole';

interface UploadPanelProps {
  userId: string;
  docType: DocumentType;
  /** The side whose photo was being taken when the system killed the app. */
  recoveredSide?: DocumentSide;
  renderSideStatus(side: DocumentSide): ReactNode;
}

export function UploadPanel({
  userId,
  docType,
  recoveredSide,
  renderSideStatus,
}: UploadPanelProps): ReactNode {
  const { t } = useTranslation();
  const { openSystemSettings } = useDevice();
  const [activeSlot, setActiveSlot] = useState<UploadSlot>(
    (hasBackSide(docType) && recoveredSide) || 'whole',
  );
  const { file, error, pendingSource, pickFile, clearFile } = usePickedFile();

  useEffect(() => {
    if (recoveredSide) pickFile({ source: 'recovery' });
  }, [recoveredSide, pickFile]);

  function getTarget(slot: UploadSlot): UploadTarget {
    return { userId, docType, documentSide: slot === 'back' ? 'back' : 'front' };
  }

  function openPicker(slot: UploadSlot, source: UploadSource): void {
    setActiveSlot(slot);
    pickFile(source === 'pdf' ? { source } : { source, target: getTarget(slot) });
  }

  function renderSources(slot: UploadSlot, sources: UploadSource[]): ReactNode {
    const slotError = slot === activeSlot ? error : null;
    return (
      <>
        <Row wraps>
          {sources.map((source) => (
            <Button
              key={source}
              grows
              variant={source === 'camera' ? 'primary' : 'secondary'}
              icon={SOURCE_ICONS[source]}
              label={t(`documents.${source}`)}
              isBusy={slot === activeSlot && source === pendingSource}
              // A photo that is still being encoded belongs to `activeSlot`.
              isDisabled={slot !== activeSlot && pendingSource !== undefined}
              onPress={() => openPicker(slot, source)}
            />
          ))}
        </Row>
        <ErrorNotice error={slotError} />
        {slotError && toClientError(slotError).code === 'CAMERA_DENIED' && openSystemSettings && (
          <TaskButton
            variant="secondary"
            label={t('common.openSettings')}
            onPress={openSystemSettings}
          />
        )}
      </>
    );
  }

  return (
    <>
      <Card>
        <Row wraps gap="md" style={{ justifyContent: 'center' }}>
          <DocumentDrawing docType={docType} />
          <AppText variant="small" style={{ flexGrow: 1, flexBasis: 140 }}>
            {t(`documents.tips.${docType}`)}
          </AppText>
        </Row>
        {!hasBackSide(docType) && (
          <Section title={t('documents.upload')}>
            {renderSources('whole', ['camera', 'gallery', 'pdf'])}
          </Section>
        )}
      </Card>
      {hasBackSide(docType) && (
        <Section title={t('documents.upload')}>
          {DOCUMENT_SIDES.map((side) => (
            <View key={side} role="group" aria-label={t(`documents.sides.${side}`)}>
              <Card>
                <Row wraps style={{ justifyContent: 'space-between' }}>
                  <AppText variant="strong">{t(`documents.sides.${side}`)}</AppText>
                  {renderSideStatus(side)}
                </Row>
                {renderSources(side, ['camera', 'gallery'])}
              </Card>
            </View>
          ))}
          <Card>
            <AppText variant="strong">{t('documents.bothSides')}</AppText>
            {renderSources('whole', ['pdf'])}
          </Card>
        </Section>
      )}
      {file && (
        <PreviewDialog
          file={file}
          target={getTarget(activeSlot)}
          isRotating={pendingSource === 'rotation'}
          onRotatePhoto={() => pickFile({ source: 'rotation', photo: file })}
          onClose={clearFile}
        />
      )}
    </>
  );
}
