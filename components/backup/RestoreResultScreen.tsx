import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { CardSegment, RowCard } from '@/components/ui/Card';
import { ActionBar } from '@/components/ui/FloatingBar';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { Header } from '@/components/ui/Header';
import type { IconName } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenList } from '@/components/ui/ScreenList';
import type { Tone } from '@/constants/colors';
import { formatCount } from '@/lib/domain/text';
import type { RestoreOutcome, RestoreResult } from '@/lib/services/backup/restoreBackup';

import { describeRecords } from './describeRecords';
import { SummaryCard, type SummaryCardProps } from './SummaryCard';

const OUTCOME_ROWS: { outcome: RestoreOutcome; title: string; icon: IconName; tone: Tone }[] = [
  { outcome: 'added', title: 'Added', icon: 'add', tone: 'success' },
  { outcome: 'copied', title: 'Added as copies', icon: 'copy-outline', tone: 'accent' },
  { outcome: 'unchanged', title: 'Already on this phone', icon: 'checkmark', tone: 'neutral' },
];

function describeResult({ isAborted, failedFileNames }: RestoreResult): SummaryCardProps {
  if (isAborted) {
    return {
      icon: 'pause',
      tone: 'warning',
      title: 'Restore stopped',
      message: 'What was added stays. Restore again to add the rest.',
    };
  }
  if (failedFileNames.length > 0) {
    return {
      icon: 'warning-outline',
      tone: 'warning',
      title: `${formatCount(failedFileNames.length, 'file')} couldn't be restored`,
      message:
        'Missing, damaged or from a newer Fieldquill. Try another backup, or update the app.',
    };
  }
  return {
    icon: 'checkmark-done',
    tone: 'success',
    title: 'Restore complete',
    message: 'Everything in the backup is on this phone.',
  };
}

function ResultSummary({ result }: { result: RestoreResult }): ReactElement {
  const rows = OUTCOME_ROWS.map(({ outcome, ...row }) => ({
    ...row,
    subtitle: describeRecords(result.counts[outcome]),
  })).filter(({ subtitle }) => subtitle !== '');
  return (
    <>
      <View style={layoutStyles.cardStack}>
        <SummaryCard {...describeResult(result)} />
        {rows.length > 0 && (
          <RowCard>
            {rows.map((row) => (
              <ListRow key={row.title} {...row} />
            ))}
          </RowCard>
        )}
      </View>
      {result.failedFileNames.length > 0 && (
        <GroupHeading title="Not restored" listPosition="later" />
      )}
    </>
  );
}

type RestoreResultScreenProps = { result: RestoreResult; onClose: () => void };

export function RestoreResultScreen({ result, onClose }: RestoreResultScreenProps): ReactElement {
  const { failedFileNames } = result;
  return (
    <Screen
      header={<Header title="Restore" onClose={onClose} />}
      footer={
        <ActionBar>
          <Button label="Done" isFlexible onPress={onClose} />
        </ActionBar>
      }
    >
      <ScreenList
        data={failedFileNames}
        ListHeaderComponent={<ResultSummary result={result} />}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === failedFileNames.length - 1}>
            <ListRow title={item} />
          </CardSegment>
        )}
      />
    </Screen>
  );
}
