import type { ReactElement } from 'react';

import { toPreviewTemplate } from '@/lib/domain/editor/templateDraft';
import type { EditorSession } from '@/store/editorSession';

import type { EditorPanel } from './editorNavigation';
import { PasteListOverlay } from './paste/PasteListOverlay';
import { DraftSheet } from './sheets/DraftSheet';
import { FieldSheetContent } from './sheets/FieldSheetContent';
import { SectionForm } from './sheets/SectionForm';
import { TemplatePreview } from './TemplatePreview';

type EditorPanelsProps = {
  session: EditorSession;
  panel: EditorPanel | null;
  onChangePanel: (panel: EditorPanel | null) => void;
};

/** The sheets and overlays of the editor. At most one is open. */
export function EditorPanels({ session, panel, onChangePanel }: EditorPanelsProps): ReactElement {
  const closePanel = (): void => onChangePanel(null);
  const fieldPanel = panel?.type === 'field' ? panel : null;
  const sectionPanel = panel?.type === 'section' ? panel : null;
  return (
    <>
      <DraftSheet title={fieldPanel?.field ? 'Edit field' : 'Add field'} onClose={closePanel}>
        {fieldPanel && (
          <FieldSheetContent
            session={session}
            sectionId={fieldPanel.sectionId}
            field={fieldPanel.field}
            onPasteList={() => onChangePanel({ type: 'paste', sectionId: fieldPanel.sectionId })}
            onDone={closePanel}
          />
        )}
      </DraftSheet>
      <DraftSheet
        title={sectionPanel?.section ? 'Edit section' : 'Add section'}
        onClose={closePanel}
      >
        {sectionPanel && (
          <SectionForm session={session} savedSection={sectionPanel.section} onDone={closePanel} />
        )}
      </DraftSheet>
      {panel?.type === 'paste' && (
        <PasteListOverlay session={session} sectionId={panel.sectionId} onClose={closePanel} />
      )}
      {panel?.type === 'preview' && (
        <TemplatePreview template={toPreviewTemplate(session.getTemplate())} onClose={closePanel} />
      )}
    </>
  );
}
