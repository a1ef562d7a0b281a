import { useNavigation, type NativeStackNavigationProp } from 'expo-router';
import type { ParamListBase } from 'expo-router/react-navigation';

type StackNavigation = NativeStackNavigationProp<ParamListBase>;

// Longer than a stack transition. It ends the wait if the navigator emits no `transitionEnd`.
const TRANSITION_TIMEOUT_MS = 700;

/** Returns a function that resolves when the running transition to the caller's screen has ended. */
export function useTransitionEnd(): () => Promise<void> {
  const navigation = useNavigation<StackNavigation>();
  return () =>
    new Promise((resolve) => {
      // For a tab, the event goes to the stack route that contains the tab navigator.
      const isInStack = navigation.getState().type === 'stack';
      const stackNavigation = isInStack ? navigation : navigation.getParent<StackNavigation>();
      const unsubscribe = stackNavigation.addListener('transitionEnd', endWait);
      const timer = setTimeout(endWait, TRANSITION_TIMEOUT_MS);

      function endWait(): void {
        unsubscribe();
        clearTimeout(timer);
        resolve();
      }
    });
}
