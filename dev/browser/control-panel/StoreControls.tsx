import type { ReactElement } from 'react';

import { BILLING_MODES, PURCHASE_OUTCOMES } from '@/dev/FakeBilling';

import { billing, useBillingState } from '../stand-ins/billing';
import { useOpenedUrl } from '../stand-ins/sharingPorts';

type SelectProps<Value> = {
  label: string;
  options: readonly Value[];
  value: Value;
  onChange: (value: Value) => void;
};

function Select<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SelectProps<Value>): ReactElement {
  return (
    <label>
      {label}
      <select
        aria-label={label}
        value={value}
        onChange={(event) => onChange(event.target.value as Value)}
      >
        {options.map((option) => (
          <option key={option} value={option} label={option} />
        ))}
      </select>
    </label>
  );
}

/** react-native-web derives AppState from this event. */
function simulateForeground(): void {
  document.dispatchEvent(new Event('visibilitychange'));
}

export function StoreControls(): ReactElement {
  const { mode, purchaseOutcome } = useBillingState();
  const { url } = useOpenedUrl();
  return (
    <fieldset>
      <legend>Store</legend>
      <Select
        label="Store mode"
        options={BILLING_MODES}
        value={mode}
        onChange={(nextMode) => {
          billing.setMode(nextMode);
          // On a phone the account changes in the store's app, from which the user then returns.
          simulateForeground();
        }}
      />
      <Select
        label="Purchase outcome"
        options={PURCHASE_OUTCOMES}
        value={purchaseOutcome}
        onChange={(outcome) => billing.setPurchaseOutcome(outcome)}
      />
      <button type="button" onClick={simulateForeground}>
        Return to the foreground
      </button>
      {url && <output>Opened {url}</output>}
    </fieldset>
  );
}
