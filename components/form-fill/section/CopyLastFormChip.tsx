import type { ReactElement } from 'react';

import { useServices } from '@/components/app/contexts';
import { useAction } from '@/components/app/useAction';
import { Chip } from '@/components/ui/Chip';
import { copyForm, countCopyConflicts, type ConflictResolution } from '@/lib/domain/form/copyForm';
import type { Form } from '@/lib/domain/form/form';
import { formatCount } from '@/lib/domain/text';
import { showDialog } from '@/store/dialogStore';

import { useSession } from '../sessionContext';
import { applyCopy } from './applyCopy';

function askForResolution(conflictCount: number): Promise<ConflictResolution | null> {
  return showDialog({
    title: 'Replace what you entered?',
    message: `${formatCount(conflictCount, 'answer differs', 'answers differ')} from the last form. Everything else is copied either way.`,
    choices: [
      { label: 'Keep mine', value: 'keepMine', variant: 'primary' },
      { label: 'Replace', value: 'replace', variant: 'tonal' },
    ],
  });
}

export function CopyLastFormChip({ lastForm }: { lastForm: Form }): ReactElement {
  const context = useServices();
  const session = useSession();
  const copyLastForm = useAction('copyLastForm', async () => {
    const conflictCount = countCopyConflicts(session.getForm(), lastForm);
    const resolution = conflictCount > 0 ? await askForResolution(conflictCount) : 'keepMine';
    if (resolution === null) return;
    await applyCopy(context, session, `Copied from ${lastForm.title}`, (form) =>
      copyForm(context, form, lastForm, resolution)
    );
  });
  return (
    <Chip
      label="Same as last form"
      icon="copy-outline"
      isDisabled={copyLastForm.isRunning}
      onPress={copyLastForm.run}
    />
  );
}
