import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { CardSegment, RowCard } from '@/components/ui/Card';
import { ActionBar } from '@/components/ui/FloatingBar';
import { Header } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenList } from '@/components/ui/ScreenList';
import { Sheet } from '@/components/ui/Sheet';
import { SPACING } from '@/constants/layout';
import type { PastedLine, PastedLineType } from '@/lib/domain/editor/parsePastedList';
import { describeLineCounts, setAllLineTypes } from '@/lib/domain/editor/pastedLines';

import { PastedLineRow } from './PastedLineRow';
import { ALL_FIELD_TYPES, FieldTypeGrid } from '../controls/FieldTypeGrid';

// A calculation needs operands, which a line of text does not name.
const PASTED_FIELD_TYPES = ALL_FIELD_TYPES.filter((type) => type !== 'calculation');

type PastedLinesScreenProps = {
  initialLines: PastedLine[];
  onAdd: (lines: PastedLine[]) => void;
  onBack: () => void;
};

/** Shows what each pasted line becomes, and changes the type of one line or of all. */
export function PastedLinesScreen({
  initialLines,
  onAdd,
  onBack,
}: PastedLinesScreenProps): ReactElement {
  const [lines, setLines] = useState(initialLines);
  const [typeTarget, setTypeTarget] = useState<PastedLine | 'all' | null>(null);
  const targetLine = typeTarget === 'all' ? null : typeTarget;

  function selectType(type: PastedLineType): void {
    setLines(
      typeTarget === 'all'
        ? setAllLineTypes(lines, type)
        : lines.map((line) => (line === targetLine ? { ...line, type } : line))
    );
    setTypeTarget(null);
  }

  function renderLine({ item, index }: { item: PastedLine; index: number }): ReactElement {
    const isFirst = index === 0 || item.type === 'section';
    const isLast = index === lines.length - 1 || lines[index + 1]?.type === 'section';
    return (
      <View style={isFirst && styles.groupStart}>
        <CardSegment isFirst={isFirst} isLast={isLast}>
          <PastedLineRow line={item} onPress={() => setTypeTarget(item)} />
        </CardSegment>
      </View>
    );
  }

  return (
    <Screen
      header={<Header title="Check the list" onBack={onBack} />}
      footer={
        <ActionBar>
          <Button
            label={`Add ${describeLineCounts(lines)}`}
            isFlexible
            onPress={() => onAdd(lines)}
          />
        </ActionBar>
      }
    >
      <ScreenList
        data={lines}
        renderItem={renderLine}
        ListHeaderComponent={
          <RowCard>
            <ListRow
              icon="options-outline"
              title="Set one type for all"
              subtitle="Or tap a line to change it"
              trailingIcon="chevron-down"
              onPress={() => setTypeTarget('all')}
            />
          </RowCard>
        }
      />
      <Sheet
        isVisible={typeTarget !== null}
        title={targetLine?.text ?? 'One type for all'}
        subtitle={targetLine ? undefined : 'Lines with options stay choices.'}
        onClose={() => setTypeTarget(null)}
      >
        <FieldTypeGrid
          types={PASTED_FIELD_TYPES}
          selectedType={targetLine?.type}
          onSelect={selectType}
        />
        {targetLine && targetLine.type !== 'section' && (
          <Button
            variant="tonal"
            icon="albums-outline"
            label="Make it a section"
            onPress={() => selectType('section')}
          />
        )}
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({ groupStart: { paddingTop: SPACING.md } });
