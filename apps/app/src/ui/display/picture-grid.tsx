import type { Picture as PictureSource } from '@rollbook/contract/files';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { IconButton } from '../basics/button';
import { Column, Row } from '../basics/layout';
import { Text } from '../basics/text';
import { Touchable } from '../basics/touchable';
import { FullScreen } from '../overlays/full-screen';
import { useColors } from '../theme/theme';
import { RADIUS } from '../theme/tokens';
import { Picture } from './picture';

type Described = PictureSource & { alt: string };

/** Thumbnails, each of which opens the whole picture. */
export function PictureGrid({ pictures }: { pictures: Described[] }) {
  const [shown, setShown] = useState<number>();
  const { sunken } = useColors();
  if (pictures.length === 0) return null;
  const across = pictures.length === 4 ? 2 : Math.min(pictures.length, 3);
  return (
    <Row wrap style={{ margin: -2 }}>
      {pictures.map((picture, index) => (
        <Touchable
          key={index}
          solid
          aria-label={`Open image ${index + 1}${picture.alt && `: ${picture.alt}`}`}
          onPress={() => setShown(index)}
          style={{ width: `${100 / across}%`, padding: 2 }}
        >
          <Picture
            picture={picture}
            alt={picture.alt}
            thumb
            style={{
              width: '100%',
              aspectRatio: across === 1 ? 16 / 10 : 1,
              borderRadius: RADIUS.small,
              backgroundColor: sunken,
            }}
          />
        </Touchable>
      ))}
      {shown !== undefined && <Viewer pictures={pictures} index={shown} onTurn={setShown} />}
    </Row>
  );
}

function Viewer({
  pictures,
  index,
  onTurn,
}: {
  pictures: Described[];
  index: number;
  onTurn: (index?: number) => void;
}) {
  const picture = pictures[index];
  const turnBy = (step: number) => onTurn((index + step + pictures.length) % pictures.length);
  const bar = (
    <>
      <Text grow variant="caption">{`${index + 1} of ${pictures.length}`}</Text>
      {pictures.length > 1 && (
        <IconButton label="Previous image" icon={ChevronLeft} onPress={() => turnBy(-1)} />
      )}
      {pictures.length > 1 && <IconButton label="Next image" icon={ChevronRight} onPress={() => turnBy(1)} />}
    </>
  );
  return (
    <FullScreen label="Image viewer" bar={bar} onClose={onTurn}>
      <Column grow>
        {picture && (
          <Picture picture={picture} alt="" contentFit="contain" style={{ width: '100%', height: '100%' }} />
        )}
      </Column>
      <Column padding={16}>
        <Text align="center">{picture?.alt}</Text>
      </Column>
    </FullScreen>
  );
}
