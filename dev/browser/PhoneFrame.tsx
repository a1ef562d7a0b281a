import type { ReactElement, ReactNode } from 'react';

import { ControlPanel } from './control-panel/ControlPanel';
import { PHONE_FRAME_CSS } from './phoneFrameCss';
import { usePrintError } from './stand-ins/pdfPrinter';

export function PhoneFrame({ children }: { children: ReactNode }): ReactElement {
  const printError = usePrintError((state) => state.message);
  return (
    <div className="workspace">
      <style>{PHONE_FRAME_CSS}</style>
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
