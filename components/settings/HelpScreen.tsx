import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { goBack } from '@/components/app/navigation';
import { RowCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { Header } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SearchBox } from '@/components/ui/SearchBox';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { foldText } from '@/lib/domain/text';

import { HELP_TOPICS, type HelpEntry, type HelpTopic } from './content/helpTopics';

/** Keeps the entries that contain every word of `searchText`. */
function filterTopics(searchText: string): HelpTopic[] {
  const words = foldText(searchText).split(' ');
  return HELP_TOPICS.map(({ title, entries }) => ({
    title,
    entries: entries.filter(({ question, answer }) => {
      const text = foldText(`${question} ${answer}`);
      return words.every((word) => text.includes(word));
    }),
  })).filter(({ entries }) => entries.length > 0);
}

function HelpRow({ question, answer }: HelpEntry): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <ListRow
        title={question}
        trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Text color="mutedText" style={styles.answer}>
          {answer}
        </Text>
      )}
    </>
  );
}

export function HelpScreen(): ReactElement {
  const [searchText, setSearchText] = useState('');
  const topics = filterTopics(searchText);
  return (
    <Screen header={<Header title="Help" onBack={goBack} />}>
      <ScreenScrollView>
        <SearchBox label="Search help" value={searchText} onChange={setSearchText} />
        {topics.map(({ title, entries }) => (
          <Fragment key={title}>
            <GroupHeading title={title} />
            <RowCard>
              {entries.map((entry) => (
                <HelpRow key={entry.question} {...entry} />
              ))}
            </RowCard>
          </Fragment>
        ))}
        {topics.length === 0 && (
          <EmptyState
            icon="search-outline"
            title="No matching questions"
            message="Try fewer or different words."
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  answer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
});
