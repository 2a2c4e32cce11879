import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '../basics/layout';
import { Theme } from '../theme/theme';

/** A phone that lies on its side has its notch and its buttons there. */
export function ClearOfSides({ children }: { children: ReactNode }) {
  const { left, right } = useSafeAreaInsets();
  return (
    <Column grow background="surface" style={{ paddingLeft: left, paddingRight: right }}>
      {children}
    </Column>
  );
}

/** The status bar is see-through and its signs are light. This goes last in whatever has no ink bar fixed beneath it. */
export function StatusBarInk() {
  const { top } = useSafeAreaInsets();
  return (
    top > 0 && (
      <Theme ink>
        <Column
          background="surface"
          style={{ position: 'absolute', top: 0, left: 0, right: 0, height: top }}
        />
      </Theme>
    )
  );
}
