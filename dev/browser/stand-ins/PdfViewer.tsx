// Importing the worker module makes pdf.js run on the main thread, without a worker file.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';

import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { useEffect, useRef, type ReactElement, type UIEvent } from 'react';

import type { PdfViewerProps } from '@/lib/ports/printing';

async function renderPages(uri: string): Promise<HTMLCanvasElement[]> {
  const pdf = await getDocument({ data: await (await fetch(uri)).arrayBuffer() }).promise;
  const canvases: HTMLCanvasElement[] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({ scale: 2 });
    const canvas = Object.assign(document.createElement('canvas'), {
      width: viewport.width,
      height: viewport.height,
    });
    canvas.style.cssText = 'display: block; width: 100%; margin-bottom: 12px';
    await page.render({ canvas, viewport }).promise;
    canvases.push(canvas);
  }
  return canvases;
}

export function PdfViewer({ uri, onPageChange, onError }: PdfViewerProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);

  useEffect(() => {
    renderPages(uri).then(
      (canvases) => containerRef.current?.replaceChildren(...canvases),
      onError
    );
  }, [uri, onError]);

  function handleScroll({ currentTarget }: UIEvent<HTMLDivElement>): void {
    const { scrollTop, clientHeight, scrollHeight, childElementCount } = currentTarget;
    onPageChange(Math.ceil(((scrollTop + clientHeight / 2) / scrollHeight) * childElementCount));
  }

  return (
    <div
      ref={containerRef}
      role="document"
      aria-label="PDF pages"
      tabIndex={0}
      data-uri={uri}
      style={{ flex: 1, overflow: 'auto' }}
      onScroll={handleScroll}
    />
  );
}
