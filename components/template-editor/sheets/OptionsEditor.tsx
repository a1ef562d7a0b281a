import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { useServices } from '@/components/app/contexts';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Labeled } from '@/components/ui/Labeled';
import { TextBox } from '@/components/ui/TextBox';
import { createOptionDraft, type OptionDraft } from '@/lib/domain/editor/fieldDraft';
import { moveItem } from '@/lib/domain/editor/lists';
import { LIMITS } from '@/lib/domain/limits';

type OptionsEditorProps = {
  options: OptionDraft[];
  errorMessage?: string;
  onChange: (options: OptionDraft[]) => void;
};

export function OptionsEditor({
  options,
  errorMessage,
  onChange,
}: OptionsEditorProps): ReactElement {
  const context = useServices();
  const inputsRef = useRef<(TextInput | null)[]>([]);
  const [addedOptionId, setAddedOptionId] = useState<string | null>(null);
  const isFull = options.length >= LIMITS.optionCount;

  function addOption(): void {
    const option = createOptionDraft(context);
    setAddedOptionId(option.id);
    onChange([...options, option]);
  }

  function focusNextOption(index: number): void {
    if (index + 1 < options.length) inputsRef.current[index + 1]?.focus();
    else if (!isFull && options[index]?.text) addOption();
    else inputsRef.current[index]?.blur();
  }

  return (
    <>
      <Labeled isRequired label="Options" errorMessage={errorMessage}>
        {options.map((option, index) => (
          <View key={option.id} style={styles.row}>
            <TextBox
              ref={(input) => {
                inputsRef.current[index] = input;
              }}
              label={`Option ${index + 1}`}
              placeholder={`Option ${index + 1}`}
              value={option.text}
              hasError={option.text.length > LIMITS.optionLength}
              autoFocus={option.id === addedOptionId}
              enterKeyHint="next"
              submitBehavior="submit"
              style={styles.input}
              trailing={
                options.length > LIMITS.minOptionCount && (
                  <IconButton
                    icon="close"
                    color="mutedText"
                    label={`Remove option ${index + 1}`}
                    onPress={() => onChange(options.toSpliced(index, 1))}
                  />
                )
              }
              onChangeText={(text) => onChange(options.with(index, { ...option, text }))}
              onSubmitEditing={() => focusNextOption(index)}
            />
            <IconButton
              icon="arrow-up"
              color="mutedText"
              label={`Move option ${index + 1} up`}
              isDisabled={index === 0}
              onPress={() => onChange(moveItem(options, index, index - 1))}
            />
            <IconButton
              icon="arrow-down"
              color="mutedText"
              label={`Move option ${index + 1} down`}
              isDisabled={index === options.length - 1}
              onPress={() => onChange(moveItem(options, index, index + 1))}
            />
          </View>
        ))}
      </Labeled>
      <Button
        variant="text"
        icon="add-circle-outline"
        label={isFull ? `${LIMITS.optionCount} options at most` : 'Add option'}
        isDisabled={isFull}
        style={styles.addButton}
        onPress={addOption}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  input: { flex: 1, paddingRight: 0 },
  addButton: { alignSelf: 'flex-start' },
});
