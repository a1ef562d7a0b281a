import { useCallback, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useServices, useViews } from '@/components/app/contexts';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { useContentPadding } from '@/components/ui/ScreenScrollView';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/components/ui/theme';
import { BORDER_WIDTH, RADIUS, SHADOW } from '@/constants/layout';
import { BAR_MAX_FONT_SCALE } from '@/constants/typography';
import { MAX_PDF_SCALE } from '@/lib/ports/printing';
import { recordError } from '@/lib/services/diagnostics';

/** The viewer with its page indicator and zoom buttons. Use `uri` as the key, to reset them. */
export function PdfPages({ uri, pageCount }: { uri: string; pageCount: number }): ReactElement {
  const context = useServices();
  const { PdfViewer } = useViews();
  const colors = useColors();
  const { paddingBottom } = useContentPadding();
  const [pageNumber, setPageNumber] = useState(1);
  const [scale, setScale] = useState(1);
  const [hasViewerFailed, setHasViewerFailed] = useState(false);

  const handleError = useCallback(
    (error: unknown) => {
      setHasViewerFailed(true);
      void recordError(context, 'viewPdf', error);
    },
    [context]
  );

  if (hasViewerFailed) {
    return (
      <ScrollView contentContainerStyle={[styles.failure, { paddingBottom }]}>
        <EmptyState
          icon="eye-off-outline"
          tone="warning"
          title="The pages can't be shown here"
          message="Your PDF is ready. Only this preview didn't load."
          action={{
            label: 'Reload preview',
            variant: 'tonal',
            onPress: () => setHasViewerFailed(false),
          }}
        />
      </ScrollView>
    );
  }
  return (
    <View style={layoutStyles.fill}>
      <PdfViewer uri={uri} scale={scale} onPageChange={setPageNumber} onError={handleError} />
      <View
        style={[
          styles.controls,
          { bottom: paddingBottom, backgroundColor: colors.bar, borderColor: colors.outline },
        ]}
      >
        <IconButton
          icon="remove"
          label="Zoom out"
          isDisabled={scale === 1}
          onPress={() => setScale(scale - 1)}
        />
        <Text variant="captionBold" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
          {`Page ${pageNumber} of ${pageCount}`}
        </Text>
        <IconButton
          icon="add"
          label="Zoom in"
          isDisabled={scale === MAX_PDF_SCALE}
          onPress={() => setScale(scale + 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { flexGrow: 1 },
  controls: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: BORDER_WIDTH.chip,
    boxShadow: SHADOW.bar,
  },
});
