import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PdfPreviewScreen } from '@/components/pdf-preview/PdfPreviewScreen';

export default function PdfPreviewRoute(): ReactElement {
  const { formId } = useLocalSearchParams<{ formId: string }>();
  return <PdfPreviewScreen key={formId} formId={formId} />;
}
