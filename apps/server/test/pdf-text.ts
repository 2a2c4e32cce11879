/** The words of a PDF, as a reader would copy them. */
export async function textOfPdf(bytes) {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;
  const words = [];
  for (let number = 1; number <= pdf.numPages; number++)
    words.push(...(await (await pdf.getPage(number)).getTextContent()).items.map(({ str }) => str));
  await pdf.destroy();
  return words.join(' ').replace(/\s+/g, ' ');
}
