import { communities } from '@rollbook/contract/communities';
import { home } from '@rollbook/contract/home';
import { communityPath, joinPath } from '@rollbook/contract/links';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { CommunityRow } from '@/features/communities/community-row';
import { ROLES, statusOf } from '@/features/members/words';
import { refresh, useList, useRead } from '@/platform/api';
import {
  dotted,
  EmptyState,
  QueryView,
  RowsCard,
  Screen,
  SearchField,
  Section,
  ShowMore,
  Skeleton,
  StatusPill,
} from '@/ui';

export function PickerScreen() {
  const me = useRead(home.me, {});
  return (
    <Screen title="Communities" onRefresh={refresh}>
      <QueryView query={me} skeleton={<Skeleton rows={2} />}>
        {({ memberships }) =>
          memberships.length > 0 && (
            <Section title="My communities">
              <RowsCard>
                {memberships.map(({ community, ...own }) => (
                  <CommunityRow
                    key={community.id}
                    community={community}
                    href={communityPath(community.slug)}
                    subtitle={dotted(own.role !== 'member' && ROLES[own.role].label, own.category)}
                    trailing={own.status !== 'guest' && <StatusPill {...statusOf(own)} />}
                  />
                ))}
              </RowsCard>
            </Section>
          )
        }
      </QueryView>
      <JoinSearch ownIds={me.data?.memberships.map(({ community }) => community.id) ?? []} />
    </Screen>
  );
}

function JoinSearch({ ownIds }: { ownIds: string[] }) {
  const [q, setQ] = useState('');
  const found = useList(communities.search, { q });
  return (
    <Section title="Join a community">
      <SearchField label="Search by name" value={q} onChange={setQ} />
      <QueryView
        query={{ ...found, data: found.data?.filter(({ id }) => !ownIds.includes(id)) }}
        skeleton={<Skeleton rows={2} />}
        empty={
          <EmptyState
            icon={Search}
            title={q ? 'No other community has that name' : 'No other community is listed'}
            text="Some choose not to be listed. Ask yours for its join link."
          />
        }
      >
        {(items) => (
          <RowsCard>
            {items.map((community) => (
              <CommunityRow
                key={community.id}
                community={community}
                subtitle={community.about}
                href={joinPath(community.slug)}
              />
            ))}
          </RowsCard>
        )}
      </QueryView>
      <ShowMore list={found} />
    </Section>
  );
}
