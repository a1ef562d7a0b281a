import { useState, type ReactElement } from 'react';

import { FormFillView } from '@/components/form-fill/FormFillView';
import { SessionContext } from '@/components/form-fill/sessionContext';
import { useOpenSession } from '@/components/form-fill/useOpenSession';
import { UnsavedPdfPreview } from '@/components/pdf-preview/UnsavedPdfPreview';
import { Button } from '@/components/ui/Button';
import { Overlay } from '@/components/ui/Overlay';
import { createInitialContent } from '@/lib/domain/form/defaults';
import type { Form } from '@/lib/domain/form/form';
import { createDraft } from '@/lib/domain/form/formLifecycle';
import type { Template } from '@/lib/domain/template/template';
import { FormSession } from '@/store/formSession';

type TemplatePreviewProps = { template: Template; onClose: () => void };

function PreviewFormFill({ template, onClose }: TemplatePreviewProps): ReactElement {
  const session = useOpenSession((context) => {
    const content = createInitialContent(context, template, null);
    const form = createDraft(context, {
      template,
      templateId: null,
      content,
      sequenceNumber: null,
    });
    return new FormSession(context, form, async () => undefined);
  });
  const [printedForm, setPrintedForm] = useState<Form | null>(null);
  const showPdf = (): void => setPrintedForm(session.getForm());
  return (
    <SessionContext value={session}>
      <FormFillView
        isPreview
        lastForm={null}
        headerActions={
          <Button
            variant="text"
            icon="document-text-outline"
            label="PDF"
            accessibilityLabel="Preview PDF"
            onPress={showPdf}
          />
        }
        onOpenDetails={showPdf}
        onLeave={onClose}
      />
      {printedForm && <UnsavedPdfPreview form={printedForm} onClose={() => setPrintedForm(null)} />}
    </SessionContext>
  );
}

/** The real fill screen on an unsaved template. It stores nothing and takes no form number. */
export function TemplatePreview(props: TemplatePreviewProps): ReactElement {
  return (
    <Overlay label="Preview" onClose={props.onClose}>
      <PreviewFormFill {...props} />
    </Overlay>
  );
}
