import type { PDFDocumentLoadingTask, PDFPageProxy, PDFWorker } from 'pdfjs-dist';
import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type CSSProperties,
  type ReactElement,
} from 'react';
import type { PdfViewProps } from '../../src/services/platform/pdfViewServices';
import { SHADOW, SPACING } from '../../src/styles/theme';

/** Below the canvas size that iOS Safari allows. */
const MAX_CANVAS_PIXELS = 12_000_000;
const MIN_PIXEL_RATIO = 2;

const FILL_STYLE: CSSProperties = { position: 'absolute', inset: 0 };
const LIST_STYLE: CSSProperties = { ...FILL_STYLE, overflowY: 'auto', padding: SPACING.md };
const PAGE_STYLE: CSSProperties = { background: 'white' };
const LIST_PAGE_STYLE: CSSProperties = { marginBottom: SPACING.md, boxShadow: SHADOW };

let sharedWorker: PDFWorker | undefined;

async function startLoading(bytes: Uint8Array): Promise<PDFDocumentLoadingTask> {
  // The legacy build also runs on phones whose browser is a few years old.
  const pdfjs = await import('pdfjs-dist/legacy/build/pdf.mjs');
  pdfjs.GlobalWorkerOptions.workerSrc = workerUrl;
  sharedWorker ??= new pdfjs.PDFWorker();
  // pdf.js takes ownership of the buffer that it is given.
  return pdfjs.getDocument({
    data: bytes.slice(),
    worker: sharedWorker,
    wasmUrl: `${import.meta.env.BASE_URL}pdfjs/`,
  });
}

export function BrowserPdfView({ bytes, isSinglePage, onError }: PdfViewProps): ReactElement {
  const [loaded, setLoaded] = useState<{ bytes: Uint8Array; pages: PDFPageProxy[] }>();
  const reportError = useEffectEvent(onError);
  useEffect(() => {
    let isCurrent = true;
    const loading = startLoading(bytes);
    async function loadPages(): Promise<void> {
      const pdf = await (await loading).promise;
      const pageCount = isSinglePage ? 1 : pdf.numPages;
      const pages = await Promise.all(
        Array.from({ length: pageCount }, (_, index) => pdf.getPage(index + 1)),
      );
      if (isCurrent) {
        setLoaded({ bytes, pages });
      }
    }
    loadPages().catch(error => isCurrent && reportError(error));
    return () => {
      isCurrent = false;
      // A failure to load was reported above.
      loading.then(task => task.destroy()).catch(() => undefined);
    };
  }, [bytes, isSinglePage]);

  return (
    <div style={isSinglePage ? FILL_STYLE : LIST_STYLE} tabIndex={isSinglePage ? undefined : 0}>
      {loaded?.bytes === bytes &&
        loaded.pages.map((page, index) => (
          <PageCanvas
            key={index}
            page={page}
            style={isSinglePage ? undefined : LIST_PAGE_STYLE}
            onError={onError}
          />
        ))}
    </div>
  );
}

interface PageCanvasProps {
  page: PDFPageProxy;
  style?: CSSProperties;
  onError(error: unknown): void;
}

/** Draws the page when it is first visible, and again when its width changes. */
function PageCanvas({ page, style, onError }: PageCanvasProps): ReactElement {
  const frameRef = useRef<HTMLDivElement>(null);
  const [isVisible, setIsVisible] = useState(false);
  const [displayWidth, setDisplayWidth] = useState(0);
  const reportError = useEffectEvent(onError);
  const { width, height } = page.getViewport({ scale: 1 });

  useEffect(() => {
    const frame = frameRef.current as HTMLDivElement;
    const observers = [
      new IntersectionObserver(
        entries => entries.some(entry => entry.isIntersecting) && setIsVisible(true),
      ),
      new ResizeObserver(() => setDisplayWidth(frame.clientWidth)),
    ];
    observers.forEach(observer => observer.observe(frame));
    return () => observers.forEach(observer => observer.disconnect());
  }, []);

  useEffect(() => {
    if (!isVisible || displayWidth === 0) {
      return undefined;
    }
    const scale = Math.min(
      (displayWidth * Math.max(devicePixelRatio, MIN_PIXEL_RATIO)) / width,
      Math.sqrt(MAX_CANVAS_PIXELS / (width * height)),
    );
    const canvas = document.createElement('canvas');
    canvas.width = width * scale;
    canvas.height = height * scale;
    canvas.style.cssText = 'display: block; width: 100%; height: 100%';
    let isCurrent = true;
    const task = page.render({ canvas, viewport: page.getViewport({ scale }) });
    task.promise.then(
      () => frameRef.current?.replaceChildren(canvas),
      error => isCurrent && reportError(error),
    );
    return () => {
      isCurrent = false;
      task.cancel();
    };
  }, [page, isVisible, displayWidth, width, height]);

  return <div ref={frameRef} style={{ aspectRatio: width / height, ...PAGE_STYLE, ...style }} />;
}
