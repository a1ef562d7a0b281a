import type { ReactElement } from 'react';

import { DeviceControls } from './DeviceControls';

export function ControlPanel(): ReactElement {
  return (
    <aside className="control-panel" aria-label="Simulated device">
      <h2>Simulated device</h2>
      <DeviceControls />
    </aside>
  );
}
