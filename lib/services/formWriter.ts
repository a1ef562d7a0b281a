import { writeFormChanges } from '@/lib/database/formRepository';
import { createTaskQueue } from '@/lib/domain/concurrency';
import type { Form } from '@/lib/domain/form/form';

import type { ServiceContext } from './context';

/** Stores the newest version of one form. Rejects if the write fails. */
export type WriteForm = (form: Form) => Promise<void>;

/**
 * Each write stores the difference from the last committed version. Changes made during a write
 * therefore share the next transaction, and a write after a failure includes the failed changes.
 */
export function createFormWriter(context: ServiceContext, storedForm: Form): WriteForm {
  const enqueueWrite = createTaskQueue();
  let savedForm = storedForm;
  let newestForm = storedForm;

  async function writeNewestForm(): Promise<void> {
    const form = newestForm;
    if (form === savedForm) return;
    await context.database.write((connection) => writeFormChanges(connection, savedForm, form));
    savedForm = form;
  }

  return (form) => {
    newestForm = form;
    return enqueueWrite(writeNewestForm);
  };
}
