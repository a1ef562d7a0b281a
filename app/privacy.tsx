import type { ReactElement } from 'react';

import { PRIVACY_POLICY } from '@/components/settings/content/privacyPolicy';
import { LegalScreen } from '@/components/settings/LegalScreen';

export default function PrivacyRoute(): ReactElement {
  return <LegalScreen {...PRIVACY_POLICY} />;
}
