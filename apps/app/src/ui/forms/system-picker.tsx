import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

/** Android asks in a dialog. iOS shows a calendar or wheels in place, which report each turn. */
export const IS_INLINE = process.env.EXPO_OS === 'ios';

interface PickerProps {
  mode: 'date' | 'time';
  value: Date;
  onChange: (chosen: Date) => void;
  onDismiss: () => void;
}

function InlinePicker({ mode, value, onChange }: PickerProps) {
  const display = mode === 'date' ? 'inline' : 'spinner';
  return <DateTimePicker {...{ mode, value, display }} onValueChange={(_, chosen) => onChange(chosen)} />;
}

/** It is opened once. The library's component would put it back to `value` each time that the form is drawn. */
function PickerDialog({ mode, value, onChange, onDismiss }: PickerProps) {
  const choose = useEffectEvent(onChange);
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({ mode, value, onDismiss, onValueChange: (_, chosen) => choose(chosen) }),
  );
  useEffect(() => {
    open();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

export const SystemPicker = IS_INLINE ? InlinePicker : PickerDialog;
