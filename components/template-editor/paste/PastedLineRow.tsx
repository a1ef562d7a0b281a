import type { ReactElement } from 'react';

import { FIELD_TYPES } from '@/components/fields/fieldTypes';
import { ListRow } from '@/components/ui/ListRow';
import { isChoiceType } from '@/lib/domain/editor/fieldDraft';
import type { PastedLine } from '@/lib/domain/editor/parsePastedList';
import { getLineOptions, splitLineText } from '@/lib/domain/editor/pastedLines';
import { joinParts } from '@/lib/domain/text';

const LINE_TYPES = {
  ...FIELD_TYPES,
  section: { label: 'Section', icon: 'albums-outline' },
} as const;

export function PastedLineRow({
  line,
  onPress,
}: {
  line: PastedLine;
  onPress: () => void;
}): ReactElement {
  const [title, overflowText] = splitLineText(line);
  const { label, icon } = LINE_TYPES[line.type];
  const isSection = line.type === 'section';
  const subtitle = joinParts([
    label,
    line.isRequired && !isSection && line.type !== 'heading' && 'required',
    overflowText && `the rest is kept as ${isSection ? 'a heading' : 'help text'}`,
    isChoiceType(line.type) && getLineOptions(line).join(' / '),
  ]);
  return (
    <ListRow
      title={title || 'Untitled'}
      subtitle={subtitle}
      icon={icon}
      tone={isSection ? 'neutral' : 'template'}
      trailingIcon="chevron-down"
      onPress={onPress}
    />
  );
}
