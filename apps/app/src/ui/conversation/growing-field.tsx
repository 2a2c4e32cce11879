import { useState, type ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { Row } from '../basics/layout';
import { Labelled, useControlStyle, type ControlProps } from '../forms/labelled';
import { useSubmitKey } from '../keyboard/use-submit-key';
import { useColors } from '../theme/theme';
import { TAP_TARGET } from '../theme/tokens';

/** A phone's field grows by itself, and that of iOS reports no new size while its height is fixed. */
const NEEDS_A_HEIGHT = process.env.EXPO_OS === 'web';

const SIZES = {
  message: { minHeight: TAP_TARGET, maxHeight: 140 },
  post: { minHeight: 140, maxHeight: 300 },
};

interface GrowingFieldProps extends ControlProps<string>, Pick<TextInputProps, 'autoFocus' | 'onKeyPress'> {
  size: keyof typeof SIZES;
  beside?: ReactNode;
}

/** A field that grows with its text, and scrolls once it is as tall as its size allows. */
export function GrowingField({
  size,
  beside,
  value,
  onChange,
  autoFocus,
  onKeyPress,
  ...labelling
}: GrowingFieldProps) {
  const [height, setHeight] = useState(0);
  const submitKey = useSubmitKey({ multiline: true });
  return (
    <Labelled {...labelling}>
      <Row gap={4} align="flex-end">
        <TextInput
          multiline
          autoFocus={autoFocus}
          aria-label={labelling.label}
          aria-invalid={Boolean(labelling.error)}
          placeholder={labelling.hideLabel ? labelling.label : undefined}
          placeholderTextColor={useColors().muted}
          value={value ?? ''}
          onChangeText={onChange}
          onKeyPress={onKeyPress ?? submitKey}
          // A browser reports the inside of the box when the text is shorter, so following it down would loop.
          onContentSizeChange={({ nativeEvent }) =>
            setHeight(Math.max(nativeEvent.contentSize.height, value ? height : 0))
          }
          style={[
            useControlStyle(labelling.error),
            SIZES[size],
            {
              flex: 1,
              paddingTop: 10,
              paddingBottom: 10,
              textAlignVertical: 'top',
            },
            NEEDS_A_HEIGHT && { height: value ? height : 0 },
          ]}
        />
        {beside}
      </Row>
    </Labelled>
  );
}
