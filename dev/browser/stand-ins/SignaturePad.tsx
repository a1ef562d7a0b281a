import { useImperativeHandle, useRef, type PointerEvent, type ReactElement } from 'react';

import type { SignaturePadProps } from '@/lib/ports/views';

type Point = { x: number; y: number };
type Bounds = Point & { width: number; height: number };

const PIXEL_RATIO = 2;
const LINE_WIDTH = 3;

function drawStrokes(
  canvas: HTMLCanvasElement,
  strokes: Point[][],
  bounds: Bounds,
  color: string
): void {
  canvas.width = bounds.width * PIXEL_RATIO;
  canvas.height = bounds.height * PIXEL_RATIO;
  const context = canvas.getContext('2d');
  if (!context) return;
  Object.assign(context, {
    strokeStyle: color,
    lineWidth: LINE_WIDTH,
    lineCap: 'round',
    lineJoin: 'round',
  });
  context.scale(PIXEL_RATIO, PIXEL_RATIO);
  context.translate(-bounds.x, -bounds.y);
  for (const stroke of strokes) {
    context.beginPath();
    stroke.forEach(({ x, y }) => context.lineTo(x, y));
    context.stroke();
  }
}

function exportStrokes(strokes: Point[][], color: string): string {
  const points = strokes.flat();
  const x = Math.min(...points.map((point) => point.x)) - LINE_WIDTH;
  const y = Math.min(...points.map((point) => point.y)) - LINE_WIDTH;
  const width = Math.max(...points.map((point) => point.x)) + LINE_WIDTH - x;
  const height = Math.max(...points.map((point) => point.y)) + LINE_WIDTH - y;
  const canvas = document.createElement('canvas');
  drawStrokes(canvas, strokes, { x, y, width, height }, color);
  return canvas.toDataURL();
}

export function SignaturePad({
  ref,
  penColor,
  onStrokeStart,
  onSubmit,
}: SignaturePadProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const strokesRef = useRef<Point[][]>([]);

  useImperativeHandle(ref, () => ({
    clear() {
      strokesRef.current = [];
      canvasRef.current?.getContext('2d')?.reset();
    },
    submit: () =>
      onSubmit(strokesRef.current.length > 0 ? exportStrokes(strokesRef.current, penColor) : null),
  }));

  function extendStroke({
    buttons,
    currentTarget,
    nativeEvent,
  }: PointerEvent<HTMLCanvasElement>): void {
    if (buttons === 0) return;
    strokesRef.current.at(-1)?.push({ x: nativeEvent.offsetX, y: nativeEvent.offsetY });
    drawStrokes(
      currentTarget,
      strokesRef.current,
      { x: 0, y: 0, width: currentTarget.clientWidth, height: currentTarget.clientHeight },
      penColor
    );
  }

  function startStroke(event: PointerEvent<HTMLCanvasElement>): void {
    strokesRef.current.push([]);
    extendStroke(event);
    onStrokeStart();
  }

  return (
    <canvas
      ref={canvasRef}
      role="img"
      aria-label="Signature pad"
      style={{ position: 'absolute', width: '100%', height: '100%', touchAction: 'none' }}
      onPointerDown={startStroke}
      onPointerMove={extendStroke}
    />
  );
}
