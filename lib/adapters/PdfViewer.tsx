import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';

import type { PdfViewerProps } from '@/lib/ports/printing';

// Memoized because Android redraws the document after each prop update.
export const PdfViewer = memo(function PdfViewer({
  uri,
  onPageChange,
  onError,
}: PdfViewerProps): ReactElement {
  return (
    <Pdf
      key={uri}
      source={{ uri }}
      style={styles.viewer}
      fitPolicy={0}
      spacing={12}
      onPageChanged={(pageNumber) => onPageChange(pageNumber)}
      onError={onError}
    />
  );
});

const styles = StyleSheet.create({ viewer: { flex: 1, backgroundColor: 'transparent' } });
