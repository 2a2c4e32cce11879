import type { Sheet } from './sheet';

interface Options extends Pick<PDFKit.PDFDocumentOptions, 'size' | 'layout' | 'autoFirstPage'> {
  title: string;
}

/** The libraries and fonts are large, so they are loaded by the first document. */
export async function renderPdf({ title, ...page }: Options, draw: (sheet: Sheet) => unknown) {
  // One by one, so that other requests are served in between.
  await import('fontkit');
  await import('pdfkit');
  const sheet = new (await import('./sheet')).Sheet({ ...page, info: { Title: title } });
  await draw(sheet);
  return sheet.finish();
}
