import { directory, DirectoryFilter } from '@rollbook/contract/profiles';
import { queryOf } from '@rollbook/contract/request';
import { useGlobalSearchParams } from 'expo-router';
import BookUser from 'lucide-react-native/icons/book-user';
import { useBackTo, useCommunity } from '@/platform/community';
import { addressState } from '@/platform/use-address-state';
import { EmptyState, Screen, SplitIndex } from '@/ui';
import { DirectoryList } from './directory-list';

export function DirectoryIndex() {
  if (!useCommunity().can(directory.list)) return <DirectoryScreen />;
  return (
    <SplitIndex title="Directory" list={<DirectoryScreen />}>
      <EmptyState icon={BookUser} title="Find a colleague" text="Choose someone to see their page." />
    </SplitIndex>
  );
}

export default function DirectoryScreen() {
  const { path } = useCommunity();
  // The list may stand beside a person's page, so its filter travels in that page's address too.
  const params = useGlobalSearchParams();
  const [filter, setFilter] = addressState(DirectoryFilter, params);
  return (
    <Screen title="Directory" fill back={useBackTo('home')}>
      <DirectoryList
        operation={directory.list}
        filter={filter}
        setFilter={setFilter}
        rowOf={({ id }) => ({
          href: path('directory', id) + queryOf(Object.entries(filter)),
          selected: id === params.id,
        })}
      />
    </Screen>
  );
}
