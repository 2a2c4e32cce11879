import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { Icon } from '../basics/icon';
import { Row } from '../basics/layout';
import { Text } from '../basics/text';
import { Touchable } from '../basics/touchable';
import { useColors } from '../theme/theme';
import { Labelled, useControlStyle, type ControlProps, type Option } from './labelled';
import { OptionPicker } from './option-picker';

export function Select<Value extends string>({
  options,
  value,
  onChange,
  ...labelling
}: ControlProps<Value> & { options: readonly Option<Value>[] }) {
  const chosen = options.find((option) => option.value === value);
  return (
    <Labelled {...labelling}>
      <OptionPicker label={labelling.label} options={options} value={value} onChange={onChange}>
        <Row gap={8} style={useControlStyle(labelling.error)}>
          <Text grow numberOfLines={1} color={chosen ? 'text' : 'muted'}>
            {chosen?.label ?? 'Choose…'}
          </Text>
          <Icon icon={ChevronDown} size={16} />
        </Row>
      </OptionPicker>
    </Labelled>
  );
}

interface FilterChipProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
  /** What having no filter is called. */
  anyLabel?: string;
}

export function FilterChip<Value extends string>({
  label,
  options,
  value,
  onChange,
  anyLabel = 'Any',
}: FilterChipProps<Value>) {
  const chosen = options.find((option) => option.value === value);
  return (
    <OptionPicker<Value | ''>
      label={label}
      options={[{ value: '', label: anyLabel }, ...options]}
      value={value ?? ''}
      onChange={(next) => onChange(next || undefined)}
    >
      <Row gap={4} style={[useChipStyle(chosen !== undefined), { paddingRight: 8 }]}>
        <Text variant="small" weight="medium" numberOfLines={1}>
          {chosen ? `${label}: ${chosen.label}` : label}
        </Text>
        <Icon icon={ChevronDown} size={16} />
      </Row>
    </OptionPicker>
  );
}

/** A filter that is in force until it is pressed. */
export function RemovableChip({ label, onRemove }: { label: string; onRemove: () => void }) {
  return (
    <Touchable solid aria-label={`Remove: ${label}`} onPress={onRemove} style={{ maxWidth: 360 }}>
      <Row gap={8} style={useChipStyle(true)}>
        <Text variant="small" weight="medium" numberOfLines={1}>
          {label}
        </Text>
        <Icon icon={X} size={16} />
      </Row>
    </Touchable>
  );
}

export function useChipStyle(isSet: boolean) {
  const { border, tones } = useColors();
  return [
    useControlStyle(),
    isSet
      ? { borderColor: tones.accent.strong, backgroundColor: tones.accent.soft }
      : { borderColor: border },
  ];
}

/** Options from things that have an id and a name. */
export const namedOptions = (items: readonly { id: string; name: string }[] = []): Option<string>[] =>
  items.map(({ id, name }) => ({ value: id, label: name }));

/** Options from a table that gives each value of an enum its words. */
export const labelledOptions = <Value extends string>(
  table: Record<Value, { label: string; hint?: string }>,
): Option<Value>[] =>
  (Object.keys(table) as Value[]).map((value) => ({
    value,
    label: table[value].label,
    hint: table[value].hint,
  }));
