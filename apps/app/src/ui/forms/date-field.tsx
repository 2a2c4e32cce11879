import Calendar from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import { DateTime } from 'luxon';
import { useState } from 'react';
import { Button, IconButton } from '../basics/button';
import { Icon } from '../basics/icon';
import { Row } from '../basics/layout';
import { Text } from '../basics/text';
import { Touchable } from '../basics/touchable';
import { formatDay } from '../format';
import { Labelled, useControlStyle, type ControlProps } from './labelled';
import { IS_INLINE, SystemPicker } from './system-picker';

/** A calendar date, or `''` when empty. */
export function DateField({ value, onChange, ...labelling }: ControlProps<string>) {
  const [isOpen, setOpen] = useState(false);
  const shown = value ? DateTime.fromISO(value).toJSDate() : new Date();

  function choose(date: Date, { isFinal }: { isFinal: boolean }) {
    setOpen(!isFinal);
    onChange(DateTime.fromJSDate(date).toISODate() ?? '');
  }

  return (
    <Labelled {...labelling}>
      <Row>
        <Touchable
          aria-label={labelling.label}
          aria-valuetext={value ? formatDay(value) : undefined}
          onPress={() => setOpen(!isOpen)}
          style={{ flex: 1 }}
        >
          <Row style={useControlStyle(labelling.error)}>
            <Text grow color={value ? 'text' : 'muted'}>
              {value ? formatDay(value) : 'Choose a date'}
            </Text>
            <Icon icon={Calendar} size={16} />
          </Row>
        </Touchable>
        {value && labelling.optional ? (
          <IconButton label={`Clear ${labelling.label}`} icon={X} onPress={() => onChange('')} />
        ) : null}
      </Row>
      {isOpen && (
        <SystemPicker
          value={shown}
          mode="date"
          onChange={(date) => choose(date, { isFinal: !IS_INLINE })}
          onDismiss={() => setOpen(false)}
        />
      )}
      {isOpen && IS_INLINE && <Button label="Done" onPress={() => choose(shown, { isFinal: true })} />}
    </Labelled>
  );
}
