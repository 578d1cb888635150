import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewProps } from './Device';
import { absoluteUri } from './paths';

export function PdfView({ uri, onError }: PdfViewProps): ReactElement {
  return (
    <Pdf
      source={{ uri: absoluteUri(uri) }}
      trustAllCerts={false}
      onError={onError}
      style={styles.view}
    />
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, backgroundColor: 'transparent' },
});
