import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TONES, type Tone } from '@/constants/colors';
import { RADIUS, SIZE } from '@/constants/layout';

import { Icon, type IconName } from './Icon';
import { layoutStyles } from './layoutStyles';
import { useColors } from './theme';

type IconBadgeProps = { icon: IconName; tone?: Tone; size?: number };

export function IconBadge({
  icon,
  tone = 'accent',
  size = SIZE.iconBadge,
}: IconBadgeProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  return (
    <View
      style={[
        layoutStyles.center,
        {
          width: size,
          height: size,
          borderRadius: RADIUS.pill,
          backgroundColor: colors[background],
        },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.53)} color={foreground} />
    </View>
  );
}
