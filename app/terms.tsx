import type { ReactElement } from 'react';

import { TERMS_OF_USE } from '@/components/settings/content/termsOfUse';
import { LegalScreen } from '@/components/settings/LegalScreen';

export default function TermsRoute(): ReactElement {
  return <LegalScreen {...TERMS_OF_USE} />;
}
