import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Labeled, type LabelProps } from '@/components/ui/Labeled';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { SearchBox } from '@/components/ui/SearchBox';
import { Text } from '@/components/ui/Text';
import type { Field } from '@/lib/domain/template/field';
import { foldText } from '@/lib/domain/text';

const VISIBLE_FIELD_COUNT = 8;

type FieldChipsProps = LabelProps & {
  label: string;
  /** The most likely choice first. */
  fields: Field[];
  selectedFields: Field[];
  onPressField: (field: Field) => void;
  /** The chip for choosing no field. With it the chips are radio buttons, and otherwise checkboxes. */
  emptyChoice?: { label: string; onPress: () => void };
};

/** Chooses among a template's fields. A long list shows its first few, and a search box. */
export function FieldChips({
  fields,
  selectedFields,
  onPressField,
  emptyChoice,
  ...labelProps
}: FieldChipsProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const foldedLabels = useMemo(() => fields.map(({ label }) => foldText(label)), [fields]);
  const matchingFields = useMemo(() => {
    const query = foldText(searchText);
    return fields
      .filter((_field, index) => foldedLabels[index]?.includes(query))
      .slice(0, VISIBLE_FIELD_COUNT);
  }, [fields, foldedLabels, searchText]);
  const visibleFields = Array.from(new Set([...matchingFields, ...selectedFields]));

  return (
    <Labeled {...labelProps}>
      {fields.length > VISIBLE_FIELD_COUNT && (
        <SearchBox
          label={`Search ${fields.length} fields`}
          value={searchText}
          onChange={setSearchText}
        />
      )}
      <View
        role={emptyChoice ? 'radiogroup' : 'group'}
        aria-label={labelProps.label}
        style={layoutStyles.wrap}
      >
        {emptyChoice && (
          <Chip role="radio" isSelected={selectedFields.length === 0} {...emptyChoice} />
        )}
        {visibleFields.map((field) => (
          <Chip
            key={field.id}
            role={emptyChoice ? 'radio' : 'checkbox'}
            label={field.label}
            isSelected={selectedFields.includes(field)}
            onPress={() => onPressField(field)}
          />
        ))}
      </View>
      {searchText !== '' && matchingFields.length === 0 && (
        <Text color="mutedText">No field matches. Try fewer letters.</Text>
      )}
    </Labeled>
  );
}
