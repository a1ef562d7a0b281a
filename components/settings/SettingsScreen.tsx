import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useServices } from '@/components/app/contexts';
import { useAction } from '@/components/app/useAction';
import { BackupRow } from '@/components/backup/BackupRow';
import { RowCard } from '@/components/ui/Card';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { Header } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TabBarSpacer } from '@/components/ui/TabBar';
import { Text } from '@/components/ui/Text';
import { updateSettings, useSettingsStore } from '@/store/settingsStore';

import { PdfSettingsCard } from './PdfSettingsCard';
import { SubscriptionCard } from './SubscriptionCard';

function NavigationRow({ title, path }: { title: string; path: string }): ReactElement {
  return (
    <ListRow title={title} trailingIcon="chevron-forward" onPress={() => router.navigate(path)} />
  );
}

export function SettingsScreen(): ReactElement {
  const context = useServices();
  const isDiagnosticsOn = useSettingsStore((settings) => settings.diagnosticsEnabled);
  const setDiagnostics = useAction('saveSettings', (diagnosticsEnabled: boolean) =>
    updateSettings(context, { diagnosticsEnabled })
  );

  return (
    <Screen header={<Header title="Settings" />} footer={<TabBarSpacer />}>
      <ScreenScrollView>
        <SubscriptionCard />
        <GroupHeading title="PDF" />
        <PdfSettingsCard />
        <GroupHeading title="Data and help" />
        <RowCard>
          <BackupRow />
          <NavigationRow title="Help" path="/help" />
          <SwitchRow
            title="Diagnostics"
            subtitle={isDiagnosticsOn ? 'Error log kept on this phone' : 'No error log is kept'}
            isOn={isDiagnosticsOn}
            onChange={setDiagnostics.run}
          />
          {isDiagnosticsOn && <NavigationRow title="Error log" path="/error-log" />}
        </RowCard>
        <GroupHeading title="About" />
        <RowCard>
          <NavigationRow title="Privacy policy" path="/privacy" />
          <NavigationRow title="Terms of use" path="/terms" />
          <ListRow title="Version" trailing={<Text color="mutedText">{context.appVersion}</Text>} />
        </RowCard>
      </ScreenScrollView>
    </Screen>
  );
}
