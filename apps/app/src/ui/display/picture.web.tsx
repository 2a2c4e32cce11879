import type { PictureProps } from './picture';

/** The service worker does the caching here. */
export function Picture({ picture, alt, thumb, contentFit = 'cover', style }: PictureProps) {
  return (
    <img
      key={picture.id}
      src={thumb ? picture.thumbUrl : picture.url}
      alt={alt}
      style={{ ...style, objectFit: contentFit, flexShrink: 0, position: 'relative' }}
    />
  );
}
