import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { TemplateOverviewScreen } from '@/components/template-list/TemplateOverviewScreen';

export default function TemplateOverviewRoute(): ReactElement {
  const { templateId } = useLocalSearchParams<{ templateId: string }>();
  return <TemplateOverviewScreen key={templateId} templateId={templateId} />;
}
