import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/components/app/contexts';
import { goBack } from '@/components/app/navigation';
import { QueryFallbackScreen } from '@/components/app/QueryFallback';
import { useAction } from '@/components/app/useAction';
import { useLiveQuery } from '@/components/app/useQuery';
import { Button } from '@/components/ui/Button';
import { CardSegment } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ActionBar } from '@/components/ui/FloatingBar';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScreenList } from '@/components/ui/ScreenList';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { formatInstant } from '@/lib/domain/dates';
import type { DiagnosticEvent } from '@/lib/domain/diagnostics';
import { loadDiagnosticLog, shareDiagnosticLog } from '@/lib/services/diagnosticLog';

const TITLE = 'Error log';

function LogEntry({ occurredAt, operation, description }: DiagnosticEvent): ReactElement {
  const { locale } = useServices();
  return (
    <View style={styles.entry}>
      <Text variant="label">{formatInstant(occurredAt, 'datetime', locale)}</Text>
      <Text>{operation}</Text>
      <Text variant="caption" color="mutedText">
        {description}
      </Text>
    </View>
  );
}

export function ErrorLogScreen(): ReactElement {
  const context = useServices();
  const query = useLiveQuery(loadDiagnosticLog);
  const send = useAction('shareDiagnosticLog', () => shareDiagnosticLog(context));
  if (query.status !== 'ready') return <QueryFallbackScreen title={TITLE} query={query} />;

  const events = query.data;
  const header = <Header title={TITLE} onBack={goBack} />;
  if (events.length === 0) {
    return (
      <Screen header={header}>
        <ScreenScrollView>
          <EmptyState
            icon="checkmark-circle-outline"
            tone="success"
            title="No errors recorded"
            message="If something goes wrong, come back here to read the log and send it."
          />
        </ScreenScrollView>
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <ActionBar>
          <Button
            icon="share-outline"
            label="Send log"
            isFlexible
            isBusy={send.isRunning}
            onPress={send.run}
          />
        </ActionBar>
      }
    >
      <ScreenList
        data={events}
        ListHeaderComponent={
          <Text color="mutedText" style={styles.introduction}>
            The log holds nothing from your forms. Fieldquill never sends it for you, and sending it
            is free.
          </Text>
        }
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === events.length - 1}>
            <LogEntry {...item} />
          </CardSegment>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingBottom: SPACING.md },
  entry: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
