import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { use, useEffect, useRef, useState } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { IconButton } from '../basics/button';
import { useSubmitKey } from '../keyboard/use-submit-key';
import { FONTS } from '../theme/fonts';
import { useColors } from '../theme/theme';
import { TAP_TARGET } from '../theme/tokens';
import { CurrentForm } from './form';
import { Labelled, useControlStyle, type ControlProps } from './labelled';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

/** Each kind brings the right keypad and lets the device fill it in. */
const KINDS = {
  text: {},
  // It grows with its text. One that scrolls by itself is not moved clear of the keyboard by iOS.
  multiline: { multiline: true, scrollEnabled: false },
  name: { autoComplete: 'name', autoCapitalize: 'words', autoCorrect: false },
  email: { ...VERBATIM, inputMode: 'email', autoComplete: 'email' },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  url: { ...VERBATIM, inputMode: 'url' },
  verbatim: VERBATIM,
  integer: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
  code: { inputMode: 'numeric', autoComplete: 'one-time-code' },
  password: { ...VERBATIM, autoComplete: 'current-password' },
  newPassword: { ...VERBATIM, autoComplete: 'new-password' },
} satisfies Record<string, TextInputProps>;

interface FieldProps
  extends
    ControlProps<string>,
    Pick<TextInputProps, 'placeholder' | 'autoFocus' | 'autoComplete' | 'onBlur' | 'onSelectionChange'> {
  kind?: keyof typeof KINDS;
}

export function Field({
  kind = 'text',
  value,
  onChange,
  label,
  hint,
  error,
  optional,
  hideLabel,
  ...rest
}: FieldProps) {
  const form = use(CurrentForm);
  const input = useRef<TextInput>(null);
  const [isRevealed, setRevealed] = useState(false);
  const isSecret = kind === 'password' || kind === 'newPassword';
  useEffect(() => {
    if (error && form?.claimFocus()) input.current?.focus();
  }, [error, form]);

  return (
    <Labelled {...{ label, hint, error, optional, hideLabel }}>
      <View>
        <TextInput
          ref={input}
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={value ?? ''}
          onChangeText={onChange}
          onKeyPress={useSubmitKey({ multiline: kind === 'multiline' })}
          onSubmitEditing={kind === 'multiline' ? undefined : form?.submit}
          secureTextEntry={isSecret && !isRevealed}
          placeholderTextColor={useColors().muted}
          style={[
            useControlStyle(error),
            kind === 'multiline' && styles.multiline,
            kind === 'code' && styles.code,
            isSecret && styles.secret,
          ]}
          {...KINDS[kind]}
          {...rest}
        />
        {isSecret && (
          <View style={styles.reveal}>
            <IconButton
              label={isRevealed ? 'Hide what I typed' : 'Show what I typed'}
              icon={isRevealed ? EyeOff : Eye}
              color="muted"
              onPress={() => setRevealed(!isRevealed)}
            />
          </View>
        )}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 96, paddingTop: 10, paddingBottom: 10, textAlignVertical: 'top' },
  code: { letterSpacing: 4, ...FONTS.mono },
  secret: { paddingRight: TAP_TARGET },
  reveal: { position: 'absolute', right: 0 },
});
