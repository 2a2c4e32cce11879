import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, IconButton, type ButtonProps } from '../basics/button';
import { Column, Divider, Row } from '../basics/layout';
import { Text } from '../basics/text';
import { useFocusReturn } from '../keyboard/focus';
import { Theme, useColors, useWidth } from '../theme/theme';
import { FLOATING_SHADOW, MAX_WIDTH, RADIUS } from '../theme/tokens';
import { Overlay } from './overlay';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** For iOS. Given this, the sheet leaves the screen and then calls it. */
  onGone?: () => void;
  children: ReactNode;
}

/** A sheet from the bottom of a phone, and a dialog when wide. It is open for as long as it is rendered. */
export function Sheet({ title, onClose, onGone, children }: SheetProps) {
  const isNarrow = useWidth() === 'narrow';
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { scrim } = useColors();
  useFocusReturn();
  return (
    <Overlay transparent visible={!onGone} onDismiss={onGone} aria-label={title} onRequestClose={onClose}>
      <Theme ink={false}>
        <View
          style={[StyleSheet.absoluteFill, { backgroundColor: scrim }]}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.stage, { paddingTop: top + 24, justifyContent: isNarrow ? 'flex-end' : 'center' }]}
        >
          <Column
            background="raised"
            style={[
              styles.panel,
              isNarrow ? { paddingBottom: bottom, paddingLeft: left, paddingRight: right } : styles.dialog,
            ]}
          >
            <Row gap={8} padding={8} style={{ paddingLeft: isNarrow ? 16 : 24 }}>
              <Text variant="heading" level={2} grow>
                {title}
              </Text>
              <IconButton label="Close" icon={X} onPress={onClose} />
            </Row>
            <Divider />
            <ScrollView keyboardShouldPersistTaps="handled">
              <Column gap={16} padding={isNarrow ? 16 : 24}>
                {children}
              </Column>
            </ScrollView>
          </Column>
        </KeyboardAvoidingView>
      </Theme>
    </Overlay>
  );
}

/** A button that opens a sheet, titled like the button unless told otherwise. */
export function SheetButton({
  title,
  children,
  ...button
}: ButtonProps & { title?: string; children: (close: () => void) => ReactNode }) {
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <Button {...button} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={title ?? button.label} onClose={close}>
          {children(close)}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  panel: {
    width: '100%',
    flexShrink: 1,
    overflow: 'hidden',
    boxShadow: FLOATING_SHADOW,
    borderTopLeftRadius: RADIUS.large,
    borderTopRightRadius: RADIUS.large,
  },
  dialog: { maxWidth: MAX_WIDTH.dialog, borderRadius: RADIUS.large, marginBottom: 24 },
});
