import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';

import { SPACING } from '@/constants/layout';
import { MAX_PDF_SCALE, type PdfViewerProps } from '@/lib/ports/printing';

const FIT_WIDTH_POLICY = 0;

// Memoized because Android redraws the document after each prop update.
export const PdfViewer = memo(function PdfViewer({
  uri,
  scale,
  onPageChange,
  onError,
}: PdfViewerProps): ReactElement {
  return (
    <Pdf
      key={uri}
      source={{ uri }}
      style={styles.viewer}
      fitPolicy={FIT_WIDTH_POLICY}
      scale={scale}
      maxScale={MAX_PDF_SCALE}
      spacing={SPACING.md}
      onPageChanged={(pageNumber) => onPageChange(pageNumber)}
      onError={onError}
    />
  );
});

const styles = StyleSheet.create({ viewer: { flex: 1, backgroundColor: 'transparent' } });
