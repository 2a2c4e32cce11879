import { Navigator } from 'expo-router';
import type { CSSProperties } from 'react';
import { Column } from '@/ui';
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
  return (
    <NavigationContent>
      <Column grow background="surface">
        {[...fromTheTop].sort().map((key) => {
          const depth = fromTheTop.indexOf(key);
          return (
            <div key={key} aria-hidden={depth > 0} style={depth > 0 ? COVERED : SHOWN}>
              <StackedScreen depth={depth}>{descriptors[key]?.render()}</StackedScreen>
            </div>
          );
        })}
      </Column>
    </NavigationContent>
  );
}
