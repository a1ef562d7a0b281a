import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar as PaperProgressBar } from 'react-native-paper';

type ProgressBarProps = { label: string; doneCount: number; totalCount: number };

export function ProgressBar({ label, doneCount, totalCount }: ProgressBarProps): ReactElement {
  // A NaN progress crashes Android's accessibility value.
  const progress = totalCount === 0 ? 1 : doneCount / totalCount;
  return (
    <View style={styles.bar}>
      <PaperProgressBar aria-label={label} progress={progress} style={styles.bar} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: 4 } });
