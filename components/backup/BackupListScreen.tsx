import type { ReactElement } from 'react';

import { useServices } from '@/components/app/contexts';
import type { Action } from '@/components/app/useAction';
import { CardSegment } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenList } from '@/components/ui/ScreenList';
import { formatInstant } from '@/lib/domain/dates';
import type { ExternalDirectory } from '@/lib/ports/externalFiles';
import { parseBackupTime } from '@/lib/transfer/backupLayout';

type BackupListScreenProps = {
  backups: ExternalDirectory[];
  choose: Action<[backup: ExternalDirectory]>;
  onClose: () => void;
};

export function BackupListScreen({
  backups,
  choose,
  onClose,
}: BackupListScreenProps): ReactElement {
  const { locale } = useServices();

  function renderItem({ item, index }: { item: ExternalDirectory; index: number }): ReactElement {
    const createdAt = parseBackupTime(item.name);
    return (
      <CardSegment isFirst={index === 0} isLast={index === backups.length - 1}>
        <ListRow
          icon="archive-outline"
          title={createdAt ? formatInstant(createdAt, 'datetime', locale) : item.name}
          trailingIcon="chevron-forward"
          isDisabled={choose.isRunning}
          onPress={() => choose.run(item)}
        />
      </CardSegment>
    );
  }

  return (
    <Screen header={<Header title="Choose a backup" onClose={onClose} />}>
      <ScreenList data={backups} renderItem={renderItem} />
    </Screen>
  );
}
