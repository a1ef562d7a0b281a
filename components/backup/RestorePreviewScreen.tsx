import type { ReactElement } from 'react';

import { useServices } from '@/components/app/contexts';
import type { Action } from '@/components/app/useAction';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { ActionBar } from '@/components/ui/FloatingBar';
import { Header } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { formatInstant } from '@/lib/domain/dates';
import { formatCount } from '@/lib/domain/text';
import type { RestorePreview } from '@/lib/services/backup/findBackups';

import { describeRecords } from './describeRecords';
import { SummaryCard } from './SummaryCard';

type RestorePreviewScreenProps = {
  preview: RestorePreview;
  restore: Action<[preview: RestorePreview]>;
  onClose: () => void;
};

function IncompleteBanner({ manifest, missingFileNames }: RestorePreview): ReactElement | null {
  if (manifest && missingFileNames.length === 0) return null;
  const cause = manifest
    ? `${formatCount(missingFileNames.length, 'file is', 'files are')} missing.`
    : 'It may have been interrupted.';
  return (
    <Banner
      tone="warning"
      icon="warning-outline"
      title="This backup is incomplete"
      message={`${cause} You can still restore what it holds.`}
    />
  );
}

export function RestorePreviewScreen({
  preview,
  restore,
  onClose,
}: RestorePreviewScreenProps): ReactElement {
  const { locale } = useServices();
  const { counts, createdAt, directoryName, manifest, files } = preview;
  return (
    <Screen
      header={<Header title="Restore" onClose={onClose} />}
      footer={
        <ActionBar>
          <Button label="Cancel" variant="neutral" isFlexible onPress={onClose} />
          <Button
            label="Restore"
            icon="refresh-outline"
            isFlexible
            isDisabled={files.length === 0}
            isBusy={restore.isRunning}
            onPress={() => restore.run(preview)}
          />
        </ActionBar>
      }
    >
      <ScreenScrollView>
        <IncompleteBanner {...preview} />
        <SummaryCard
          icon="archive-outline"
          tone="accent"
          title={describeRecords(counts) || 'No forms or templates'}
          message={
            createdAt ? `Backed up ${formatInstant(createdAt, 'datetime', locale)}` : directoryName
          }
        />
        <RowCard>
          <ListRow
            icon="add"
            tone="success"
            title="What's missing is added"
            subtitle="Nothing on this phone is replaced or deleted."
          />
          <ListRow
            icon="copy-outline"
            title="What differs becomes a copy"
            subtitle="If you changed something since the backup, you get both versions."
          />
          {manifest && (
            <ListRow
              icon="settings-outline"
              tone="neutral"
              title="Your settings come back"
              subtitle="Except those you already changed here."
            />
          )}
        </RowCard>
      </ScreenScrollView>
    </Screen>
  );
}
