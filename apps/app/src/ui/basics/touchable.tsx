import { Link } from 'expo-router';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useColors } from '../theme/theme';
import { styleFrom } from './style-from';

export interface Action {
  /** Makes it a real link, which can be opened in a new tab. */
  href?: string;
  /** `replace` leaves no step to go back to. `switch` returns to that screen as it was left, like a tab. */
  navigation?: 'push' | 'replace' | 'switch';
  onPress?: () => void;
}

interface TouchableProps extends Action, Omit<PressableProps, 'onPress' | 'style'> {
  style?: StyleProp<ViewStyle>;
  /** For what has a colour of its own: it fades under the finger, where others are shaded. */
  solid?: boolean;
}

/** A phone's stack can freeze when a screen is moved to its top, so there those above it are closed. */
const SWITCHING = process.env.EXPO_OS === 'web' ? { dangerouslySingular: true } : { dismissTo: true };

/** Everything that can be tapped is made of this, so all of it answers a hover, a press and the keyboard alike. */
export function Touchable({ href, navigation = 'push', style, onPress, ...rest }: TouchableProps) {
  // Called with no arguments, so that the press event never ends up in a handler's optional parameter.
  const press = onPress && (() => onPress());
  if (!href || rest.disabled)
    return <Surface role="button" look={style} onPress={press} onSpace={press} {...rest} />;
  return (
    <Link href={href} replace={navigation === 'replace'} {...(navigation === 'switch' && SWITCHING)} asChild>
      <Surface look={style} onPress={press} {...rest} />
    </Link>
  );
}

const focusRing = styleFrom((outlineColor: string, solid?: boolean) => ({
  outlineColor,
  outlineOffset: solid ? 2 : -2,
}));

const TOGGLED_BY_SPACE = ['checkbox', 'radio', 'switch', 'tab'];

/** `Link` cannot pass on a style that is a function, so the style travels as `look`. */
function Surface({
  look,
  solid,
  onSpace,
  ...rest
}: PressableProps & { look: StyleProp<ViewStyle>; solid?: boolean; onSpace?: () => void }) {
  const colors = useColors();
  // React Native for Web presses only buttons with the space bar.
  const keys = TOGGLED_BY_SPACE.includes(rest.role ?? '') && {
    onKeyDown(event: { key: string; preventDefault(): void }) {
      if (event.key !== ' ' || rest.disabled) return;
      event.preventDefault();
      onSpace?.();
    },
  };
  return (
    <Pressable
      {...rest}
      {...keys}
      style={({ pressed, hovered }) => [
        focusRing(colors.accent, solid),
        look,
        (hovered || pressed) && (solid ? { opacity: 0.94 } : { backgroundColor: colors.sunken }),
        pressed && { opacity: 0.75 },
        rest.disabled && { opacity: 0.5 },
      ]}
    />
  );
}
