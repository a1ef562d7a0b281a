import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { DependenciesContext } from '@/components/app/contexts';
import type { AppDependencies } from '@/lib/ports/dependencies';

// The routes are listed here, not by the bundler's project root, so that every entry shares them.
const routes = require.context('./app');

export function App({ dependencies }: { dependencies: AppDependencies }): ReactElement {
  return (
    <DependenciesContext value={dependencies}>
      <ExpoRoot context={routes} />
    </DependenciesContext>
  );
}
