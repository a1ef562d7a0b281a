import { useEffect, useState } from 'react';

import type { DevicePorts } from '@/lib/ports/dependencies';
import type { ServiceContext } from '@/lib/services/context';
import { recordError } from '@/lib/services/diagnostics';
import { startServices } from '@/lib/services/startup';
import { deleteOrphanedFiles } from '@/lib/services/storedFiles';
import { loadSettings } from '@/store/settingsStore';

import { DependenciesContext, useRequiredContext } from './contexts';

type StartupState =
  | { status: 'loading' }
  | { status: 'error'; error: unknown }
  | { status: 'ready'; context: ServiceContext };

// The cleanup lists every stored file, so it waits until the first screen is in use.
const CLEANUP_DELAY_MS = 15_000;

async function startApp(device: DevicePorts): Promise<StartupState> {
  try {
    const context = await startServices(device);
    await loadSettings(context);
    return { status: 'ready', context };
  } catch (error) {
    return { status: 'error', error };
  }
}

export function useStartup(): StartupState & { retry: () => void } {
  const { device } = useRequiredContext(DependenciesContext);
  const [state, setState] = useState<StartupState>({ status: 'loading' });

  useEffect(() => {
    if (state.status === 'loading') void startApp(device).then(setState);
  }, [device, state]);

  useEffect(() => {
    if (state.status !== 'ready') return undefined;
    const { context } = state;
    const timer = setTimeout(() => {
      deleteOrphanedFiles(context).catch((error: unknown) =>
        recordError(context, 'deleteOrphanedFiles', error)
      );
    }, CLEANUP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [state]);

  return { ...state, retry: () => setState({ status: 'loading' }) };
}
