import CircleCheck from 'lucide-react-native/icons/circle-check';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { Row } from '../basics/layout';
import { Text } from '../basics/text';

/** A traffic light's own colours in every theme: an amber dark enough for white text would pass for red. */
const LIGHTS = {
  green: { ground: '#08783c', ink: '#ffffff', Shape: CircleCheck },
  amber: { ground: '#ffb81c', ink: '#1f1400', Shape: TriangleAlert },
  red: { ground: '#c4161f', ink: '#ffffff', Shape: OctagonX },
};

/** An answer to be read at arm's length, told three ways: by colour, shape and words. */
export function Signal({ light, text }: { light: keyof typeof LIGHTS; text: string }) {
  const { ground, ink, Shape } = LIGHTS[light];
  return (
    <Row gap={16} padding={16} style={{ backgroundColor: ground }}>
      <View accessible role="img" aria-label={light}>
        <Shape color={ink} size={56} />
      </View>
      <Text variant="title" style={{ color: ink }}>
        {text}
      </Text>
    </Row>
  );
}
