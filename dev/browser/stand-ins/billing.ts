import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { FakeBilling, INITIAL_BILLING_STATE, type FakeBillingState } from '@/dev/FakeBilling';

import { getCurrentTime } from './clock';
import { useDeviceState } from '../control-panel/deviceState';

/** Persists across reloads, as a store account does across launches. */
export const useBillingState = create(
  persist(() => INITIAL_BILLING_STATE, { name: 'simulatedStore' })
);

/** Also unreachable while the simulated device is offline. */
class BrowserBilling extends FakeBilling {
  protected override requestAccount(): FakeBillingState {
    if (useDeviceState.getState().isOffline) {
      throw new Error('simulated store error: isOffline=true');
    }
    return super.requestAccount();
  }
}

export const billing = new BrowserBilling(getCurrentTime, useBillingState);
