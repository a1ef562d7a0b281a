import type { ReactElement } from 'react';

import { useDeviceState } from './deviceState';

const SWITCHES = [
  ['isCameraDenied', 'Camera denied'],
  ['isScannerUnavailable', 'Scanner unavailable'],
  ['isDiskFull', 'Disk full'],
  ['isOffline', 'Offline'],
] as const;

export function DeviceControls(): ReactElement {
  const state = useDeviceState();
  return (
    <fieldset>
      <legend>Conditions</legend>
      {SWITCHES.map(([name, label]) => (
        <label key={name}>
          {label}
          <input
            type="checkbox"
            checked={state[name]}
            onChange={(event) => useDeviceState.setState({ [name]: event.target.checked })}
          />
        </label>
      ))}
      <label>
        Clock offset in days
        <input
          type="number"
          min={-999}
          max={999}
          defaultValue={state.clockOffsetDays}
          onChange={(event) =>
            useDeviceState.setState({ clockOffsetDays: event.target.valueAsNumber || 0 })
          }
        />
      </label>
    </fieldset>
  );
}
