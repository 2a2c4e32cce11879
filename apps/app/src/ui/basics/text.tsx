import { createContext, use } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { AS_SCREEN_HEADING } from '../keyboard/focus';
import { FONTS } from '../theme/fonts';
import type { ColorName } from '../theme/palette';
import { useColors } from '../theme/theme';
import type { Weight } from '../theme/tokens';
import { styleFrom } from './style-from';

export const TYPE = StyleSheet.create({
  display: { ...FONTS.semibold, fontSize: 32, lineHeight: 38, letterSpacing: -0.5 },
  title: { ...FONTS.semibold, fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  heading: { ...FONTS.semibold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  body: { ...FONTS.regular, fontSize: 16, lineHeight: 24 },
  small: { ...FONTS.regular, fontSize: 14, lineHeight: 20 },
  tiny: { ...FONTS.regular, fontSize: 12, lineHeight: 16 },
  /** Set like the name of a field in a passport. */
  caption: { ...FONTS.mono, fontSize: 12, lineHeight: 16, letterSpacing: 0.6, textTransform: 'uppercase' },
});

const faces = StyleSheet.create(FONTS);
const styles = StyleSheet.create({
  text: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  // A browser would otherwise let one long word, such as a link, push its neighbours out.
  grow: { flex: 1, minWidth: 0 },
});
const inked = styleFrom((color: string, align: TextProps['align']) => ({
  color,
  textAlign: align === 'auto' ? undefined : align,
}));
const IsNested = createContext(false);

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPE;
  color?: ColorName;
  weight?: Weight | 'mono';
  /** `auto` is for what people write, which may run from right to left. */
  align?: 'auto' | 'left' | 'center' | 'right';
  grow?: boolean;
  /** Makes it a heading of this level. */
  level?: 1 | 2 | 3;
}

/** Text inside other text takes after it, except for what it sets itself. */
export function Text({
  variant,
  color,
  weight,
  align = 'left',
  grow,
  level,
  style,
  children,
  ...rest
}: TextProps) {
  const colors = useColors();
  const inherits = use(IsNested);
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      {...(level === 1 && AS_SCREEN_HEADING)}
      {...rest}
      style={[
        styles.text,
        (variant ?? !inherits) && TYPE[variant ?? 'body'],
        (color ?? !inherits) && inked(colors[color ?? (variant === 'caption' ? 'muted' : 'text')], align),
        weight && faces[weight],
        grow && styles.grow,
        style,
      ]}
    >
      {typeof children === 'string' ? children : <IsNested value>{children}</IsNested>}
    </NativeText>
  );
}
