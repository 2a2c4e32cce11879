import sharp from 'sharp';

const block = (width, height, background) => ({ create: { width, height, channels: 3, background } });

/** As a phone saves a portrait: lying on its side, with a tag that says so, and a location. Upright, red is on top. */
export const turnedPhoto = () =>
  sharp(block(1600, 1200, 'blue'))
    .composite([{ input: block(800, 1200, 'red'), left: 0, top: 0 }])
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1', GPSMapDatum: 'WGS-84' } })
    .jpeg()
    .toBuffer();

export const UPRIGHT = ['red', 'red', 'blue', 'blue'];

/** The colour of each quarter of that photo, in reading order. */
export async function quartersOf(bytes) {
  const pixels = await sharp(bytes).resize(2, 2, { fit: 'fill' }).removeAlpha().raw().toBuffer();
  return [0, 3, 6, 9].map((at) => (pixels[at] > pixels[at + 2] ? 'red' : 'blue'));
}

/** How an iPhone's photo begins. */
export const HEIC = Buffer.concat([Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'), Buffer.alloc(4096)]);
