import type { Picture as PictureSource } from '@rollbook/contract/files';
import { Image } from 'expo-image';
import { serverUrl } from '@/platform/server-url';

export interface PictureProps {
  picture: PictureSource;
  /** Empty where the words beside it already say what it shows. */
  alt: string;
  thumb?: boolean;
  contentFit?: 'cover' | 'contain';
  style: {
    width: number | '100%';
    height?: number | '100%';
    aspectRatio?: number;
    borderRadius?: number;
    backgroundColor?: string;
  };
}

export function Picture({ picture, alt, thumb, ...rest }: PictureProps) {
  const address = thumb ? picture.thumbUrl : picture.url;
  const source = {
    // A picture that is not uploaded yet has an address on the device.
    uri: address.startsWith('/') ? serverUrl(address) : address,
    cacheKey: thumb ? `${picture.id}.thumb` : picture.id,
  };
  return (
    <Image
      {...rest}
      source={source}
      recyclingKey={picture.id}
      accessible={alt !== ''}
      accessibilityLabel={alt}
    />
  );
}
