import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { DISABLED_OPACITY, SPACING } from '@/constants/layout';

import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { layoutStyles } from './layoutStyles';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ListRowProps = {
  title: string;
  subtitle?: string;
  /** Shown in a badge before a bold title. */
  icon?: IconName;
  tone?: Tone;
  /** Non-interactive content at the end of the row. */
  trailing?: ReactNode;
  trailingIcon?: IconName;
  /** A control of its own, placed beside the row's pressable area. */
  action?: ReactNode;
  isDisabled?: boolean;
  isExpanded?: boolean;
  onPress?: () => void;
  /** Non-interactive content below the subtitle. */
  children?: ReactNode;
};

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  trailing,
  trailingIcon,
  action,
  isDisabled,
  isExpanded,
  onPress,
  children,
}: ListRowProps): ReactElement {
  const contentStyle = [
    styles.content,
    Boolean(action) && styles.besideAction,
    isDisabled && styles.disabled,
  ];
  const content = (
    <>
      {icon && <IconBadge icon={icon} tone={tone} />}
      <View style={layoutStyles.fill}>
        <Text variant={icon ? 'rowTitle' : 'input'}>{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="mutedText" numberOfLines={3}>
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing}
      {trailingIcon && <Icon name={trailingIcon} size={20} color="mutedText" />}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          aria-expanded={isExpanded}
          disabled={isDisabled}
          onPress={onPress}
          style={contentStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  besideAction: { paddingRight: SPACING.xs },
  action: { paddingRight: SPACING.xs },
  disabled: { opacity: DISABLED_OPACITY },
});
