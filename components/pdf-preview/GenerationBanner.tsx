import type { ReactElement } from 'react';

import { StalePdfBanner } from '@/components/form-common/StalePdfBanner';
import { Banner, ErrorBanner } from '@/components/ui/Banner';
import { getErrorMessage } from '@/lib/domain/errorMessages';

import type { PdfGeneration } from './usePdfGeneration';

type GenerationBannerProps = { generation: PdfGeneration; isStale: boolean };

/** Says why the pages below it are not the form's current PDF. */
export function GenerationBanner({
  generation,
  isStale,
}: GenerationBannerProps): ReactElement | null {
  if (generation.isRunning) {
    return <Banner tone="accent" icon="hourglass-outline" title="Making a new PDF…" />;
  }
  if (generation.error) {
    const { title, advice } = getErrorMessage(generation.error);
    return (
      <ErrorBanner
        title={title}
        message={`This is the previous PDF. ${advice}`}
        action={{ label: 'Try again', onPress: generation.run }}
      />
    );
  }
  return isStale ? <StalePdfBanner onRegenerate={generation.run} /> : null;
}
