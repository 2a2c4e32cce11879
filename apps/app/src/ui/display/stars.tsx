import Star from 'lucide-react-native/icons/star';
import { View } from 'react-native';
import { Row } from '../basics/layout';
import { Touchable } from '../basics/touchable';
import { formatCount } from '../format';
import { Labelled, type ControlProps } from '../forms/labelled';
import { useColors } from '../theme/theme';
import { RADIUS } from '../theme/tokens';

const SCALE = [1, 2, 3, 4, 5];

function OneStar({ isLit, size }: { isLit: boolean; size: number }) {
  const { accent, outline } = useColors();
  return (
    <View aria-hidden>
      <Star size={size} strokeWidth={1.5} color={isLit ? accent : outline} fill={isLit ? accent : 'none'} />
    </View>
  );
}

export function Stars({ value }: { value: number }) {
  return (
    <Row role="img" accessible aria-label={`${value.toLocaleString()} out of 5 stars`}>
      {SCALE.map((stars) => (
        <OneStar key={stars} size={16} isLit={stars <= Math.round(value)} />
      ))}
    </Row>
  );
}

export function StarsField({ value, onChange, ...labelling }: ControlProps<number>) {
  return (
    <Labelled {...labelling}>
      <Row role="radiogroup" aria-label={labelling.label} style={{ marginLeft: -8 }}>
        {SCALE.map((stars) => (
          <Touchable
            key={stars}
            role="radio"
            aria-label={formatCount(stars, 'star')}
            aria-checked={stars === value}
            onPress={() => onChange(stars)}
            style={{ padding: 8, borderRadius: RADIUS.small }}
          >
            <OneStar size={32} isLit={stars <= (value ?? 0)} />
          </Touchable>
        ))}
      </Row>
    </Labelled>
  );
}
