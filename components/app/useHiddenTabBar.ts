import { useFocusEffect, useNavigation } from 'expo-router';
import { useCallback } from 'react';

export const HIDDEN_TAB_BAR_STYLE = { display: 'none' } as const;

/** Hides the tab bar while `isHidden` is true and the calling tab has the focus. */
export function useHiddenTabBar(isHidden: boolean): void {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      if (!isHidden) return undefined;
      navigation.setOptions({ tabBarStyle: HIDDEN_TAB_BAR_STYLE });
      return () => navigation.setOptions({ tabBarStyle: undefined });
    }, [isHidden, navigation])
  );
}
