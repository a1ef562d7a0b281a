import { useState } from 'react';

import { useServices } from '@/components/app/contexts';
import { useAction, type Action } from '@/components/app/useAction';
import { recordError } from '@/lib/services/diagnostics';
import { generatePdf } from '@/lib/services/pdfs';

export type PdfGeneration = Action & { error: unknown };

/** A failure stays in `error` until the next run, so that the screen can offer a retry. */
export function usePdfGeneration(formId: string): PdfGeneration {
  const context = useServices();
  const [error, setError] = useState<unknown>(null);
  const action = useAction('generatePdf', async () => {
    setError(null);
    try {
      await generatePdf(context, formId);
    } catch (generationError) {
      setError(generationError);
      void recordError(context, 'generatePdf', generationError);
    }
  });
  return { ...action, error };
}
