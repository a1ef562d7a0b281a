import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TONES, type Tone } from '@/constants/colors';
import { RADIUS, SIZE, SPACING } from '@/constants/layout';

import { Icon, type IconName } from './Icon';
import { layoutStyles } from './layoutStyles';
import { Text } from './Text';
import { useColors } from './theme';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

type BannerProps = {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
};

export function Banner({ tone, icon, title, message, action }: BannerProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  useAnnouncement(title);
  return (
    <View role="status" style={[styles.banner, { backgroundColor: colors[background] }]}>
      <View style={[styles.content, { flexBasis: message ? 220 : 160 }]}>
        <Icon name={icon} size={20} color={foreground} />
        <View style={layoutStyles.fill}>
          <Text variant="label" color={foreground}>
            {title}
          </Text>
          {message ? <Text variant="caption">{message}</Text> : null}
        </View>
      </View>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="label">{action.label}</Text>
        </Touchable>
      )}
    </View>
  );
}

export function ErrorBanner(props: Omit<BannerProps, 'tone' | 'icon'>): ReactElement {
  return <Banner tone="error" icon="alert-circle-outline" {...props} />;
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: SPACING.xs,
    borderRadius: RADIUS.card,
  },
  content: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.sm,
    padding: 10,
  },
  action: {
    justifyContent: 'center',
    minHeight: SIZE.touchTarget,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.input,
  },
});
