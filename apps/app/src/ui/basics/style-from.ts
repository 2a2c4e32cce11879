import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

/**
 * A style that depends on a few tokens, made once for each set of them. On the web it then becomes CSS classes, where a
 * plain object would be worked out again for every element.
 */
export function styleFrom<
  Tokens extends (string | number | boolean | undefined)[],
  Style extends ViewStyle | TextStyle,
>(make: (...tokens: Tokens) => Style) {
  const made: Record<string, Style> = {};
  return (...tokens: Tokens) => (made[tokens.join()] ??= StyleSheet.create({ style: make(...tokens) }).style);
}
