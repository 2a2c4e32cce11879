import sharp from 'sharp';

const SKIN = ['#f1c9a5', '#d9a173', '#a8703f', '#70452a', '#e8b88f'];
const HAIR = ['#231a15', '#5a3820', '#8c8c8c', '#a5662d'];
const JACKETS = ['#27405c', '#5c2f3b', '#2f5147', '#3b3b46', '#7a5a23', '#474174', '#1f5c6b'];

const pick = (colors: string[], seed: number) => colors[seed % colors.length] ?? '';
const draw = (shapes: string) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="480" height="480" viewBox="0 0 100 100">${shapes}</svg>`,
    ),
  );

/** A drawn head and shoulders; each seed gives another person. */
export const drawPortrait = (seed = 0) =>
  draw(`<rect width="100" height="100" fill="#d9e1e8"/>
    <ellipse cx="50" cy="${seed % 2 ? 48 : 38}" rx="21" ry="${seed % 2 ? 31 : 21}" fill="${pick(HAIR, seed)}"/>
    <path d="M10 100c2-22 18-28 40-28s38 6 40 28z" fill="${pick(JACKETS, seed)}"/>
    <path d="M42 58h16v15l-8 10-8-10z" fill="${pick(SKIN, seed)}"/>
    <ellipse cx="50" cy="45" rx="16" ry="20" fill="${pick(SKIN, seed)}"/>
    <path d="M32 42c0-24 36-26 36 0-6-3-10-7-12-11-6 6-14 10-24 11z" fill="${pick(HAIR, seed)}"/>`)
    .jpeg()
    .toBuffer();

export const drawLogo = (color: string) =>
  draw(`<rect width="100" height="100" fill="#fff"/><circle cx="50" cy="50" r="44" fill="${color}"/>
    <g fill="none" stroke="#fff" stroke-width="4"><circle cx="50" cy="50" r="37" stroke-width="1.5"/>
    <path d="M22 62h56M27 62c4-36 42-36 46 0M39 62V39M50 62V35M61 62V39"/></g>`)
    .png()
    .toBuffer();

export const drawBridge = () =>
  draw(`<rect width="100" height="100" fill="#f6dcb8"/><circle cx="78" cy="44" r="8" fill="#f0a35e"/>
    <path d="M0 56q20-10 42 0t58-2v46H0z" fill="#7f9f94"/><rect y="66" width="100" height="34" fill="#3f7183"/>
    <g fill="none" stroke="#1d2f3a"><path d="M0 60q50-5 100 0M38 72l4-47" stroke-width="1.6"/>
    <path d="M8 59l34-33 46 33M18 58l23-27 34 27M28 58l13-22 21 21" stroke-width=".3"/></g>`)
    .jpeg({ quality: 92 })
    .toBuffer();

/** A real one-page PDF with these lines of plain ASCII, the first as its title. */
export function drawPdf(...lines: string[]): Buffer {
  const text = lines.map(
    (line, index) => `/F1 ${index ? 13 : 24} Tf (${line.replace(/[()\\]/g, '\\$&')}) Tj 0 -36 Td`,
  );
  const content = `2 w 36 36 523 770 re S BT 72 720 Td ${text.join(' ')} ET`;
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>',
    `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Times-Roman >>',
  ];
  let pdf = '%PDF-1.4\n';
  let index = 'xref\n0 6\n0000000000 65535 f \n';
  objects.forEach((object, at) => {
    index += `${String(pdf.length).padStart(10, '0')} 00000 n \n`;
    pdf += `${at + 1} 0 obj\n${object}\nendobj\n`;
  });
  return Buffer.from(`${pdf}${index}trailer\n<< /Size 6 /Root 1 0 R >>\nstartxref\n${pdf.length}\n%%EOF\n`);
}
