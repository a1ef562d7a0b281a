import { router } from 'expo-router';

let resolveRequest: ((isSubscribed: boolean) => void) | null = null;

/** Called by the Paywall when it closes. Only the first call after `openPaywall` has an effect. */
export function settlePaywallRequest(isSubscribed: boolean): void {
  resolveRequest?.(isSubscribed);
  resolveRequest = null;
}

/** Resolves when the Paywall closes, with whether the user has subscribed or restored. */
export function openPaywall(): Promise<boolean> {
  settlePaywallRequest(false);
  return new Promise((resolve) => {
    resolveRequest = resolve;
    router.navigate('/paywall');
  });
}
