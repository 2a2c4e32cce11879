import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { TextInputKeyPressEvent } from 'react-native';
import { IconButton } from '../basics/button';
import type { ControlProps } from '../forms/labelled';
import { GrowingField } from './growing-field';

interface MessageBarProps extends ControlProps<string> {
  autoFocus?: boolean;
  /** Left out, the text can be changed but not sent. */
  onSend?: () => void;
}

/** A field that grows with its text, and a Send button. On a keyboard, Enter sends and Shift with Enter starts a line. */
export function MessageBar({ onSend, ...control }: MessageBarProps) {
  const send = control.value?.trim() ? onSend : undefined;

  function sendOnEnter(event: TextInputKeyPressEvent) {
    // A phone's own keyboard reports no modifiers, so its Return key starts a line.
    const { key, shiftKey, isComposing } = event.nativeEvent as Partial<KeyboardEvent>;
    if (key !== 'Enter' || shiftKey !== false || isComposing) return;
    event.preventDefault();
    send?.();
  }

  return (
    <GrowingField
      {...control}
      hideLabel
      size="message"
      onKeyPress={sendOnEnter}
      beside={
        <IconButton label="Send" icon={SendHorizontal} color="accent" disabled={!send} onPress={send} />
      }
    />
  );
}
