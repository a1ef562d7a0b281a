import './phoneFrame.css';

import type { ReactElement, ReactNode } from 'react';

import { ControlPanel } from './control-panel/ControlPanel';
import { usePrintError } from './stand-ins/pdfPrinter';

export function PhoneFrame({ children }: { children: ReactNode }): ReactElement {
  const printError = usePrintError((state) => state.message);
  return (
    <div className="workspace">
      <main className="phone">{children}</main>
      <ControlPanel />
      {printError && (
        <p className="print-error" role="alert">
          {printError}
        </p>
      )}
    </div>
  );
}
