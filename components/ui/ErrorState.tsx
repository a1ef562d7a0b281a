import type { ReactElement } from 'react';

import { getErrorMessage } from '@/lib/domain/errorMessages';

import { EmptyState } from './EmptyState';
import { ScreenScrollView } from './ScreenScrollView';

/** The content of a Screen whose data could not be loaded. */
export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactElement {
  const { title, advice } = getErrorMessage(error);
  return (
    <ScreenScrollView>
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title={title}
        message={advice}
        action={{ label: 'Try again', icon: 'refresh', onPress: onRetry }}
      />
    </ScreenScrollView>
  );
}
