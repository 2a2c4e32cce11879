import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useState } from 'react';
import { TextInput, type TextInputKeyPressEvent } from 'react-native';
import { IconButton } from '../basics/button';
import { Row } from '../basics/layout';
import { Labelled, useControlStyle, type ControlProps } from '../forms/labelled';
import { useColors } from '../theme/theme';

const MAX_HEIGHT = 140;

/** A field that grows with its text, and a Send button. On a keyboard, Enter sends and Shift with Enter starts a line. */
export function MessageBar({
  value,
  onChange,
  onSend,
  ...labelling
}: ControlProps<string> & { onSend: () => void }) {
  const [height, setHeight] = useState(0);
  const canSend = Boolean(value?.trim());

  function sendOnEnter(event: TextInputKeyPressEvent) {
    // A phone's own keyboard reports no modifiers, so its Return key starts a line.
    const { key, shiftKey, isComposing } = event.nativeEvent as Partial<KeyboardEvent>;
    if (key !== 'Enter' || shiftKey !== false || isComposing) return;
    event.preventDefault();
    if (canSend) onSend();
  }

  return (
    <Labelled {...labelling} hideLabel>
      <Row gap={4} align="flex-end">
        <TextInput
          multiline
          aria-label={labelling.label}
          placeholder={labelling.label}
          placeholderTextColor={useColors().muted}
          value={value ?? ''}
          onChangeText={onChange}
          onKeyPress={sendOnEnter}
          onContentSizeChange={({ nativeEvent }) => setHeight(nativeEvent.contentSize.height)}
          style={[
            useControlStyle(labelling.error),
            { flex: 1, paddingTop: 10, paddingBottom: 10, height: value ? Math.min(height, MAX_HEIGHT) : 0 },
          ]}
        />
        <IconButton label="Send" icon={SendHorizontal} color="accent" disabled={!canSend} onPress={onSend} />
      </Row>
    </Labelled>
  );
}
