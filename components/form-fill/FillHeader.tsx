import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ErrorBanner } from '@/components/ui/Banner';
import { Header } from '@/components/ui/Header';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { SPACING } from '@/constants/layout';
import { getErrorMessage } from '@/lib/domain/errorMessages';
import { getEvaluation } from '@/lib/domain/form/evaluateForm';

import { useFormSelector, useIsLocked, useSession } from './sessionContext';

type FillHeaderProps = { isPreview: boolean; actions: ReactNode; onBack: () => void };

function SaveStatus({ isPreview }: { isPreview: boolean }): ReactElement {
  const hasFailed = useStore(useSession().status, ({ failure }) => failure !== null);
  const isLocked = useIsLocked();
  if (hasFailed) return <InlineMessage message="Not saved" />;
  if (isPreview) return <InlineMessage tone="template" icon="eye-outline" message="Preview only" />;
  if (isLocked) return <InlineMessage tone="success" icon="lock-closed" message="Complete" />;
  return <InlineMessage tone="neutral" icon="checkmark" message="Saved" />;
}

function FailureBanner(): ReactElement | null {
  const session = useSession();
  const failure = useStore(session.status, (status) => status.failure);
  if (!failure) return null;
  const { title, advice } = getErrorMessage(failure.error);
  const action = {
    label: failure.hasUnsavedChanges ? 'Retry' : 'OK',
    onPress: () => void session.save(),
  };
  return <ErrorBanner title={title} message={advice} action={action} />;
}

const FillProgress = memo(function FillProgress({
  isPreview,
}: {
  isPreview: boolean;
}): ReactElement {
  const requiredCount = useFormSelector((form) => getEvaluation(form).requiredCount);
  const missingCount = useFormSelector((form) => getEvaluation(form).missingFields.length);
  const doneCount = requiredCount - missingCount;
  const progressText =
    requiredCount === 0 ? 'No required fields' : `${doneCount} of ${requiredCount} required done`;
  useAnnouncement(progressText);
  return (
    <View style={styles.progress}>
      <ProgressBar label="Required fields" doneCount={doneCount} totalCount={requiredCount} />
      <View style={styles.statusRow}>
        <Text variant="captionBold">{progressText}</Text>
        <SaveStatus isPreview={isPreview} />
      </View>
      <FailureBanner />
    </View>
  );
});

export function FillHeader({ isPreview, actions, onBack }: FillHeaderProps): ReactElement {
  const title = useFormSelector((form) => form.title);
  return (
    <Header title={title} onBack={onBack} actions={actions}>
      <FillProgress isPreview={isPreview} />
    </Header>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 6, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
