import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { SPACING } from '@/constants/layout';
import { parsePastedList, type PastedLine } from '@/lib/domain/editor/parsePastedList';
import { findLineCountError } from '@/lib/domain/editor/pastedLines';
import { isBlank } from '@/lib/domain/text';

import type { DiscardGuard } from '../useDiscardGuard';

const SYNTAX_HINTS = [
  { example: '# Site details', meaning: 'Starts a section' },
  { example: 'Site name *', meaning: 'Makes it required' },
  { example: 'Weather (Dry / Rain)', meaning: 'Gives it options' },
];

type PasteTextScreenProps = { guard: DiscardGuard; onParsed: (lines: PastedLine[]) => void };

export function PasteTextScreen({ guard, onParsed }: PasteTextScreenProps): ReactElement {
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  function changeText(nextText: string): void {
    setText(nextText);
    setErrorMessage(undefined);
    guard.setHasChanges(!isBlank(nextText));
  }

  function parseText(): void {
    const lines = parsePastedList(text);
    const lineCountError = findLineCountError(lines);
    setErrorMessage(lineCountError);
    if (!lineCountError) onParsed(lines);
  }

  // Next is in the header because the keyboard, which a multiline input keeps open, covers a footer.
  return (
    <Screen
      header={
        <Header
          title="Paste a list"
          onClose={guard.requestClose}
          actions={<Button label="Next" onPress={parseText} />}
        />
      }
    >
      <ScreenScrollView>
        <TextField
          multiline
          autoFocus
          numberOfLines={10}
          label="Questions"
          helpText="One on each line. Bullets, numbering and blanks are removed for you."
          placeholder="Paste or type here"
          value={text}
          errorMessage={errorMessage}
          onChangeText={changeText}
        />
        <Card style={styles.hints}>
          {SYNTAX_HINTS.map(({ example, meaning }) => (
            <View key={example} style={layoutStyles.row}>
              <Text variant="label" color="template" style={layoutStyles.fill}>
                {example}
              </Text>
              <Text color="mutedText">{meaning}</Text>
            </View>
          ))}
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ hints: { gap: SPACING.sm } });
