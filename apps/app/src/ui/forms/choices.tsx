import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../basics/icon';
import { Column, Divided, Row } from '../basics/layout';
import { Text } from '../basics/text';
import { Touchable } from '../basics/touchable';
import { Card } from '../display/card';
import { ARROW_KEYS, tabStopAmong } from '../keyboard/arrow-keys';
import { useColors } from '../theme/theme';
import { RADIUS, TAP_TARGET } from '../theme/tokens';
import { Labelled, type ControlProps, type Option } from './labelled';
import { toggled } from './toggled';

type Role = 'checkbox' | 'radio' | 'switch';

export function Mark({ role, checked }: { role: Role; checked: boolean | 'mixed' }) {
  const { accent, outline, raised } = useColors();
  const borderColor = checked ? accent : outline;
  if (role === 'radio')
    return <View style={[styles.box, styles.round, { borderColor, borderWidth: checked ? 6 : 1.5 }]} />;
  if (role === 'checkbox') {
    return (
      <View style={[styles.box, { borderColor, backgroundColor: checked ? accent : raised }]}>
        {checked && <Icon icon={checked === 'mixed' ? Minus : Check} color="onSolid" size={16} />}
      </View>
    );
  }
  return (
    <View
      style={[
        styles.track,
        { backgroundColor: borderColor, alignItems: checked ? 'flex-end' : 'flex-start' },
      ]}
    >
      <View style={[styles.box, styles.round, { backgroundColor: raised, borderColor: raised }]} />
    </View>
  );
}

interface ChoiceProps {
  role: Role;
  label: string;
  hint?: string;
  checked: boolean;
  tabIndex?: 0 | -1;
  onPress: () => void;
}

function Choice({ role, label, hint, checked, tabIndex, onPress }: ChoiceProps) {
  return (
    <Touchable
      role={role}
      aria-checked={checked}
      aria-label={label}
      accessibilityHint={hint}
      tabIndex={tabIndex}
      onPress={onPress}
    >
      <Row gap={12} paddingX={12} paddingY={8} style={[styles.choice, role === 'switch' && styles.markLast]}>
        <Mark role={role} checked={checked} />
        <Column grow>
          <Text>{label}</Text>
          {hint ? (
            <Text variant="small" color="muted">
              {hint}
            </Text>
          ) : null}
        </Column>
      </Row>
    </Touchable>
  );
}

function YesOrNo({ role, value, onChange, label, hint, error }: ControlProps<boolean> & { role: Role }) {
  return (
    <Labelled label={label} error={error} hideLabel>
      <View style={styles.outdented}>
        <Choice
          role={role}
          label={label}
          hint={hint}
          checked={value ?? false}
          onPress={() => onChange(!value)}
        />
      </View>
    </Labelled>
  );
}

export const Checkbox = (props: ControlProps<boolean>) => <YesOrNo role="checkbox" {...props} />;
export const Switch = (props: ControlProps<boolean>) => <YesOrNo role="switch" {...props} />;

function Group({
  role,
  label,
  children,
}: {
  role: 'radiogroup' | 'group';
  label: string;
  children: ReactNode;
}) {
  return (
    <Card
      role={role}
      aria-label={label}
      padding={0}
      gap={0}
      {...(role === 'radiogroup' && ARROW_KEYS.choosing)}
    >
      <Divided>{children}</Divided>
    </Card>
  );
}

/** One of a few options, all in view. */
export function RadioGroup<Value extends string>({
  options,
  value,
  onChange,
  ...labelling
}: ControlProps<Value> & { options: readonly Option<Value>[] }) {
  return (
    <Labelled {...labelling}>
      <Group role="radiogroup" label={labelling.label}>
        {options.map((option) => (
          <Choice
            key={option.value}
            role="radio"
            {...option}
            checked={option.value === value}
            tabIndex={option.value === tabStopAmong(options, value) ? 0 : -1}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Group>
    </Labelled>
  );
}

export function CheckboxGroup<Value extends string>({
  options,
  value,
  onChange,
  ...labelling
}: ControlProps<Value[]> & { options: readonly Option<Value>[] }) {
  const chosen = value ?? [];
  return (
    <Labelled {...labelling}>
      <Group role="group" label={labelling.label}>
        {options.map((option) => (
          <Choice
            key={option.value}
            role="checkbox"
            {...option}
            checked={chosen.includes(option.value)}
            onPress={() => onChange(toggled(chosen, option.value))}
          />
        ))}
      </Group>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  choice: { minHeight: TAP_TARGET },
  markLast: { flexDirection: 'row-reverse' },
  outdented: { marginHorizontal: -12 },
  box: {
    width: 20,
    height: 20,
    borderWidth: 1.5,
    borderRadius: RADIUS.small,
    alignItems: 'center',
    justifyContent: 'center',
  },
  round: { borderRadius: RADIUS.large },
  track: { width: 42, padding: 2, borderRadius: RADIUS.large },
});
