import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { TemplateEditorScreen } from '@/components/template-editor/TemplateEditorScreen';

export default function TemplateEditorRoute(): ReactElement {
  const { templateId } = useLocalSearchParams<{ templateId: string }>();
  return <TemplateEditorScreen key={templateId} templateId={templateId} />;
}
