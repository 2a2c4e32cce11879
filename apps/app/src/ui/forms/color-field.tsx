import { DEFAULT_BRAND_COLOR } from '@rollbook/contract/communities';
import { StyleSheet, View } from 'react-native';
import { Row } from '../basics/layout';
import { Touchable } from '../basics/touchable';
import { useColors } from '../theme/theme';
import { RADIUS, TAP_TARGET } from '../theme/tokens';
import { Field } from './field';
import { Labelled, type ControlProps } from './labelled';

const SWATCHES = {
  Navy: DEFAULT_BRAND_COLOR,
  Teal: '#0f6e6e',
  Green: '#2f6b35',
  Ochre: '#a8700f',
  Red: '#b0342b',
  Burgundy: '#8a2b4a',
  Violet: '#5b3f9e',
};

/** A colour as `#rrggbb`, chosen from swatches or typed. */
export function ColorField({ value, onChange, label, ...notes }: ControlProps<string>) {
  const { text } = useColors();
  return (
    <Labelled label={label}>
      <Row wrap role="radiogroup" aria-label={label}>
        {Object.entries(SWATCHES).map(([name, color]) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={[styles.ring, color === value && { borderColor: text }]}
          >
            <View style={[styles.swatch, { backgroundColor: color }]} />
          </Touchable>
        ))}
      </Row>
      <Field label={`${label} code`} hideLabel kind="verbatim" {...notes} {...{ value, onChange }} />
    </Labelled>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: TAP_TARGET,
    height: TAP_TARGET,
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.small * 2,
  },
  swatch: { flex: 1, borderRadius: RADIUS.small },
});
