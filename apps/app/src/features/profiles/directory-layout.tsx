import { directory } from '@rollbook/contract/profiles';
import { lazy } from 'react';
import { useCommunity } from '@/platform/community';
import { SplitLayout } from '@/shell/split-layout';

const DirectoryScreen = lazy(() => import('./directory-pane'));

export function DirectoryLayout() {
  return <SplitLayout list={useCommunity().can(directory.list) && <DirectoryScreen />} />;
}
