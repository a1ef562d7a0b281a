import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';

import { createTaskQueue } from '@/lib/domain/concurrency';
import type { ServiceContext } from '@/lib/services/context';
import { recordError } from '@/lib/services/diagnostics';

import { useServices } from './contexts';

type QueryState<Data> =
  | { status: 'loading'; data?: undefined }
  | { status: 'error'; error: unknown; data?: undefined }
  | { status: 'ready'; data: Data };

export type Query<Data> = QueryState<Data> & { reload: () => void };

/** Must keep its identity between renders: declare it at module level or with `useCallback`. */
type Load<Data> = (context: ServiceContext) => Promise<Data>;

async function runLoad<Data>(context: ServiceContext, load: Load<Data>): Promise<QueryState<Data>> {
  try {
    return { status: 'ready', data: await load(context) };
  } catch (error) {
    void recordError(context, 'loadScreenData', error);
    return { status: 'error', error };
  }
}

/** While a later load runs, the state keeps the previous result. */
function useLoader<Data>(load: Load<Data>): Query<Data> {
  const context = useServices();
  const [state, setState] = useState<QueryState<Data>>({ status: 'loading' });
  const [enqueueLoad] = useState(createTaskQueue);
  const requestCountRef = useRef(0);

  const reload = useCallback(() => {
    requestCountRef.current += 1;
    const requestNumber = requestCountRef.current;
    const isNewestRequest = (): boolean => requestNumber === requestCountRef.current;
    void enqueueLoad(async () => {
      // Fast typing in a search field would otherwise queue one query for each keystroke.
      if (!isNewestRequest()) return;
      const nextState = await runLoad(context, load);
      if (isNewestRequest()) setState(nextState);
    });
  }, [context, load, enqueueLoad]);

  return { ...state, reload };
}

/** Loads on mount, for a screen that then owns the data, such as an editor. */
export function useInitialQuery<Data>(load: Load<Data>): Query<Data> {
  const query = useLoader(load);
  const { reload } = query;
  useEffect(() => reload(), [reload]);
  return query;
}

/** Loads when the screen gains focus, and after each commit while it has focus. */
export function useLiveQuery<Data>(load: Load<Data>): Query<Data> {
  const { database } = useServices();
  const query = useLoader(load);
  const { reload } = query;
  useFocusEffect(
    useCallback(() => {
      reload();
      return database.subscribe(reload);
    }, [database, reload])
  );
  return query;
}
