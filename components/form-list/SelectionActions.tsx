import type { ReactElement } from 'react';

import { useServices } from '@/components/app/contexts';
import { useAction } from '@/components/app/useAction';
import { prepareExportFile, type ExportFormat } from '@/components/export/prepareExportFile';
import { useShareAction } from '@/components/sharing/useShareAction';
import { Button } from '@/components/ui/Button';
import { confirmDeletion } from '@/components/ui/confirmDeletion';
import { ActionBar } from '@/components/ui/FloatingBar';
import { IconButton } from '@/components/ui/IconButton';
import { listFormIds } from '@/lib/database/formSummaryRepository';
import { formatCount } from '@/lib/domain/text';
import { deleteForms } from '@/lib/services/forms';
import { showToast } from '@/store/toastStore';

type SelectionActionsProps = { selectedIds: ReadonlySet<string>; onDeleted: () => void };

export function SelectionActions({ selectedIds, onDeleted }: SelectionActionsProps): ReactElement {
  const context = useServices();
  const countText = formatCount(selectedIds.size, 'form');

  const share = useShareAction('exportForms', async (format: ExportFormat) => {
    const orderedIds = await context.database.read((connection) => listFormIds(connection, {}));
    return prepareExportFile(context, {
      format,
      name: 'Forms',
      formIds: orderedIds.filter((id) => selectedIds.has(id)),
    });
  });
  const remove = useAction('deleteForms', async () => {
    if (
      !(await confirmDeletion(
        `Delete ${countText}?`,
        "Photos, signatures and PDFs are deleted too. This can't be undone."
      ))
    ) {
      return;
    }
    await deleteForms(context, Array.from(selectedIds));
    onDeleted();
    showToast({ message: `${countText} deleted` });
  });

  const isDisabled = selectedIds.size === 0 || share.isRunning || remove.isRunning;
  const buttonProps = { icon: 'share-outline', isFlexible: true, isDisabled } as const;
  return (
    <ActionBar>
      <IconButton
        isOutlined
        icon="trash-outline"
        color="error"
        label="Delete selected"
        isDisabled={isDisabled}
        onPress={remove.run}
      />
      <Button
        {...buttonProps}
        variant="tonal"
        label="CSV"
        accessibilityLabel="Share as CSV"
        onPress={() => share.run('csv')}
      />
      <Button
        {...buttonProps}
        label="PDF"
        accessibilityLabel="Share as one PDF"
        onPress={() => share.run('pdf')}
      />
    </ActionBar>
  );
}
