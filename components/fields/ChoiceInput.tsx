import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip, CHIP_ICON_WIDTH } from '@/components/ui/Chip';
import type { IconName } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { SearchBox } from '@/components/ui/SearchBox';
import { Text } from '@/components/ui/Text';
import { foldText } from '@/lib/domain/text';

import type { InputProps } from './inputProps';

const COLLAPSED_OPTION_COUNT = 10;
const OPTION_PADDING = 11;

/** An option has the same width in both states, so that a tap never moves the other options. */
function getOptionAppearance(
  isMultiple: boolean,
  isSelected: boolean
): { icon?: IconName; style: ViewStyle } {
  if (isMultiple) {
    return { icon: isSelected ? 'checkbox' : 'square-outline', style: styles.withIcon };
  }
  return isSelected ? { icon: 'checkmark', style: styles.withIcon } : { style: styles.withoutIcon };
}

export function ChoiceInput({
  field,
  answer,
  onChange,
  onLeave,
  isReadOnly,
}: InputProps<'singleChoice' | 'multiChoice'>): ReactElement {
  const [searchText, setSearchText] = useState('');
  const [isExpanded, setIsExpanded] = useState(false);
  const { options, label } = field;
  const isMultiple = field.type === 'multiChoice';
  const isSelected = (option: string): boolean => [answer?.value].flat().includes(option);
  const isLongList = options.length > COLLAPSED_OPTION_COUNT;
  const isCollapsed = isLongList && !isExpanded && searchText === '';
  const visibleOptions = options.filter((option, index) =>
    isCollapsed
      ? index < COLLAPSED_OPTION_COUNT || isSelected(option)
      : foldText(option).includes(foldText(searchText))
  );

  function toggleOption(option: string): void {
    if (isMultiple) {
      onChange({
        value: options.filter((item) => (item === option ? !isSelected(item) : isSelected(item))),
      });
    } else onChange({ value: isSelected(option) && !field.required ? null : option });
    onLeave?.();
  }

  return (
    <View style={layoutStyles.stack}>
      {isLongList && !isReadOnly && (
        <SearchBox label={`Search ${label}`} value={searchText} onChange={setSearchText} />
      )}
      <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={label} style={layoutStyles.wrap}>
        {visibleOptions.map((option) => (
          <Chip
            key={option}
            role={isMultiple ? 'checkbox' : 'radio'}
            label={option}
            {...getOptionAppearance(isMultiple, isSelected(option))}
            isSelected={isSelected(option)}
            isDisabled={isReadOnly}
            onPress={() => toggleOption(option)}
          />
        ))}
      </View>
      {visibleOptions.length === 0 && (
        <Text color="mutedText">No option matches. Try fewer letters.</Text>
      )}
      {isCollapsed && !isReadOnly && (
        <Button
          variant="text"
          label={`Show all ${options.length}`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  withIcon: { paddingHorizontal: OPTION_PADDING },
  withoutIcon: { paddingHorizontal: OPTION_PADDING + CHIP_ICON_WIDTH / 2 },
});
