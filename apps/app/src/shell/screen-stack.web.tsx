import { Navigator, type StackNavigationState } from 'expo-router';
import {
  useDeferredValue,
  useLayoutEffect,
  useState,
  type CSSProperties,
  type ReactNode,
  type RefObject,
} from 'react';
import { Column, ScreenSkeleton } from '@/ui';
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
  const { state, describe, NavigationContent } = Navigator.useContext();
  const fromTheTop = state.routes.map(({ key }) => key).reverse();
  const [firstKey] = useState(fromTheTop[0]);
  const { preloadedRoutes } = state as StackNavigationState<Record<string, object>>;
  const ahead = preloadedRoutes.filter(({ name }) => !state.routes.some((open) => open.name === name));
  return (
    <NavigationContent>
      <Column grow background="surface">
        {[...state.routes, ...ahead]
          .sort((a, b) => (a.key < b.key ? -1 : 1))
          .map((route) => {
            const isAhead = !fromTheTop.includes(route.key);
            return (
              <Layer
                key={route.key}
                depth={isAhead ? 1 : fromTheTop.indexOf(route.key)}
                isFirst={route.key === firstKey}
              >
                {describe(route, isAhead).render()}
              </Layer>
            );
          })}
      </Column>
    </NavigationContent>
  );
}

function Layer({ depth, isFirst, children }: { depth: number; isFirst: boolean; children: ReactNode }) {
  const isOnTop = depth === 0;
  const { ref, onFocus } = useScreenFocus(isOnTop, { isFirst });
  // One that begins covered is drawn in a transition, which gives way to a tap.
  const isDrawn = useDeferredValue(true, isOnTop) || isOnTop;
  const isBlank = useIsEmpty(ref, isOnTop);
  return (
    <>
      {isBlank && <ScreenSkeleton />}
      <div ref={ref} onFocus={onFocus} aria-hidden={!isOnTop} style={isOnTop ? SHOWN : COVERED}>
        {isDrawn && <StackedScreen depth={depth}>{children}</StackedScreen>}
      </div>
    </>
  );
}

/** While a route's script is on its way the router draws nothing, and takes no fallback. */
function useIsEmpty(ref: RefObject<HTMLElement | null>, isWatched: boolean) {
  const [isEmpty, setEmpty] = useState(false);
  useLayoutEffect(() => {
    const element = ref.current;
    if (!element || !isWatched) return;
    const look = () => setEmpty(!element.hasChildNodes());
    const observer = new MutationObserver(look);
    observer.observe(element, { childList: true });
    look();
    return () => observer.disconnect();
  }, [ref, isWatched]);
  return isEmpty && isWatched;
}
