import { atom, getDefaultStore, useAtom } from 'jotai';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../basics/icon';
import { Row } from '../basics/layout';
import { Text } from '../basics/text';
import { Theme, useWidth } from '../theme/theme';
import { FLOATING_SHADOW, MAX_WIDTH, RADIUS } from '../theme/tokens';

const SHOWN_MS = { good: 3500, bad: 8000 };
const PAST_THE_BAR = 76;
const toastAtom = atom<{ text: string; tone: 'good' | 'bad' } | null>(null);

/** A few words about what just happened. */
export function toast(text: string, tone: 'good' | 'bad' = 'good') {
  getDefaultStore().set(toastAtom, { text, tone });
  AccessibilityInfo.announceForAccessibility(text);
}

export function ToastHost() {
  const [shown, setShown] = useAtom(toastAtom);
  const { top, bottom } = useSafeAreaInsets();
  useEffect(() => {
    if (!shown) return;
    // A newer one may have arrived, and not been drawn yet.
    const timer = setTimeout(
      () => setShown((latest) => (latest === shown ? null : latest)),
      SHOWN_MS[shown.tone],
    );
    return () => clearTimeout(timer);
  }, [shown, setShown]);

  // The bottom of a phone is where people write.
  const isAtTop = useWidth() === 'narrow' || Keyboard.isVisible();
  const place = isAtTop ? { top: top + PAST_THE_BAR } : { bottom: bottom + PAST_THE_BAR };
  return (
    <View role="status" style={[styles.host, place]}>
      {shown && (
        <Theme ink>
          <Row background="raised" gap={12} paddingX={16} paddingY={12} style={styles.toast}>
            <Icon icon={shown.tone === 'good' ? CircleCheck : CircleAlert} color={shown.tone} />
            <Text variant="small" weight="medium">
              {shown.text}
            </Text>
          </Row>
        </Theme>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: 16,
    right: 16,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexShrink: 1,
    maxWidth: MAX_WIDTH.dialog,
    borderRadius: RADIUS.small,
    boxShadow: FLOATING_SHADOW,
  },
});
