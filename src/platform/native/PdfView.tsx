import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';

import type { FileViewProps } from 'src/platform';

const FIT_WIDTH_POLICY = 0;

export function PdfView({
  uri,
  accessibilityLabel,
  style,
  onError,
}: FileViewProps) {
  return (
    // `Pdf` applies its style to two nested views, which would double margins.
    <View accessibilityLabel={accessibilityLabel} style={style}>
      <Pdf
        source={{ uri }}
        // The default, `true`, disables certificate validation.
        trustAllCerts={false}
        fitPolicy={FIT_WIDTH_POLICY}
        renderActivityIndicator={renderActivityIndicator}
        onError={() => onError()}
        style={styles.pdf}
      />
    </View>
  );
}

function renderActivityIndicator() {
  return <ActivityIndicator />;
}

const styles = StyleSheet.create({
  pdf: { flex: 1, backgroundColor: 'transparent' },
});
