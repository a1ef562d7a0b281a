import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZE } from '@/constants/layout';
import { BAR_MAX_FONT_SCALE } from '@/constants/typography';

import { FloatingBar, useBottomBarOffset } from './FloatingBar';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type Tab = { name: string; label: string; icon: IconName; selectedIcon: IconName };

type TabBarProps = { tabs: Tab[]; selectedIndex: number; onSelect: (tab: Tab) => void };

export function TabBar({ tabs, selectedIndex, onSelect }: TabBarProps): ReactElement {
  return (
    <View style={[styles.container, { bottom: useBottomBarOffset() }]}>
      <FloatingBar role="tablist" style={styles.bar}>
        {tabs.map((tab, index) => {
          const isSelected = index === selectedIndex;
          const color = isSelected ? 'accentText' : 'mutedText';
          return (
            <Touchable
              key={tab.name}
              role="tab"
              aria-label={tab.label}
              aria-selected={isSelected}
              onPress={() => onSelect(tab)}
              style={styles.tab}
            >
              <Icon name={isSelected ? tab.selectedIcon : tab.icon} color={color} />
              <Text
                variant={isSelected ? 'captionBold' : 'caption'}
                color={color}
                maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
              >
                {tab.label}
              </Text>
            </Touchable>
          );
        })}
      </FloatingBar>
    </View>
  );
}

/** The footer of a tab's Screen. It reserves the space that the TabBar covers. */
export function TabBarSpacer(): ReactElement {
  return <View style={{ height: SIZE.tabBar + useBottomBarOffset() }} />;
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZE.contentMaxWidth,
  },
  bar: { flexDirection: 'row', height: SIZE.tabBar },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADIUS.bar,
  },
});
