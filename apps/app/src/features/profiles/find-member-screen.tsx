import { joinPath } from '@rollbook/contract/links';
import { directory, DirectoryFilter } from '@rollbook/contract/profiles';
import { Id } from '@rollbook/contract/schemas';
import { use } from 'react';
import { useRead } from '@/platform/api';
import { InCommunity, useCommunity } from '@/platform/community';
import { useAddressState } from '@/platform/use-address-state';
import { Avatar, Button, QueryView, Row, Screen, ScreenSurroundings, Sheet, Skeleton, Text } from '@/ui';
import { DirectoryList } from './directory-list';
import { ProfileView } from './profile-view';

const Address = DirectoryFilter.extend({ member: Id.optional() });

/** The public page, which needs no sign-in. */
export function FindMemberScreen() {
  return (
    <InCommunity>
      <FindMember />
    </InCommunity>
  );
}

function FindMember() {
  const { name, logo, slug } = useCommunity().community;
  const [{ member, ...filter }, setAddress] = useAddressState(Address);
  const topBar = (
    <Row grow gap={12} paddingX={8}>
      <Avatar name={name} picture={logo} size={32} />
      <Text grow weight="semibold" numberOfLines={1}>
        {name}
      </Text>
      <Button kind="quiet" label="Join" href={joinPath(slug)} />
    </Row>
  );
  return (
    <ScreenSurroundings value={{ ...use(ScreenSurroundings), siteName: name, topBar }}>
      <Screen title="Find a member" fill>
        <DirectoryList
          operation={directory.publicList}
          filter={filter}
          setFilter={setAddress}
          rowOf={({ id }) => ({ onPress: () => setAddress({ member: id }) })}
        />
      </Screen>
      {member ? (
        <Sheet title="Member" onClose={() => setAddress({ member: undefined })}>
          <PublicProfile id={member} />
        </Sheet>
      ) : null}
    </ScreenSurroundings>
  );
}

function PublicProfile({ id }: { id: string }) {
  return (
    <QueryView
      query={useRead(directory.publicGet, { id }, { save: false })}
      skeleton={<Skeleton blocks={[160]} />}
    >
      {(profile) => <ProfileView profile={profile} />}
    </QueryView>
  );
}
