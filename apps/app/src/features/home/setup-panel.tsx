import { setup } from '@rollbook/contract/setup';
import { lazy, Suspense } from 'react';
import { useRead } from '@/platform/api';
import { useCommunity } from '@/platform/community';

/** Loaded for an owner who has steps left, and not with everyone's Home. */
const Checklist = lazy(() => import('./setup-checklist'));

export function SetupPanel() {
  const isOwner = useCommunity().can(setup.progress);
  const progress = useRead(setup.progress, {}, { enabled: isOwner }).data;
  if (!isOwner || !progress?.steps.some(({ done }) => !done)) return null;
  return (
    <Suspense>
      <Checklist {...progress} />
    </Suspense>
  );
}
