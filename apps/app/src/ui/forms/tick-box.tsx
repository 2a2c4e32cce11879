import { StyleSheet } from 'react-native';
import { Touchable } from '../basics/touchable';
import { TAP_TARGET } from '../theme/tokens';
import { Mark } from './choices';

export interface TickBoxProps {
  label: string;
  checked: boolean | 'mixed';
  onPress: () => void;
}

/** A checkbox whose place says what it is for, as in a row of a table. */
export function TickBox({ label, checked, onPress }: TickBoxProps) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={onPress}
      style={styles.target}
    >
      <Mark role="checkbox" checked={checked} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: TAP_TARGET,
    minHeight: TAP_TARGET,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
