import { Navigator } from 'expo-router';
import { useState, type CSSProperties, type ReactNode } from 'react';
import { Column } from '@/ui';
import { useScreenFocus } from '@/ui/keyboard/focus.web';
import { StackedScreen } from './stacked-screen';

// The router's own stack takes a covered screen out of the layout, and moves one that returns to the top. Either makes
// the browser lay it out again, and its lists lose their place.

const SHOWN: CSSProperties = { position: 'absolute', inset: 0, display: 'flex', flexDirection: 'column' };
const COVERED: CSSProperties = {
  ...SHOWN,
  pointerEvents: 'none',
  [CSS.supports('content-visibility', 'hidden') ? 'contentVisibility' : 'visibility']: 'hidden',
};

export function ScreenStack() {
  return (
    <Navigator>
      <Screens />
    </Navigator>
  );
}

function Screens() {
  const { state, descriptors, NavigationContent } = Navigator.useContext();
  const fromTheTop = state.routes.map(({ key }) => key).reverse();
  const [firstKey] = useState(fromTheTop[0]);
  return (
    <NavigationContent>
      <Column grow background="surface">
        {[...fromTheTop].sort().map((key) => (
          <Layer key={key} depth={fromTheTop.indexOf(key)} isFirst={key === firstKey}>
            {descriptors[key]?.render()}
          </Layer>
        ))}
      </Column>
    </NavigationContent>
  );
}

function Layer({ depth, isFirst, children }: { depth: number; isFirst: boolean; children: ReactNode }) {
  const isOnTop = depth === 0;
  return (
    <div {...useScreenFocus(isOnTop, { isFirst })} aria-hidden={!isOnTop} style={isOnTop ? SHOWN : COVERED}>
      <StackedScreen depth={depth}>{children}</StackedScreen>
    </div>
  );
}
