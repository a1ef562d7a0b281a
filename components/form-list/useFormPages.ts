import { useCallback, useRef, useState } from 'react';

import { useServices } from '@/components/app/contexts';
import { useAction } from '@/components/app/useAction';
import { useLiveQuery, type Query } from '@/components/app/useQuery';
import { listFormSummaries, type FormFilter } from '@/lib/database/formSummaryRepository';
import type { FormSummary } from '@/lib/domain/form/form';
import type { ServiceContext } from '@/lib/services/context';

const PAGE_SIZE = 30;

type FormPages = {
  query: Query<{ filter: FormFilter; forms: FormSummary[] }>;
  forms: FormSummary[];
  loadNextPage: () => void;
};

/** The forms that match `filter`, a page at a time. A reload keeps the pages that were loaded. */
export function useFormPages(filter: FormFilter): FormPages {
  const { database } = useServices();
  const loadedRef = useRef({ filter, count: PAGE_SIZE });
  const query = useLiveQuery(
    useCallback(
      async (context: ServiceContext) => {
        const limit = loadedRef.current.filter === filter ? loadedRef.current.count : PAGE_SIZE;
        return {
          filter,
          forms: await context.database.read((connection) =>
            listFormSummaries(connection, filter, { offset: 0, limit })
          ),
        };
      },
      [filter]
    )
  );
  const { data } = query;
  // Later pages extend one result of the query, and are discarded when it reloads.
  const [extension, setExtension] = useState<{ base: typeof data; forms: FormSummary[] } | null>(
    null
  );
  const forms = (extension?.base === data ? extension : data)?.forms ?? [];

  const loadNextPage = useAction('loadFormPage', async () => {
    if (!data || forms.length < PAGE_SIZE) return;
    const page = await database.read((connection) =>
      listFormSummaries(connection, data.filter, { offset: forms.length, limit: PAGE_SIZE })
    );
    if (page.length === 0) return;
    loadedRef.current = { filter: data.filter, count: forms.length + PAGE_SIZE };
    setExtension({ base: data, forms: [...forms, ...page] });
  });

  return { query, forms, loadNextPage: loadNextPage.run };
}
