import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useServices } from '@/components/app/contexts';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/components/ui/theme';

// A thumbnail has a fixed size.
const PLACEHOLDER_MAX_FONT_SCALE = 1.2;

type StoredImageViewProps = {
  filePath: string;
  label: string;
  fit: 'cover' | 'contain';
  style: StyleProp<ViewStyle>;
};

/** An image from the document directory, or a labelled placeholder if its file cannot be read. */
export function StoredImageView({
  filePath,
  label,
  fit,
  style,
}: StoredImageViewProps): ReactElement {
  const { documentFiles } = useServices();
  const colors = useColors();
  const [failedPath, setFailedPath] = useState<string | null>(null);
  if (failedPath === filePath) {
    return (
      <View style={[style, layoutStyles.center, { backgroundColor: colors.mutedSurface }]}>
        <Text
          variant="caption"
          color="mutedText"
          align="center"
          maxFontSizeMultiplier={PLACEHOLDER_MAX_FONT_SCALE}
        >
          Image missing
        </Text>
      </View>
    );
  }
  return (
    <View style={[styles.frame, style]}>
      <Image
        accessibilityLabel={label}
        source={{ uri: documentFiles.getUri(filePath) }}
        contentFit={fit}
        cachePolicy="memory"
        style={layoutStyles.fill}
        onError={() => setFailedPath(filePath)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
