import type { Document } from '@rollbook/contract/files';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type * as PdfJs from 'pdfjs-dist';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useIsOnline } from '@/platform/connection';
import { Banner, Column, IconButton, Row, Skeleton, Text } from '@/ui';

/** `scripts/web-assets.ts` puts PDF.js here, outside the bundle, so that only those who read a PDF fetch it. */
const ASSETS = '/generated/pdfjs';
const MAX_HEIGHT_PIXELS = 4000;

async function startLoading(url: string) {
  const pdfJs = (await import(/* @metro-ignore */ `${ASSETS}/pdf.min.mjs`)) as typeof PdfJs;
  pdfJs.GlobalWorkerOptions.workerSrc = `${ASSETS}/pdf.worker.min.mjs`;
  return pdfJs.getDocument({
    url,
    isEvalSupported: false,
    cMapUrl: `${ASSETS}/cmaps/`,
    iccUrl: `${ASSETS}/iccs/`,
    standardFontDataUrl: `${ASSETS}/standard_fonts/`,
    wasmUrl: `${ASSETS}/wasm/`,
  });
}

export function PdfPages({ file }: { file: Document }) {
  const isOnline = useIsOnline();
  const [hasBeenOnline, setHasBeenOnline] = useState(isOnline);
  if (isOnline && !hasBeenOnline) setHasBeenOnline(true);
  return hasBeenOnline ? (
    <LoadedPages file={file} />
  ) : (
    <Banner tone="neutral" text="This PDF will show once you are back online." />
  );
}

function LoadedPages({ file }: { file: Document }) {
  // The address is signed afresh now and then, and the file stays the same.
  const [url, setUrl] = useState(file.url);
  const [pdf, setPdf] = useState<PdfJs.PDFDocumentProxy | 'failed'>();
  const [page, setPage] = useState(1);
  // A saved screen opens with an address that may have expired.
  if (pdf === 'failed' && url !== file.url) {
    setUrl(file.url);
    setPdf(undefined);
  }
  useEffect(() => {
    const loading = startLoading(url);
    loading.then((task) => task.promise).then(setPdf, () => setPdf('failed'));
    // PDF.js's worker throws an error that nothing can catch if it is ended while it loads.
    return () =>
      void loading.then((task) => task.promise.finally(() => void task.destroy())).catch(() => undefined);
  }, [url]);

  return (
    <Column background="sunken" padding={12} gap={8}>
      {pdf === undefined && <Skeleton blocks={[320]} />}
      {pdf === 'failed' && (
        <Banner
          tone="warn"
          text="This PDF cannot be shown here. It may have a password, or the connection was lost. Open or download it."
        />
      )}
      {typeof pdf === 'object' && (
        <>
          {pdf.numPages > 1 && (
            <Row gap={8} justify="center">
              <IconButton
                label="Previous page"
                icon={ChevronLeft}
                disabled={page === 1}
                onPress={() => setPage(page - 1)}
              />
              <Text variant="caption" aria-live="polite">{`Page ${page} of ${pdf.numPages}`}</Text>
              <IconButton
                label="Next page"
                icon={ChevronRight}
                disabled={page === pdf.numPages}
                onPress={() => setPage(page + 1)}
              />
            </Row>
          )}
          <Page pdf={pdf} number={page} name={file.name} onFail={() => setPdf('failed')} />
        </>
      )}
    </Column>
  );
}

interface PageProps {
  pdf: PdfJs.PDFDocumentProxy;
  number: number;
  name: string;
  onFail: () => void;
}

function Page({ pdf, number, name, onFail }: PageProps) {
  const surface = useRef<HTMLCanvasElement>(null);
  const fail = useEffectEvent(onFail);
  useEffect(() => {
    let canvas = surface.current;
    let drawing: PdfJs.RenderTask | undefined;
    async function draw() {
      const page = await pdf.getPage(number);
      if (!canvas) return;
      const { width, height } = page.getViewport({ scale: 1 });
      // A covered screen has no width. Twice the width stays sharp when the window grows or the reader zooms.
      const pixels = (canvas.clientWidth || width) * Math.max(devicePixelRatio, 2);
      const viewport = page.getViewport({ scale: Math.min(pixels / width, MAX_HEIGHT_PIXELS / height) });
      Object.assign(canvas, { width: viewport.width, height: viewport.height });
      drawing = page.render({ canvas, viewport });
      await drawing.promise;
    }
    draw().catch(() => canvas && fail());
    return () => {
      canvas = null;
      drawing?.cancel();
    };
  }, [pdf, number]);

  return (
    <canvas ref={surface} role="img" aria-label={`Page ${number} of ${name}`} style={{ width: '100%' }} />
  );
}
