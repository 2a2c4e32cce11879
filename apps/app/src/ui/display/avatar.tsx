import type { Picture as PictureSource } from '@rollbook/contract/files';
import { Column } from '../basics/layout';
import { Text } from '../basics/text';
import { useColors } from '../theme/theme';
import { RADIUS } from '../theme/tokens';
import { Picture } from './picture';

const INITIALS_AT = { 32: 'tiny', 40: 'small', 64: 'title', 96: 'display', 120: 'display' } as const;

function initialsOf(name: string) {
  const [first = '', ...others] = name.match(/(?<=^|\s)\p{L}/gu) ?? [];
  return (first + (others.at(-1) ?? '')).toUpperCase();
}

interface AvatarProps {
  name: string;
  picture?: PictureSource | null;
  size?: keyof typeof INITIALS_AT;
}

/** A person's photo or a community's logo, or else their initials. The name itself must stand beside it. */
export function Avatar({ name, picture, size = 40 }: AvatarProps) {
  const { tones } = useColors();
  const frame = { width: size, height: size, borderRadius: RADIUS.small };
  // Logos are drawn for white paper.
  if (picture)
    return (
      <Picture
        picture={picture}
        alt=""
        thumb={size < 64}
        contentFit="contain"
        style={{ ...frame, backgroundColor: 'white' }}
      />
    );
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={[frame, { backgroundColor: tones.accent.soft }]}
    >
      <Text variant={INITIALS_AT[size]} weight="semibold" color="accent" allowFontScaling={false}>
        {initialsOf(name)}
      </Text>
    </Column>
  );
}
