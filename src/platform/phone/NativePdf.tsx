import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewProps } from '../types';

/**
 * `uri` is always a local file: the library's own downloader is never used. `scale` is never set,
 * because each change reloads the document on Android.
 */
export function NativePdf({ uri, password, onFailure }: PdfViewProps): ReactNode {
  return (
    <Pdf
      source={{ uri }}
      password={password}
      maxScale={5}
      fitPolicy={0}
      trustAllCerts={false}
      style={styles.pdf}
      onError={(error) => onFailure(/password/i.test(String(error)) ? 'password' : 'damaged')}
    />
  );
}

const styles = StyleSheet.create({ pdf: { flex: 1, backgroundColor: 'transparent' } });
