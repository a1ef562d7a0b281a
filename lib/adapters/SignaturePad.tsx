import { useImperativeHandle, useRef, type ReactElement } from 'react';
import SignatureCanvas, { type SignatureViewRef } from 'react-native-signature-canvas';

import type { SignaturePadProps } from '@/lib/ports/views';

// Makes the canvas fill the view, and hides the library's frame and buttons.
const WEB_STYLE = `
  html, body { width: 100%; height: 100%; }
  .m-signature-pad { inset: 0; width: 100%; height: 100%; margin: 0; border: none; box-shadow: none; }
  .m-signature-pad--body { inset: 0; border: none; }
  .m-signature-pad--body canvas { box-shadow: none; }
  .m-signature-pad--footer { display: none; }`;

export function SignaturePad({
  ref,
  penColor,
  onStrokeStart,
  onSubmit,
}: SignaturePadProps): ReactElement {
  const canvasRef = useRef<SignatureViewRef>(null);

  useImperativeHandle(ref, () => ({
    clear: () => canvasRef.current?.clearSignature(),
    submit: () => canvasRef.current?.readSignature(),
  }));

  return (
    <SignatureCanvas
      ref={canvasRef}
      penColor={penColor}
      minWidth={1.2}
      maxWidth={3}
      trimWhitespace
      webStyle={WEB_STYLE}
      onBegin={onStrokeStart}
      onOK={onSubmit}
      onEmpty={() => onSubmit(null)}
    />
  );
}
