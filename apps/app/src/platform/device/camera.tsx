import { useIsFocused } from 'expo-router';
import { lazy, Suspense } from 'react';
import { Skeleton } from '@/ui';
import type { CameraProps } from './viewfinder';

const Viewfinder = lazy(() => import('./viewfinder'));

/** The live camera. Its code loads on first use, and it is off while another screen covers it. */
export function Camera(props: CameraProps) {
  const placeholder = <Skeleton blocks={[props.height]} />;
  return (
    <Suspense fallback={placeholder}>{useIsFocused() ? <Viewfinder {...props} /> : placeholder}</Suspense>
  );
}
