import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';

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

/** While a later load runs, the state keeps the previous result. */
function useLoader<Data>(load: Load<Data>): Query<Data> {
  const context = useServices();
  const [state, setState] = useState<QueryState<Data>>({ status: 'loading' });
  const requestCountRef = useRef(0);

  const reload = useCallback(() => {
    requestCountRef.current += 1;
    const requestNumber = requestCountRef.current;
    const setStateIfNewest = (nextState: QueryState<Data>): void => {
      if (requestNumber === requestCountRef.current) setState(nextState);
    };
    load(context).then(
      (data) => setStateIfNewest({ status: 'ready', data }),
      (error: unknown) => {
        setStateIfNewest({ status: 'error', error });
        void recordError(context, 'loadScreenData', error);
      }
    );
  }, [context, load]);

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
