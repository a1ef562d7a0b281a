import { useCallback } from 'react';

import { useLiveQuery, type Query } from '@/components/app/useQuery';
import type { ServiceContext } from '@/lib/services/context';
import { loadFormWithPdf, type FormWithPdf } from '@/lib/services/pdfs';

export function useFormWithPdf(formId: string): Query<FormWithPdf> {
  return useLiveQuery(
    useCallback((context: ServiceContext) => loadFormWithPdf(context, formId), [formId])
  );
}
