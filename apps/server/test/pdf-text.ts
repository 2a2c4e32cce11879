/** Each piece of text in a PDF, with its place. */
export async function piecesOfPdf(bytes) {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;
  const pieces = [];
  for (let number = 1; number <= pdf.numPages; number++)
    pieces.push(...(await (await pdf.getPage(number)).getTextContent()).items);
  await pdf.destroy();
  return pieces;
}

/** The words of a PDF, as a reader would copy them. */
export const textOfPdf = async (bytes) =>
  (await piecesOfPdf(bytes))
    .map(({ str }) => str)
    .join(' ')
    .replace(/\s+/g, ' ');
