import {
  getDocument,
  GlobalWorkerOptions,
  type PDFDocumentProxy,
  type RenderTask,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import { useEffect, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { spacing } from '../../theme/tokens';
import type { PdfViewProps } from '../types';

const RUNTIME_URL = `${process.env.EXPO_BASE_URL ?? ''}/pdfjs/`;
const CANVAS_WIDTH_PX = 1600;
GlobalWorkerOptions.workerSrc = `${RUNTIME_URL}pdf.worker.min.mjs`;

interface PdfPageProps extends Pick<PdfViewProps, 'zoom' | 'onFailure'> {
  pdf: PDFDocumentProxy;
  pageNumber: number;
}

/** Draws its page once it is scrolled into view, so a long file does not exhaust a phone's memory. */
function PdfPage({ pdf, pageNumber, zoom, onFailure }: PdfPageProps): ReactNode {
  const { t } = useTranslation();
  const canvasRef = useRef<HTMLCanvasElement>(null);

  useEffect(() => {
    const canvas = canvasRef.current;
    if (!canvas) return;
    let renderTask: RenderTask | undefined;
    let isCancelled = false;
    const renderPage = async (): Promise<void> => {
      const page = await pdf.getPage(pageNumber);
      const viewport = page.getViewport({
        scale: CANVAS_WIDTH_PX / page.getViewport({ scale: 1 }).width,
      });
      Object.assign(canvas, { width: viewport.width, height: viewport.height });
      renderTask = page.render({ canvas, viewport });
      await renderTask.promise;
    };
    const observer = new IntersectionObserver((entries) => {
      if (!entries.some((entry) => entry.isIntersecting)) return;
      observer.disconnect();
      renderPage().catch(() => isCancelled || onFailure('damaged'));
    });
    observer.observe(canvas);
    return () => {
      isCancelled = true;
      observer.disconnect();
      renderTask?.cancel();
    };
  }, [pdf, pageNumber, onFailure]);

  return (
    <canvas
      ref={canvasRef}
      role="img"
      aria-label={t('viewer.page', { pageNumber })}
      width={210}
      height={297}
      style={{
        display: 'block',
        width: `${zoom * 100}%`,
        marginBottom: spacing.sm,
        background: 'white',
      }}
    />
  );
}

export function CanvasPdf({ uri, password, zoom, onFailure }: PdfViewProps): ReactNode {
  const [pdf, setPdf] = useState<PDFDocumentProxy>();

  useEffect(() => {
    const task = getDocument({ url: uri, password, wasmUrl: RUNTIME_URL, isEvalSupported: false });
    task.promise.then(setPdf, (error: Error) => {
      if (!task.destroyed) onFailure(error.name === 'PasswordException' ? 'password' : 'damaged');
    });
    return () => void task.destroy();
  }, [uri, password, onFailure]);

  const viewportRef = useRef<HTMLDivElement>(null);
  const scrollFractionRef = useRef(0);
  useLayoutEffect(() => {
    viewportRef.current?.scrollTo({
      top: scrollFractionRef.current * viewportRef.current.scrollHeight,
    });
  }, [zoom]);

  return (
    <div
      ref={viewportRef}
      onScroll={({ currentTarget }) =>
        (scrollFractionRef.current = currentTarget.scrollTop / currentTarget.scrollHeight)
      }
      tabIndex={0}
      style={{ position: 'absolute', inset: 0, overflow: 'auto' }}
    >
      {pdf &&
        Array.from({ length: pdf.numPages }, (_page, index) => (
          <PdfPage key={index} pdf={pdf} pageNumber={index + 1} zoom={zoom} onFailure={onFailure} />
        ))}
    </div>
  );
}
