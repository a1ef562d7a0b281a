import type { ReactElement } from 'react';

import { DeviceControls } from './DeviceControls';
import { GeneratedDataControls } from './GeneratedDataControls';
import { StoreControls } from './StoreControls';

export function ControlPanel(): ReactElement {
  return (
    <aside className="control-panel" aria-label="Simulated device">
      <h2>Simulated device</h2>
      <DeviceControls />
      <StoreControls />
      <GeneratedDataControls />
    </aside>
  );
}
