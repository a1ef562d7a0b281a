import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useProgressStore } from '@/store/progressStore';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

/** Renders the progress of the operation that `runWithProgress` is running. */
export function ProgressDialog(): ReactElement | null {
  const progress = useProgressStore((state) => state.progress);
  if (!progress) return null;
  const { title, doneCount, totalCount, cancel } = progress;
  return (
    <Dialog title={title} isBackdropDisabled onClose={cancel}>
      <ProgressBar label={title} doneCount={doneCount} totalCount={totalCount} />
      <Text variant="caption" color="mutedText" style={styles.count}>
        {doneCount} of {totalCount}
      </Text>
      <Button variant="neutral" label="Cancel" onPress={cancel} />
    </Dialog>
  );
}

const styles = StyleSheet.create({ count: { marginBottom: SPACING.sm } });
