import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { FormDetailScreen } from '@/components/form-detail/FormDetailScreen';

export default function FormDetailRoute(): ReactElement {
  const { formId } = useLocalSearchParams<{ formId: string }>();
  return <FormDetailScreen key={formId} formId={formId} />;
}
