import { Suspense, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { useDevice } from '../../contexts/DeviceContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useRemoteFile } from '../../hooks/useRemoteFile';
import type { LocalFile, PdfFailure } from '../../platform/types';
import type { RemoteFile } from '../../services/fileCache';
import { radii } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Column, Row } from '../ui/Layout';
import { QueryView, Skeleton } from '../ui/QueryView';
import { PasswordPrompt } from './PasswordPrompt';

const MAX_ZOOM = 4;

function RotatedImage({
  uri,
  quarterTurns,
  onError,
}: {
  uri: string;
  quarterTurns: number;
  onError(): void;
}): ReactNode {
  const { t } = useTranslation();
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });
  const size = quarterTurns % 2 === 0 ? { width, height } : { width: height, height: width };
  return (
    <View style={styles.imageFrame} onLayout={(event) => setLayout(event.nativeEvent.layout)}>
      <Image
        source={{ uri }}
        aria-label={t('viewer.image')}
        resizeMode="contain"
        // Android would otherwise decode a local file at screen size, too coarse to zoom into.
        resizeMethod="scale"
        onError={onError}
        style={[styles.image, size, { transform: [{ rotate: `${quarterTurns * 90}deg` }] }]}
      />
    </View>
  );
}

interface FileViewerProps {
  uri: string;
  mimeType: string;
  /** Replaces the rotation of the view, for a caller that rotates the file itself. */
  onRotate?(): void;
}

/** Fills its parent with a local image or PDF. */
export function FileViewer({ uri, mimeType, onRotate }: FileViewerProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { PdfView, ZoomArea, hasPdfPinchZoom } = useDevice();
  const [zoom, setZoom] = useState(1);
  const [quarterTurns, setQuarterTurns] = useState(0);
  const [password, setPassword] = useState('');
  const [failure, setFailure] = useState<PdfFailure>();
  const isPdf = mimeType === 'application/pdf';

  function tryPassword(typedPassword: string): void {
    setPassword(typedPassword);
    setFailure(undefined);
  }

  if (failure === 'password')
    return <PasswordPrompt wasIncorrect={password !== ''} onSubmit={tryPassword} />;
  if (failure)
    return (
      <EmptyState icon="alert-circle-outline" tone="danger" title={t('errors.FILE_DAMAGED')} />
    );
  return (
    <Column grows gap="sm">
      <View style={[styles.canvas, { backgroundColor: colors.inset, borderColor: colors.divider }]}>
        <Suspense fallback={<Skeleton />}>
          {isPdf ? (
            <PdfView uri={uri} password={password} zoom={zoom} onFailure={setFailure} />
          ) : (
            <ZoomArea zoom={zoom}>
              <RotatedImage
                uri={uri}
                quarterTurns={quarterTurns}
                onError={() => setFailure('damaged')}
              />
            </ZoomArea>
          )}
        </Suspense>
      </View>
      {!(isPdf && hasPdfPinchZoom) && (
        <Row style={styles.toolbar}>
          <Button
            isIconOnly
            variant="secondary"
            icon="remove"
            label={t('viewer.zoomOut')}
            isDisabled={zoom === 1}
            onPress={() => setZoom(zoom - 1)}
          />
          <Button
            isIconOnly
            variant="secondary"
            icon="add"
            label={t('viewer.zoomIn')}
            isDisabled={zoom === MAX_ZOOM}
            onPress={() => setZoom(zoom + 1)}
          />
          {!isPdf && (
            <Button
              variant="secondary"
              icon="reload-outline"
              label={t('viewer.rotate')}
              onPress={onRotate ?? (() => setQuarterTurns(quarterTurns + 1))}
            />
          )}
        </Row>
      )}
    </Column>
  );
}

export function FilePreview({ file, onRotate }: { file: LocalFile; onRotate?(): void }): ReactNode {
  return (
    <View style={styles.preview}>
      <FileViewer {...file} onRotate={onRotate} />
    </View>
  );
}

export function RemoteFileViewer({
  mimeType,
  ...file
}: RemoteFile & { mimeType: string }): ReactNode {
  return (
    <QueryView query={useRemoteFile(file)}>
      {(uri) => <FileViewer uri={uri} mimeType={mimeType} />}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, borderRadius: radii.md, borderWidth: 1, overflow: 'hidden' },
  imageFrame: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  image: { position: 'absolute' },
  preview: { minHeight: 270 },
  toolbar: { justifyContent: 'center' },
});
