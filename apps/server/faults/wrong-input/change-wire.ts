import { readClip } from '../../dev/clips';
import { drawLogo, drawPdf } from '../../dev/pictures';
import type { Generator } from './values';
import { BOUNDARY, escape, form, formPart, type Payload, type Wire } from './wire';

const HEADERS: Record<string, string[]> = {
  authorization: ['Bearer', 'Bearer a.b.c', 'Bearer eyJhbGciOiJub25lIn0.e30.', 'Basic YTpi'],
  'content-type': [
    ...[
      'text/plain',
      'application/json',
      'application/json; charset=utf-16',
      'application/x-www-form-urlencoded',
    ],
    ...[
      'multipart/form-data',
      `multipart/form-data; boundary=${BOUNDARY}`,
      'application/offset+octet-stream',
    ],
  ],
  'content-encoding': ['gzip'],
  'idempotency-key': ['again', 'k'.repeat(200), 'k'.repeat(201), '\xff\xfe'],
  range: ['bytes=0-0', 'bytes=-0', 'bytes=9-1', 'bytes=99999999999999999999-', 'bytes=0-1,5-6', 'rows=1-2'],
  cookie: ['a=%', '=', '__proto__=1'],
  origin: ['null', 'https://a.invalid'],
  'user-agent': ['Mozilla/5.0 ('.repeat(300), '\xff'],
  'accept-encoding': ['br;q=x', '*;q=0'],
  'x-forwarded-for': ['nobody', ','],
  'x-forwarded-host': ['[', 'a.invalid'],
  'upload-offset': ['-1', '1e3', '3', '99999999999999999999'],
  'upload-length': ['-1', '1', '99999999999999999999'],
  'upload-metadata': ['a b c', ','],
  'tus-resumable': ['0.0.1'],
};
const BODIES = [
  '',
  'null',
  '1',
  '"a"',
  '[]',
  '{',
  '{"a":1e999}',
  '{"constructor":{"prototype":{}}}',
  '\ufeff{}',
];
const QUERIES = [
  '%',
  'a=%ff',
  '__proto__=1',
  'limit=1&limit=2',
  'a[b]=1',
  'pass=~~',
  'pass=a~9e99~a',
  '=',
  '&&',
];
const OTHER_FILES = [
  drawPdf('Other'),
  await drawLogo('#123'),
  readClip('beam.webm'),
  'PK\x03\x04',
  '<svg/>',
  '',
];

/** Spoils the request itself: a header, the query, or the bytes of the body. */
export function changeWire(generator: Generator, wire: Wire): Wire {
  const { pick, chance } = generator.random;
  if (chance(0.55)) {
    const [name, values] = pick(Object.entries(HEADERS));
    const value = chance(0.7) ? pick(values) : escape(generator.text(300));
    return { ...wire, headers: { ...wire.headers, [name]: value } };
  }
  if (chance(0.3))
    return { ...wire, path: wire.path + (wire.path.includes('?') ? '&' : '?') + pick(QUERIES) };
  if (wire.method === 'GET') return { ...wire, method: 'HEAD' };
  return { ...wire, body: chance(0.5) ? Buffer.from(pick(BODIES)) : damage(generator, wire.body) };
}

/** A form with something wrong in its file, the file's name, or its parts. */
export function wrongForm(generator: Generator, { name, bytes }: NonNullable<Payload['file']>) {
  const { pick } = generator.random;
  const named = (filename: string, content = bytes) =>
    formPart(`name="file"; filename="${filename}"`, content);
  const field = () => formPart(`name="${generator.text(20)}"`, generator.text());
  return form(
    ...pick<() => Buffer[]>([
      () => [named(generator.text())],
      () => [named(`${escape(generator.text())}.pdf`)],
      () => [
        formPart(
          `name="file"; filename*=${pick(['utf-8', 'utf-16le', 'x'])}''${escape(generator.text())}`,
          bytes,
        ),
      ],
      () => [named(name, damage(generator, Buffer.from(bytes)))],
      () => [named(name, damage(generator, Buffer.from(bytes)))],
      () => [named(name, pick(OTHER_FILES))],
      () => [formPart(`name="${generator.text(20)}"; filename="${name}"`, bytes)],
      () => [formPart(`name="file"\r\ncontent-type: application/${pick(['json', 'octet-stream'])}`, bytes)],
      () => [named(name), named(name)],
      () => [...Array.from({ length: pick([1, 11]) }, field), named(name)],
      () => [named(name), field()],
      () => [],
    ])(),
  );
}

function damage(generator: Generator, bytes: Buffer) {
  const { pick, below } = generator.random;
  const at = below(pick([bytes.length, Math.min(bytes.length, 200)]));
  const [before, after] = [bytes.subarray(0, at), bytes.subarray(at + 1)];
  const between = pick([Buffer.of(below(256)), Buffer.of(0xff), Buffer.from(generator.text())]);
  return Buffer.concat(pick([[before], [before, between, after], [before, between, after]]));
}
