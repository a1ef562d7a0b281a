import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';

export function StalePdfBanner({ onRegenerate }: { onRegenerate: () => void }): ReactElement {
  return (
    <Banner
      tone="warning"
      icon="time-outline"
      title="The PDF is out of date"
      action={{ label: 'Regenerate', onPress: onRegenerate }}
    />
  );
}
