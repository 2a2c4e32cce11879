import { useDeferredValue, type ReactNode } from 'react';
import { IsShown, useIsShown } from '@/platform/shown';

/** Screens deeper than this are let go, and load again if someone goes back that far. */
const SCREENS_KEPT = 6;

/** `depth` is the number of screens that cover it. */
export function StackedScreen({ depth, children }: { depth: number; children: ReactNode }) {
  const isOnTop = useDeferredValue(depth === 0);
  return <IsShown value={useIsShown() && isOnTop}>{depth < SCREENS_KEPT && children}</IsShown>;
}
