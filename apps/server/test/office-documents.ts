import { buffer } from 'node:stream/consumers';
import { ZipFile } from 'yazl';

const TYPES = `<?xml version="1.0"?><Types><Override PartName="/word/document.xml"
ContentType="application/vnd.openxmlformats-officedocument.wordprocessingml.document.main+xml"/></Types>`;

/** The shell of a Word document. Its kind comes last, as some word processors write it. */
export function wordDocument(pictureBytes = 10) {
  const zip = new ZipFile();
  zip.addBuffer(Buffer.alloc(pictureBytes, 7), 'word/media/image1.png', { compress: false });
  zip.addBuffer(Buffer.from('<document/>'), 'word/document.xml');
  zip.addBuffer(Buffer.from(TYPES), '[Content_Types].xml');
  zip.end();
  return buffer(zip.outputStream);
}
