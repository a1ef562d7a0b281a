import type { ReactElement } from 'react';

import { GroupHeading } from '@/components/ui/GroupHeading';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { TabBarSpacer } from '@/components/ui/TabBar';

import { PdfSettingsCard } from './PdfSettingsCard';

export function SettingsScreen(): ReactElement {
  return (
    <Screen header={<Header title="Settings" />} footer={<TabBarSpacer />}>
      <ScreenScrollView>
        <GroupHeading title="PDF" />
        <PdfSettingsCard />
      </ScreenScrollView>
    </Screen>
  );
}
