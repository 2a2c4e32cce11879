import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { Icon } from '../basics/icon';
import { Text } from '../basics/text';
import { Touchable } from '../basics/touchable';
import { RowsCard } from '../display/card';
import { ListRow } from '../display/list-row';
import { Sheet } from '../overlays/sheet';
import type { Option } from './labelled';
import { SearchField } from './search-field';

const SEARCH_FROM = 12;
const MAX_SHOWN = 60;

export interface OptionPickerProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** What it looks like while closed. */
  children: ReactNode;
}

export function OptionPicker<Value extends string>({
  label,
  options,
  value,
  onChange,
  children,
}: OptionPickerProps<Value>) {
  const [isOpen, setOpen] = useState(false);
  const [search, setSearch] = useState('');
  const matches = options.filter((option) => option.label.toLowerCase().includes(search.toLowerCase()));

  function choose(chosen: Value) {
    setOpen(false);
    onChange(chosen);
  }

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={options.find((option) => option.value === value)?.label}
        onPress={() => setOpen(true)}
      >
        {children}
      </Touchable>
      {isOpen && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          {options.length >= SEARCH_FROM && (
            <SearchField label="Search" value={search} onChange={setSearch} />
          )}
          <RowsCard>
            {matches.slice(0, MAX_SHOWN).map((option) => (
              <ListRow
                key={option.value}
                title={option.label}
                trailing={option.value === value && <Icon icon={Check} color="accent" />}
                onPress={() => choose(option.value)}
              />
            ))}
          </RowsCard>
          {matches.length > MAX_SHOWN && <Text color="muted">Search to find the others.</Text>}
        </Sheet>
      )}
    </>
  );
}
