import type { ReactElement } from 'react';

import { useServices } from '@/components/app/contexts';
import { useAction } from '@/components/app/useAction';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { listFormIds, type FormFilter } from '@/lib/database/formSummaryRepository';

import type { FormSelection } from './useFormSelection';

export function SelectionHeader({
  selection,
  filter,
}: {
  selection: FormSelection;
  filter: FormFilter;
}): ReactElement {
  const { database } = useServices();
  const title = `${selection.ids?.size} selected`;
  useAnnouncement(title);
  // Includes the matching forms on pages that the list has not loaded.
  const selectAll = useAction('selectAllForms', async () =>
    selection.select(await database.read((connection) => listFormIds(connection, filter)))
  );
  return (
    <Header
      title={title}
      onClose={selection.exit}
      actions={<Button variant="text" label="Select all" onPress={selectAll.run} />}
    />
  );
}
