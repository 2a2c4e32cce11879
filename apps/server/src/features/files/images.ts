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

/** Encodes an image afresh: upright, and with none of its metadata, location included. */
export async function reencode(original: Buffer, shape: ImageShape) {
  const { default: sharp } = await import('sharp');
  const image = sharp(original, { limitInputPixels: LIMITS.imagePixels, autoOrient: true, failOn: 'error' });
  try {
    const full = await image.resize(SHAPES[shape].full).toBuffer();
    return { full, thumb: await sharp(full).resize(SHAPES[shape].thumb).toBuffer() };
  } catch (error) {
    throw String(error).includes('pixel limit')
      ? new Refusal('too_large', `Image too large (max ${LIMITS.imagePixels / 1e6} megapixels)`)
      : new Refusal('invalid', 'This image is damaged or incomplete. Save it again, or choose another.');
  }
}
