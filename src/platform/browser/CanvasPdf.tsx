import {
  getDocument,
  GlobalWorkerOptions,
  type PDFDocumentProxy,
  type RenderTask,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { spacing } from '../../theme/tokens';
import type { DisplayStatus, PdfViewProps } from '../types';

const RUNTIME_URL = `${process.env.EXPO_BASE_URL ?? ''}/pdfjs/`;
const CANVAS_WIDTH_PX = 1600;
/** By error name. Any other error comes from loading the worker script. */
const LOAD_ERROR_STATUSES: Record<string, DisplayStatus> = {
  PasswordException: 'locked',
  InvalidPDFException: 'damaged',
  UnknownErrorException: 'damaged',
};
GlobalWorkerOptions.workerSrc = `${RUNTIME_URL}pdf.worker.min.mjs`;

interface PdfPageProps extends Omit<PdfViewProps, 'uri' | 'password'> {
  pdf: PDFDocumentProxy;
  pageNumber: number;
}

/** Draws its page once it is scrolled into view, so a long file does not exhaust a phone's memory. */
function PdfPage({ pdf, pageNumber, zoom, quarterTurns, onStatusChange }: PdfPageProps): ReactNode {
  const { t } = useTranslation();
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const reportStatus = useEffectEvent(onStatusChange);

  useEffect(() => {
    const canvas = canvasRef.current;
    if (!canvas) return;
    let renderTask: RenderTask | undefined;
    let isCancelled = false;
    const renderPage = async (): Promise<void> => {
      const page = await pdf.getPage(pageNumber);
      if (isCancelled) return;
      const rotation = page.rotate + quarterTurns * 90;
      const viewport = page.getViewport({
        rotation,
        scale: CANVAS_WIDTH_PX / page.getViewport({ scale: 1, rotation }).width,
      });
      Object.assign(canvas, { width: viewport.width, height: viewport.height });
      renderTask = page.render({ canvas, viewport });
      await renderTask.promise;
      reportStatus('displayed');
    };
    const observer = new IntersectionObserver((entries) => {
      if (!entries.some((entry) => entry.isIntersecting)) return;
      observer.disconnect();
      renderPage().catch(() => isCancelled || reportStatus('damaged'));
    });
    observer.observe(canvas);
    return () => {
      isCancelled = true;
      observer.disconnect();
      renderTask?.cancel();
    };
  }, [pdf, pageNumber, quarterTurns]);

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

export function CanvasPdf({ uri, password, ...pageProps }: PdfViewProps): ReactNode {
  const [pdf, setPdf] = useState<PDFDocumentProxy>();
  const reportStatus = useEffectEvent(pageProps.onStatusChange);

  useEffect(() => {
    const task = getDocument({ url: uri, password, wasmUrl: RUNTIME_URL, isEvalSupported: false });
    task.promise.then(setPdf, (error: Error) => {
      if (!task.destroyed) reportStatus(LOAD_ERROR_STATUSES[error.name] ?? 'unavailable');
    });
    return () => void task.destroy();
  }, [uri, password]);

  const viewportRef = useRef<HTMLDivElement>(null);
  const scrollFractionRef = useRef(0);
  useLayoutEffect(() => {
    viewportRef.current?.scrollTo({
      top: scrollFractionRef.current * viewportRef.current.scrollHeight,
    });
  }, [pageProps.zoom]);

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
          <PdfPage key={index} pdf={pdf} pageNumber={index + 1} {...pageProps} />
        ))}
    </div>
  );
}
