import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { goBack } from '@/components/app/navigation';
import type { Action } from '@/components/app/useAction';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Header } from '@/components/ui/Header';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { SPACING } from '@/constants/layout';
import { BAR_MAX_FONT_SCALE } from '@/constants/typography';
import { getDraftName } from '@/lib/domain/editor/templateDraft';
import type { EditorSession } from '@/store/editorSession';

import type { EditorTab } from './editorNavigation';
import { useTemplateSelector } from './useTemplateSelector';

const TABS: { tab: EditorTab; label: string }[] = [
  { tab: 'fields', label: 'Fields' },
  { tab: 'details', label: 'Details' },
  { tab: 'page', label: 'Header and footer' },
];

type EditorHeaderProps = {
  session: EditorSession;
  save: Action;
  selectedTab: EditorTab;
  onSelectTab: (tab: EditorTab) => void;
};

export function EditorHeader({
  session,
  save,
  selectedTab,
  onSelectTab,
}: EditorHeaderProps): ReactElement {
  return (
    <Header
      title={useTemplateSelector(session, getDraftName)}
      onBack={goBack}
      actions={<Button label="Save" isBusy={save.isRunning} onPress={save.run} />}
    >
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ tab, label }) => (
          <Chip
            key={tab}
            role="tab"
            label={label}
            isSelected={tab === selectedTab}
            style={[styles.tab, tab === 'page' && layoutStyles.shrink]}
            maxFontScale={BAR_MAX_FONT_SCALE}
            onPress={() => onSelectTab(tab)}
          />
        ))}
      </View>
    </Header>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', gap: 6, padding: SPACING.sm, paddingTop: SPACING.xs },
  tab: { flexGrow: 1, paddingHorizontal: SPACING.md },
});
