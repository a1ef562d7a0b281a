import { useState, type ReactElement } from 'react';

import { useServices } from '@/components/app/contexts';
import { useAction } from '@/components/app/useAction';
import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Overlay } from '@/components/ui/Overlay';
import type { ExternalDirectory } from '@/lib/ports/externalFiles';
import {
  findBackups,
  previewRestore,
  type RestorePreview,
} from '@/lib/services/backup/findBackups';
import { restoreBackup, type RestoreResult } from '@/lib/services/backup/restoreBackup';
import { runWithProgress } from '@/store/progressStore';
import { loadSettings } from '@/store/settingsStore';

import { BackupListScreen } from './BackupListScreen';
import { RestorePreviewScreen } from './RestorePreviewScreen';
import { RestoreResultScreen } from './RestoreResultScreen';

type RestoreStep =
  | { type: 'list'; backups: ExternalDirectory[] }
  | { type: 'preview'; preview: RestorePreview }
  | { type: 'result'; result: RestoreResult };

/** The row that starts a restore, and the overlay that shows its steps. */
export function RestoreCard({ onRestored }: { onRestored: () => void }): ReactElement {
  const context = useServices();
  // A stack, so that Cancel in a preview returns to the list from which it was opened.
  const [steps, setSteps] = useState<RestoreStep[]>([]);
  const step = steps.at(-1);
  const closeStep = (): void => setSteps(steps.slice(0, -1));

  async function showPreview(backup: ExternalDirectory): Promise<void> {
    setSteps([...steps, { type: 'preview', preview: await previewRestore(context, backup) }]);
  }

  const chooseBackup = useAction('previewRestore', showPreview);
  const chooseDirectory = useAction('findBackups', async () => {
    const directory = await context.directoryPicker.pickDirectory();
    if (!directory) return;
    const backups = await findBackups(directory);
    if (backups.length === 1) await showPreview(backups[0]);
    else setSteps([{ type: 'list', backups }]);
  });
  const restore = useAction('restoreBackup', async (preview: RestorePreview) => {
    try {
      const result = await runWithProgress('Restoring', preview.files.length, (options) =>
        restoreBackup(context, preview, options)
      );
      setSteps([{ type: 'result', result }]);
    } finally {
      // A restore that fails keeps what it has added.
      onRestored();
      await loadSettings(context);
    }
  });

  return (
    <>
      <RowCard>
        <ListRow
          icon="refresh-outline"
          title="Restore from a backup"
          subtitle="Adds what's missing. Nothing on this phone is replaced or deleted."
          trailingIcon="chevron-forward"
          isDisabled={chooseDirectory.isRunning}
          onPress={chooseDirectory.run}
        />
      </RowCard>
      {step && (
        <Overlay label="Restore" onClose={closeStep}>
          {step.type === 'list' && (
            <BackupListScreen backups={step.backups} choose={chooseBackup} onClose={closeStep} />
          )}
          {step.type === 'preview' && (
            <RestorePreviewScreen preview={step.preview} restore={restore} onClose={closeStep} />
          )}
          {step.type === 'result' && (
            <RestoreResultScreen result={step.result} onClose={closeStep} />
          )}
        </Overlay>
      )}
    </>
  );
}
