import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import { SPACING } from '@/constants/layout';
import { FOOTER_TOKENS, type FooterTokenValues } from '@/lib/domain/footerTokens';
import type { FooterItem } from '@/lib/domain/template/template';
import { useSettingsStore } from '@/store/settingsStore';

export const FOOTER_ALIGNMENTS = [
  { value: 'left', label: 'Left' },
  { value: 'center', label: 'Center' },
  { value: 'right', label: 'Right' },
] as const;

const TOKEN_LABELS: FooterTokenValues = {
  page: 'Page',
  pages: 'Page count',
  date: 'Date',
  author: 'Author',
  title: 'Form title',
};

type FooterItemEditorProps = {
  item: FooterItem;
  itemNumber: number;
  errorMessage?: string;
  onChange: (item: FooterItem) => void;
  onRemove: () => void;
};

export function FooterItemEditor({
  item,
  itemNumber,
  errorMessage,
  onChange,
  onRemove,
}: FooterItemEditorProps): ReactElement {
  const label = `Footer item ${itemNumber}`;
  const cursorIndexRef = useRef<number>(undefined);
  const hasAuthorName = useSettingsStore(({ authorName }) => authorName !== '');
  const lacksAuthorName = !hasAuthorName && item.text.includes('{author}');

  function insertToken(token: string): void {
    const index = cursorIndexRef.current ?? item.text.length;
    const textBeforeCursor = `${item.text.slice(0, index)}{${token}}`;
    cursorIndexRef.current = textBeforeCursor.length;
    onChange({ ...item, text: textBeforeCursor + item.text.slice(index) });
  }

  return (
    <Card style={styles.card}>
      <TextField
        label={label}
        placeholder="Type, or tap below to insert"
        helpText={lacksAuthorName ? 'Add your author name in Settings for it to print.' : undefined}
        value={item.text}
        errorMessage={errorMessage}
        autoCorrect={false}
        style={styles.input}
        trailing={
          <IconButton
            icon="trash-outline"
            color="error"
            label={`Remove footer item ${itemNumber}`}
            onPress={onRemove}
          />
        }
        onChangeText={(text) => onChange({ ...item, text })}
        onSelectionChange={({ nativeEvent }) => {
          cursorIndexRef.current = nativeEvent.selection.end;
        }}
      />
      <View
        role="group"
        aria-label={`Insert into footer item ${itemNumber}`}
        style={layoutStyles.wrap}
      >
        {FOOTER_TOKENS.map((token) => (
          <Chip
            key={token}
            icon="add"
            label={TOKEN_LABELS[token]}
            style={styles.token}
            onPress={() => insertToken(token)}
          />
        ))}
      </View>
      <SegmentedControl
        label={`${label} alignment`}
        options={FOOTER_ALIGNMENTS}
        value={item.align}
        onChange={(align) => onChange({ ...item, align })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  input: { paddingRight: 0 },
  token: { gap: 2, paddingHorizontal: SPACING.md },
});
