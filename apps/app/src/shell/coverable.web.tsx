import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

// The router would take a covered screen out of the layout, and its lists would lose their place. Under a
// "transparent" screen it stays laid out, and is hidden here instead.
export const PRESENTATION = 'transparentModal';

export function Coverable({ children }: { children: ReactNode }) {
  return <View style={{ flex: 1, visibility: useIsFocused() ? undefined : 'hidden' }}>{children}</View>;
}
