import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewerProps } from '../app/device/pdf-service';

export function PdfViewer({
  uri,
  accessibilityLabel,
  onError,
}: PdfViewerProps): ReactElement {
  // The wrapper is not `accessible`, so that VoiceOver can reach the PDF's text.
  return (
    <View accessibilityLabel={accessibilityLabel} style={styles.fill}>
      <Pdf
        source={{ uri }}
        trustAllCerts={false}
        renderActivityIndicator={() => <ActivityIndicator />}
        onError={onError}
        style={styles.fill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, backgroundColor: 'transparent' },
});
