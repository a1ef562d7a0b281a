import type { ReactElement } from 'react';

import { useServices } from '@/components/app/contexts';
import { goBack } from '@/components/app/navigation';
import { QueryFallbackScreen } from '@/components/app/QueryFallback';
import { useAction } from '@/components/app/useAction';
import { useInitialQuery } from '@/components/app/useQuery';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { ActionBar } from '@/components/ui/FloatingBar';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { playHaptic } from '@/components/ui/haptics';
import { Header } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { countUserRecords, type RecordCounts } from '@/lib/database/recordRepository';
import { formatInstant } from '@/lib/domain/dates';
import { createBackup, loadLastBackupTime } from '@/lib/services/backup/createBackup';
import type { ServiceContext } from '@/lib/services/context';
import { runWithProgress } from '@/store/progressStore';
import { showToast } from '@/store/toastStore';

import { describeRecords } from './describeRecords';
import { RestoreCard } from './RestoreCard';
import { SummaryCard } from './SummaryCard';

const TITLE = 'Back up and restore';

type BackupStatus = { counts: RecordCounts; lastBackupAt: string | null };

async function loadBackupStatus(context: ServiceContext): Promise<BackupStatus> {
  return {
    counts: await context.database.read(countUserRecords),
    lastBackupAt: await loadLastBackupTime(context),
  };
}

function LastBackupCard({ lastBackupAt }: Pick<BackupStatus, 'lastBackupAt'>): ReactElement {
  const { locale } = useServices();
  return lastBackupAt ? (
    <SummaryCard
      icon="shield-checkmark-outline"
      tone="success"
      title="Last backup"
      message={formatInstant(lastBackupAt, 'datetime', locale)}
    />
  ) : (
    <SummaryCard
      icon="archive-outline"
      tone="warning"
      title="No backup yet"
      message="A backup keeps your work safe if this phone is lost or replaced."
    />
  );
}

function BackupOverview({
  counts,
  lastBackupAt,
  onChange,
}: BackupStatus & { onChange: () => void }): ReactElement {
  const context = useServices();
  const recordCount = counts.form + counts.template;
  const backUp = useAction('createBackup', async () => {
    const directory = await context.directoryPicker.pickDirectory();
    if (!directory) return;
    const backupName = await runWithProgress('Backing up', recordCount, (options) =>
      createBackup(context, directory, options)
    );
    if (backupName === null) {
      showToast({ message: 'Backup canceled' });
      return;
    }
    playHaptic('success');
    showToast({ message: 'Backup saved', detail: backupName });
    onChange();
  });

  return (
    <Screen
      header={<Header title={TITLE} onBack={goBack} />}
      footer={
        <ActionBar>
          <Button
            icon="archive-outline"
            label="Back up now"
            isFlexible
            isDisabled={recordCount === 0}
            isBusy={backUp.isRunning}
            onPress={backUp.run}
          />
        </ActionBar>
      }
    >
      <ScreenScrollView>
        <LastBackupCard lastBackupAt={lastBackupAt} />
        <RowCard>
          <ListRow
            icon="documents-outline"
            title={describeRecords(counts) || 'Nothing to back up yet'}
            subtitle={
              recordCount > 0
                ? 'Photos, signatures and settings are included. PDFs can be made again.'
                : 'Fill in a form or make a template first.'
            }
          />
          <ListRow
            icon="folder-open-outline"
            title="You choose the folder"
            subtitle="Pick a cloud or USB drive, or copy the backup off this phone afterwards."
          />
        </RowCard>
        <GroupHeading title="Restore" />
        <RestoreCard onRestored={onChange} />
      </ScreenScrollView>
    </Screen>
  );
}

export function BackupScreen(): ReactElement {
  // A live query would count all forms again after each restored one.
  const query = useInitialQuery(loadBackupStatus);
  return query.status === 'ready' ? (
    <BackupOverview {...query.data} onChange={query.reload} />
  ) : (
    <QueryFallbackScreen title={TITLE} query={query} />
  );
}
