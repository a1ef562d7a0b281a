import { useEffect, useState, type ReactElement } from 'react';

import { useServices } from '@/components/app/contexts';
import { goBack } from '@/components/app/navigation';
import { useAction } from '@/components/app/useAction';
import { Button } from '@/components/ui/Button';
import { ActionBar } from '@/components/ui/FloatingBar';
import { playHaptic } from '@/components/ui/haptics';
import { Screen } from '@/components/ui/Screen';
import { findFirstIssue, toPreviewTemplate } from '@/lib/domain/editor/templateDraft';
import type { Template } from '@/lib/domain/template/template';
import type { TemplateIssue } from '@/lib/domain/template/templateIssues';
import { EditorSession } from '@/store/editorSession';
import { showToast } from '@/store/toastStore';

import { EditorHeader } from './EditorHeader';
import { locateIssue, type EditorPanel, type EditorTab } from './editorNavigation';
import { EditorPanels } from './EditorPanels';
import { FieldsTab } from './outline/FieldsTab';
import { DetailsTab } from './settings/DetailsTab';
import { PageTab } from './settings/PageTab';
import { useUnsavedTemplateGuard } from './useUnsavedTemplateGuard';

type TemplateEditorProps = { initialTemplate: Template; initialTab: EditorTab };

export function TemplateEditor({ initialTemplate, initialTab }: TemplateEditorProps): ReactElement {
  const context = useServices();
  const [session] = useState(() => new EditorSession(context, initialTemplate));
  const [tab, setTab] = useState(initialTab);
  const [panel, setPanel] = useState<EditorPanel | null>(null);
  useEffect(() => () => void session.close(), [session]);

  function showIssue(issue: TemplateIssue): void {
    const location = locateIssue(session.getTemplate(), issue);
    setTab(location.tab);
    setPanel(location.panel);
    playHaptic('error');
    showToast({
      message: "This template isn't ready yet",
      detail: `${issue.message}.`,
      isError: true,
    });
  }

  async function saveTemplate(): Promise<boolean> {
    const issue = await session.save();
    if (issue) showIssue(issue);
    else showToast({ message: 'Template saved' });
    return !issue;
  }

  function openPreview(): void {
    const issue = findFirstIssue(toPreviewTemplate(session.getTemplate()));
    if (issue) showIssue(issue);
    else setPanel({ type: 'preview' });
  }

  const saveAndLeave = useAction('saveTemplate', async () => {
    if (await saveTemplate()) goBack();
  });
  useUnsavedTemplateGuard(session, saveTemplate);

  return (
    <Screen
      header={
        <EditorHeader
          session={session}
          save={saveAndLeave}
          selectedTab={tab}
          onSelectTab={setTab}
        />
      }
      footer={
        <ActionBar>
          {tab === 'fields' ? (
            <Button
              variant="tonal"
              icon="add"
              label="Add section"
              isFlexible
              onPress={() => setPanel({ type: 'section' })}
            />
          ) : (
            <Button
              variant="tonal"
              icon="list-outline"
              label="Edit fields"
              isFlexible
              onPress={() => setTab('fields')}
            />
          )}
          <Button
            variant="neutral"
            icon="eye-outline"
            label="Preview"
            isFlexible
            onPress={openPreview}
          />
        </ActionBar>
      }
    >
      {tab === 'fields' && <FieldsTab session={session} onOpenPanel={setPanel} />}
      {tab === 'details' && <DetailsTab session={session} />}
      {tab === 'page' && <PageTab session={session} />}
      <EditorPanels session={session} panel={panel} onChangePanel={setPanel} />
    </Screen>
  );
}
