import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { FormFillScreen } from '@/components/form-fill/FormFillScreen';

export default function FormFillRoute(): ReactElement {
  const { formId } = useLocalSearchParams<{ formId: string }>();
  return <FormFillScreen key={formId} formId={formId} />;
}
