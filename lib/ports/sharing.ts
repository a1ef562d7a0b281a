import type { SubscriptionOffer, SubscriptionStatus } from '@/lib/domain/billing/subscription';

export interface ShareSheet {
  /** Resolves in the same way whether the user shares or cancels. */
  shareFile(file: { uri: string; fileName: string; mimeType: string }): Promise<void>;
}

/** The app store's subscription. Each asynchronous method rejects on a store error. */
export interface Billing {
  getOffer(): Promise<SubscriptionOffer>;
  getStatus(): Promise<SubscriptionStatus>;
  /** `ok` followed by an inactive status is a purchase that awaits approval. */
  purchase(): Promise<'ok' | 'cancelled'>;
  /** May prompt for the account's credentials, so call it only at the user's request. */
  restore(): Promise<SubscriptionStatus>;
  manageUrl(): string;
}

export type SharingPorts = {
  shareSheet: ShareSheet;
  billing: Billing;
  /** A hint only: a connected device can still fail to reach the store. */
  isOnline: () => Promise<boolean>;
  openUrl: (url: string) => Promise<void>;
  /** The version and build number, such as `1.0.0 (12)`. */
  appVersion: string;
};
