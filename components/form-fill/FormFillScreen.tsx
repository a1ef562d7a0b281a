import { router } from 'expo-router';
import { useCallback, type ReactElement } from 'react';

import { goBack } from '@/components/app/navigation';
import { QueryFallbackScreen } from '@/components/app/QueryFallback';
import { useInitialQuery } from '@/components/app/useQuery';
import { findLastForm, getForm } from '@/lib/database/formRepository';
import type { Form } from '@/lib/domain/form/form';
import type { ServiceContext } from '@/lib/services/context';
import { createFormWriter } from '@/lib/services/formWriter';
import { FormSession } from '@/store/formSession';

import { FillMenu } from './FillMenu';
import { FormFillView } from './FormFillView';
import { SessionContext } from './sessionContext';
import { useOpenSession } from './useOpenSession';
import { useUnsavedAnswersGuard } from './useUnsavedAnswersGuard';

function StoredFormFill({ form, lastForm }: { form: Form; lastForm: Form | null }): ReactElement {
  const session = useOpenSession(
    (context) => new FormSession(context, form, createFormWriter(context, form))
  );
  useUnsavedAnswersGuard(session);
  // Form detail also changes the form, so it replaces this screen and its session.
  const openDetails = (): void => router.replace(`/form/${form.id}`);
  return (
    <SessionContext value={session}>
      <FormFillView
        lastForm={lastForm}
        headerActions={<FillMenu onOpenDetails={openDetails} />}
        onOpenDetails={openDetails}
        onLeave={goBack}
      />
    </SessionContext>
  );
}

export function FormFillScreen({ formId }: { formId: string }): ReactElement {
  const query = useInitialQuery(
    useCallback(
      ({ database }: ServiceContext) =>
        database.read(async (connection) => {
          const form = await getForm(connection, formId);
          return { form, lastForm: await findLastForm(connection, form.templateId, form.id) };
        }),
      [formId]
    )
  );
  return query.status === 'ready' ? (
    <StoredFormFill {...query.data} />
  ) : (
    <QueryFallbackScreen title="Form" query={query} />
  );
}
