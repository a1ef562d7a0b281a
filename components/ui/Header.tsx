import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BORDER_WIDTH, SIZE, SPACING } from '@/constants/layout';
import { BAR_MAX_FONT_SCALE } from '@/constants/typography';

import { FloatingBar } from './FloatingBar';
import { IconButton } from './IconButton';
import { Text } from './Text';

type HeaderProps = {
  title: string;
  onBack?: () => void;
  onClose?: () => void;
  actions?: ReactNode;
  /** Shown inside the bar, below the title. */
  children?: ReactNode;
};

export function Header({ title, onBack, onClose, actions, children }: HeaderProps): ReactElement {
  const isTopLevel = !onBack && !onClose;
  return (
    <FloatingBar>
      <View style={styles.row}>
        {onBack && <IconButton icon="chevron-back" label="Back" onPress={onBack} />}
        {onClose && <IconButton icon="close" label="Close" onPress={onClose} />}
        <Text
          role="heading"
          variant={isTopLevel ? 'screenTitle' : 'heading'}
          numberOfLines={1}
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={[styles.title, isTopLevel && styles.topLevelTitle]}
        >
          {title}
        </Text>
        {actions}
      </View>
      {children}
    </FloatingBar>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZE.header - 2 * BORDER_WIDTH.card,
    paddingLeft: 2,
    paddingRight: 6,
  },
  title: { flex: 1, marginRight: SPACING.xs },
  topLevelTitle: { marginLeft: SPACING.lg },
});
