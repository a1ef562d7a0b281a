import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';

import { Text } from './Text';

type GroupHeadingProps = {
  title: string;
  /** In a virtualized list, which has no gap between its items, where the heading stands. */
  listPosition?: 'first' | 'later';
};

/** The heading above a card. */
export function GroupHeading({ title, listPosition }: GroupHeadingProps): ReactElement {
  return (
    <Text role="heading" variant="heading" style={styles[listPosition ?? 'inStack']}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  inStack: { paddingTop: SPACING.xs },
  first: { paddingBottom: SPACING.md },
  later: { paddingTop: SPACING.lg, paddingBottom: SPACING.md },
});
