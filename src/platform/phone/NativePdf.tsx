import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import { RotatedFrame } from '../RotatedFrame';
import type { PdfViewProps } from '../types';

/**
 * `uri` is always a local file: the library's own downloader is never used. `scale` is never set,
 * because each change reloads the document on Android.
 */
export function NativePdf({
  uri,
  password,
  quarterTurns,
  onStatusChange,
}: PdfViewProps): ReactNode {
  return (
    <RotatedFrame quarterTurns={quarterTurns}>
      <Pdf
        // The library fits the page to the view's width when it loads.
        key={quarterTurns}
        source={{ uri }}
        password={password}
        maxScale={5}
        fitPolicy={0}
        trustAllCerts={false}
        style={styles.pdf}
        onLoadComplete={(pageCount) => onStatusChange(pageCount > 0 ? 'displayed' : 'damaged')}
        onError={(error) => onStatusChange(/password/i.test(String(error)) ? 'locked' : 'damaged')}
      />
    </RotatedFrame>
  );
}

const styles = StyleSheet.create({ pdf: { flex: 1, backgroundColor: 'transparent' } });
