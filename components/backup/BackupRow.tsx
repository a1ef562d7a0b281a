import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useServices } from '@/components/app/contexts';
import { useLiveQuery } from '@/components/app/useQuery';
import { ListRow } from '@/components/ui/ListRow';
import { formatInstant } from '@/lib/domain/dates';
import { loadLastBackupTime } from '@/lib/services/backup/createBackup';

/** The Settings row. Place it in a RowCard. */
export function BackupRow(): ReactElement {
  const { locale } = useServices();
  const { status, data: lastBackupAt } = useLiveQuery(loadLastBackupTime);
  const subtitle = lastBackupAt
    ? `Last backup ${formatInstant(lastBackupAt, 'date', locale)}`
    : 'No backup yet';
  return (
    <ListRow
      title="Back up and restore"
      subtitle={status === 'ready' ? subtitle : undefined}
      trailingIcon="chevron-forward"
      onPress={() => router.navigate('/backup')}
    />
  );
}
