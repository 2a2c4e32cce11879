import { LIMITS } from '@rollbook/contract/limits';
import type { ResizeOptions } from 'sharp';
import { Refusal } from '#platform';

const within = (side: number): ResizeOptions => ({
  width: side,
  height: side,
  fit: 'inside',
  withoutEnlargement: true,
});
const square = (side: number): ResizeOptions => ({ width: side, height: side, fit: 'cover' });

const SHAPES = {
  /** A scanned page, whose small print must stay readable. */
  page: { full: within(4000), thumb: within(720) },
  photo: { full: within(2048), thumb: within(720) },
  portrait: { full: square(640), thumb: square(144) },
  logo: { full: within(640), thumb: within(144) },
};

export type ImageShape = keyof typeof SHAPES;

/** A larger one can take 200 MB while it is encoded, so those take turns. */
const SMALL_PIXELS = 4_000_000;
let largeInHand: Promise<unknown> = Promise.resolve();

const tooLarge = (pixels: number, proviso = '') =>
  new Refusal('too_large', `Image too large (max ${pixels / 1e6} megapixels${proviso})`);

function refuseAsDamaged(): never {
  throw new Refusal('invalid', 'This image is damaged or incomplete. Save it again, or choose another.');
}

/** Encodes an image afresh: upright, and with none of its metadata, location included. */
export async function reencode(original: Buffer, shape: ImageShape) {
  const { default: sharp } = await import('sharp');
  // No image is read twice.
  sharp.cache(false);
  const image = sharp(original, { limitInputPixels: false, autoOrient: true, failOn: 'error' });
  const { width, height, isProgressive } = await image.metadata().catch(refuseAsDamaged);
  const pixels = width * height;
  if (pixels > LIMITS.imagePixels) throw tooLarge(LIMITS.imagePixels);
  if (isProgressive && pixels > LIMITS.progressiveImagePixels)
    throw tooLarge(LIMITS.progressiveImagePixels, ' when saved as progressive or interlaced');

  async function encode() {
    const full = await image.resize(SHAPES[shape].full).toBuffer();
    return { full, thumb: await sharp(full).resize(SHAPES[shape].thumb).toBuffer() };
  }
  if (pixels <= SMALL_PIXELS) return encode().catch(refuseAsDamaged);
  const encoding = largeInHand.then(encode);
  largeInHand = Promise.allSettled([encoding]).then(() => undefined);
  return encoding.catch(refuseAsDamaged);
}
