import type { ReactElement } from 'react';

import { getErrorMessage } from '@/lib/domain/errorMessages';

import { EmptyState } from './EmptyState';
import { ScreenScrollView } from './ScreenScrollView';

type ErrorStateProps = { error: unknown } & ({ onRetry: () => void } | { onClose: () => void });

/** The content of a Screen whose data could not be loaded. Pass `onClose` if a retry cannot help. */
export function ErrorState({ error, ...handlers }: ErrorStateProps): ReactElement {
  const { title, advice } = getErrorMessage(error);
  return (
    <ScreenScrollView>
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title={title}
        message={advice}
        action={
          'onRetry' in handlers
            ? { label: 'Try again', icon: 'refresh', onPress: handlers.onRetry }
            : { label: 'Close', onPress: handlers.onClose }
        }
      />
    </ScreenScrollView>
  );
}
