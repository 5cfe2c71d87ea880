import {
  getDocument,
  GlobalWorkerOptions,
  type PDFDocumentProxy,
} from 'pdfjs-dist';
import workerUrl from 'pdfjs-dist/build/pdf.worker.min.mjs?url';
import { useEffect, useEffectEvent, useRef } from 'react';
import { ScrollView } from 'react-native';

import type { FileViewProps } from 'src/platform';

GlobalWorkerOptions.workerSrc = workerUrl;

const RENDER_SCALE = 2;

async function renderPages(pdf: PDFDocumentProxy): Promise<HTMLElement[]> {
  const canvases = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({ scale: RENDER_SCALE });
    const canvas = document.createElement('canvas');
    canvas.width = viewport.width;
    canvas.height = viewport.height;
    canvas.style.width = '100%';
    canvas.role = 'img';
    canvas.ariaLabel = `Page ${pageNumber} of ${pdf.numPages}`;
    await page.render({ canvas, viewport }).promise;
    canvases.push(canvas);
  }
  return canvases;
}

/** Draws with pdf.js, because headless Chromium has no PDF viewer. */
export function PdfView({
  uri,
  accessibilityLabel,
  style,
  onError,
}: FileViewProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const handleError = useEffectEvent(onError);

  useEffect(() => {
    const loadingTask = getDocument(uri);
    loadingTask.promise
      .then(renderPages)
      .then(pages => containerRef.current?.replaceChildren(...pages))
      .catch(() => {
        if (!loadingTask.destroyed) {
          handleError();
        }
      });
    return () => {
      void loadingTask.destroy();
    };
  }, [uri]);

  return (
    <ScrollView style={style} aria-label={accessibilityLabel}>
      <div ref={containerRef} style={{ display: 'grid', gap: 10 }} />
    </ScrollView>
  );
}
