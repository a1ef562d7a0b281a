import type { ReactElement } from 'react';

import { ErrorState } from '@/components/ui/ErrorState';
import { Header } from '@/components/ui/Header';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';

import { goBack } from './navigation';
import type { Query } from './useQuery';

/** A Screen's content while `query` is loading or has failed. */
export function QueryFallback({ query }: { query: Query<unknown> }): ReactElement {
  return query.status === 'error' ? (
    <ErrorState error={query.error} onRetry={query.reload} />
  ) : (
    <LoadingState />
  );
}

/** A whole pushed screen while `query` is loading or has failed. */
export function QueryFallbackScreen({
  title,
  query,
}: {
  title: string;
  query: Query<unknown>;
}): ReactElement {
  return (
    <Screen header={<Header title={title} onBack={goBack} />}>
      <QueryFallback query={query} />
    </Screen>
  );
}
