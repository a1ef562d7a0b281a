import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  getBillingPeriod,
  INACTIVE_STATUS,
  type SubscriptionOffer,
  type SubscriptionStatus,
} from '@/lib/domain/billing/subscription';
import type { Billing } from '@/lib/ports/sharing';

export const BILLING_MODES = [
  'inactive',
  'trial',
  'normal',
  'expired',
  'offline',
  'failing',
] as const;
export const PURCHASE_OUTCOMES = ['approved', 'cancelled', 'pending', 'failed'] as const;

const TRIAL_DAY_COUNT = 7;

export type FakeBillingState = {
  mode: (typeof BILLING_MODES)[number];
  /** When the subscription of the `trial` or `normal` mode started. */
  startTimeMs: number;
  /** How the store's purchase dialog ends. */
  purchaseOutcome: (typeof PURCHASE_OUTCOMES)[number];
};

export const INITIAL_BILLING_STATE: FakeBillingState = {
  mode: 'inactive',
  startTimeMs: 0,
  purchaseOutcome: 'approved',
};

/** A simulated store account. As the clock advances, its trial converts and then renews monthly. */
export class FakeBilling implements Billing {
  private readonly getCurrentTime: () => Date;
  private readonly state: StoreApi<FakeBillingState>;

  /** Without `state`, the account exists in memory only. */
  constructor(getCurrentTime: () => Date, state = createStore(() => INITIAL_BILLING_STATE)) {
    this.getCurrentTime = getCurrentTime;
    this.state = state;
  }

  setMode(mode: FakeBillingState['mode']): void {
    this.state.setState({ mode, startTimeMs: this.getCurrentTime().getTime() });
  }

  setPurchaseOutcome(purchaseOutcome: FakeBillingState['purchaseOutcome']): void {
    this.state.setState({ purchaseOutcome });
  }

  async getOffer(): Promise<SubscriptionOffer> {
    const { mode } = this.requestAccount();
    return { priceText: '$4.99', trialDayCount: mode === 'inactive' ? TRIAL_DAY_COUNT : null };
  }

  async getStatus(): Promise<SubscriptionStatus> {
    const { mode, startTimeMs } = this.requestAccount();
    if (mode !== 'trial' && mode !== 'normal') return INACTIVE_STATUS;
    const trialDayCount = mode === 'trial' ? TRIAL_DAY_COUNT : 0;
    const period = getBillingPeriod(startTimeMs, trialDayCount, this.getCurrentTime());
    return { active: true, ...period, isExpiryEstimated: false, willRenew: true };
  }

  async purchase(): Promise<'ok' | 'cancelled'> {
    const { mode, purchaseOutcome } = this.requestAccount();
    if (purchaseOutcome === 'failed') {
      throw new Error('simulated store error: purchaseOutcome=failed');
    }
    if (purchaseOutcome === 'cancelled') return 'cancelled';
    if (purchaseOutcome === 'pending') return 'ok';
    if (mode === 'inactive') this.setMode('trial');
    // An expired account has already used its trial.
    if (mode === 'expired') this.setMode('normal');
    return 'ok';
  }

  restore(): Promise<SubscriptionStatus> {
    return this.getStatus();
  }

  manageUrl(): string {
    return 'https://store.example/subscriptions';
  }

  /** Throws in the modes in which the store does not answer. */
  protected requestAccount(): FakeBillingState {
    const account = this.state.getState();
    if (account.mode === 'offline' || account.mode === 'failing') {
      throw new Error(`simulated store error: mode=${account.mode}`);
    }
    return account;
  }
}
