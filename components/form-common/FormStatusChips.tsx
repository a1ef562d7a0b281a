import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StatusChip, type StatusChipProps } from '@/components/ui/StatusChip';
import type { FormStatus } from '@/lib/domain/form/form';

export const FORM_STATUSES: Record<FormStatus, StatusChipProps> = {
  draft: { label: 'Draft', icon: 'create-outline', tone: 'warning' },
  complete: { label: 'Complete', icon: 'checkmark-circle', tone: 'success' },
};

type IssueCounts = { missingCount: number; flaggedCount: number };

export function IssueChips({ missingCount, flaggedCount }: IssueCounts): ReactElement {
  return (
    <>
      {missingCount > 0 && (
        <StatusChip label={`${missingCount} missing`} icon="alert-circle" tone="error" />
      )}
      {flaggedCount > 0 && (
        <StatusChip label={`${flaggedCount} flagged`} icon="flag" tone="error" />
      )}
    </>
  );
}

export function FormStatusChips({
  status,
  ...counts
}: IssueCounts & { status: FormStatus }): ReactElement {
  return (
    <View style={styles.chips}>
      <StatusChip {...FORM_STATUSES[status]} />
      <IssueChips {...counts} />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
