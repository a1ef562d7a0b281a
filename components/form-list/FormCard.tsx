import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/components/app/contexts';
import { FormStatusChips } from '@/components/form-common/FormStatusChips';
import { RowCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { SIZE, SPACING } from '@/constants/layout';
import { formatRecentInstant } from '@/lib/domain/dates';
import type { FormSummary } from '@/lib/domain/form/form';

type FormCardProps = {
  form: FormSummary;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  isDisabled: boolean;
  onPress: () => void;
  onLongPress: () => void;
};

export function FormCard({
  form,
  isSelected,
  isDisabled,
  onPress,
  onLongPress,
}: FormCardProps): ReactElement {
  const { locale, getCurrentTime } = useServices();
  const colors = useColors();
  return (
    <RowCard style={isSelected && { borderColor: colors.accent }}>
      <Touchable
        role={isSelected === undefined ? 'button' : 'checkbox'}
        aria-checked={isSelected}
        disabled={isDisabled}
        onPress={onPress}
        onLongPress={onLongPress}
        style={styles.content}
      >
        {isSelected === undefined ? (
          <IconBadge icon={`${form.templateIcon}-outline`} />
        ) : (
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={SIZE.iconBadge}
            color={isSelected ? 'accentText' : 'border'}
          />
        )}
        <View style={layoutStyles.fill}>
          <Text variant="rowTitle" numberOfLines={2}>
            {form.title}
          </Text>
          <View style={[layoutStyles.row, styles.captionRow]}>
            <Text variant="caption" color="mutedText" numberOfLines={1} style={layoutStyles.fill}>
              {form.templateName}
            </Text>
            <Text variant="caption" color="mutedText">
              {formatRecentInstant(form.createdAt, getCurrentTime(), locale)}
            </Text>
          </View>
          <FormStatusChips
            status={form.status}
            missingCount={form.missingRequiredCount}
            flaggedCount={form.flaggedCount}
          />
        </View>
      </Touchable>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  captionRow: { marginBottom: SPACING.sm },
});
