// Importing the worker module makes pdf.js run on the main thread, without a worker file.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';

import { getDocument, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import {
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type CSSProperties,
  type ReactElement,
  type UIEvent,
} from 'react';

import { DOCUMENT_COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import type { PdfViewerProps } from '@/lib/ports/printing';

type PageCanvasProps = Pick<PdfViewerProps, 'scale' | 'onError'> & { page: PDFPageProxy };

// Pages further than this from the current one have no canvas, which bounds memory.
const RENDER_DISTANCE = 2;
const MIN_PIXEL_RATIO = 2;

const PAGE_STYLE: CSSProperties = {
  boxSizing: 'border-box',
  marginBottom: SPACING.md,
  overflow: 'hidden',
  border: `1px solid ${DOCUMENT_COLORS.rule}`,
  borderRadius: SPACING.xs,
  background: DOCUMENT_COLORS.background,
};

function PageCanvas({ page, scale, onError }: PageCanvasProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  useEffect(() => {
    const canvas = canvasRef.current;
    if (!canvas) return undefined;
    const pixelWidth = canvas.clientWidth * Math.max(devicePixelRatio, MIN_PIXEL_RATIO);
    const viewport = page.getViewport({ scale: pixelWidth / page.getViewport({ scale: 1 }).width });
    canvas.width = viewport.width;
    canvas.height = viewport.height;
    const renderTask = page.render({ canvas, viewport });
    renderTask.promise.catch((error: Error) => {
      if (error.name !== 'RenderingCancelledException') onError(error);
    });
    return () => renderTask.cancel();
  }, [page, scale, onError]);
  return <canvas ref={canvasRef} style={{ display: 'block', width: '100%' }} />;
}

function usePdfPages(uri: string, onError: PdfViewerProps['onError']): PDFPageProxy[] {
  const [pages, setPages] = useState<PDFPageProxy[]>([]);
  useEffect(() => {
    // Glyphs drawn as paths stay smooth at small sizes, where hinting would distort them.
    const loadingTask = getDocument({ url: uri, disableFontFace: true });
    loadingTask.promise
      .then((pdf) =>
        Promise.all(Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1)))
      )
      .then(setPages, (error: unknown) => {
        if (!loadingTask.destroyed) onError(error);
      });
    return () => void loadingTask.destroy();
  }, [uri, onError]);
  return pages;
}

export function PdfViewer({ uri, scale, onPageChange, onError }: PdfViewerProps): ReactElement {
  const pages = usePdfPages(uri, onError);
  const [pageIndex, setPageIndex] = useState(0);
  const containerRef = useRef<HTMLDivElement>(null);
  const scrollFractionRef = useRef(0);

  // Keeps the same part of the document at the top when `scale` changes.
  useLayoutEffect(() => {
    const container = containerRef.current;
    container?.scrollTo({ top: scrollFractionRef.current * container.scrollHeight });
  }, [scale]);

  function handleScroll({ currentTarget }: UIEvent<HTMLDivElement>): void {
    const { scrollTop, clientHeight, scrollHeight } = currentTarget;
    const progress = scrollTop / Math.max(scrollHeight - clientHeight, 1);
    const index = Math.round(progress * (pages.length - 1));
    scrollFractionRef.current = scrollTop / scrollHeight;
    setPageIndex(index);
    onPageChange(index + 1);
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
    >
      {pages.map((page, index) => {
        const { width, height } = page.getViewport({ scale: 1 });
        return (
          <div
            key={index}
            style={{ ...PAGE_STYLE, width: `${scale * 100}%`, aspectRatio: width / height }}
          >
            {Math.abs(index - pageIndex) <= RENDER_DISTANCE && (
              <PageCanvas page={page} scale={scale} onError={onError} />
            )}
          </div>
        );
      })}
    </div>
  );
}
