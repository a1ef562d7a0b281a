import { useCallback, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';

import { useInitialQuery } from '@/components/app/useQuery';
import { Chip } from '@/components/ui/Chip';
import { layoutStyles } from '@/components/ui/layoutStyles';
import type { EvaluatedField } from '@/lib/domain/form/evaluation';
import { collapseWhitespace, foldText, truncateText } from '@/lib/domain/text';
import type { ServiceContext } from '@/lib/services/context';
import { listRecentAnswers } from '@/lib/services/forms';

import { useSession } from '../sessionContext';

const MAX_CHIP_COUNT = 5;
const MAX_CHIP_LENGTH = 32;

type RecentAnswersProps = { item: EvaluatedField; onSelect: (value: string) => void };

function RecentAnswerChips({
  item: { field, value },
  onSelect,
}: RecentAnswersProps): ReactElement | null {
  const session = useSession();
  const query = useInitialQuery(
    useCallback(
      (context: ServiceContext) => listRecentAnswers(context, session.getForm(), field.id),
      [session, field.id]
    )
  );
  const typedText = foldText(String(value ?? ''));
  const answers = (query.data ?? []).filter(
    (answer) => answer !== value && foldText(answer).includes(typedText)
  );
  if (answers.length === 0) return null;
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label="Recent answers"
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={layoutStyles.row}
    >
      {answers.slice(0, MAX_CHIP_COUNT).map((answer) => (
        <Chip
          key={answer}
          icon="time-outline"
          label={truncateText(collapseWhitespace(answer), MAX_CHIP_LENGTH)}
          onPress={() => onSelect(answer)}
        />
      ))}
    </ScrollView>
  );
}

/** For the most recently focused field, its earlier answers that contain the typed text. */
export function RecentAnswers(props: RecentAnswersProps): ReactElement | null {
  const isActive = useStore(useSession().status, ({ activeKey }) => activeKey === props.item.key);
  return isActive ? <RecentAnswerChips {...props} /> : null;
}
