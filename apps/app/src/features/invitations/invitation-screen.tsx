import { home } from '@rollbook/contract/home';
import { invitations } from '@rollbook/contract/invitations';
import { invitationPath } from '@rollbook/contract/links';
import { router, useLocalSearchParams } from 'expo-router';
import { SignOutButton } from '@/features/accounts/sign-out-button';
import { ROLES } from '@/features/members/words';
import { useRead, useWrite } from '@/platform/api';
import { InCommunity, useCommunity } from '@/platform/community';
import { useUserId } from '@/platform/session/session';
import { WayIn } from '@/platform/session/way-in';
import { Banner, Button, Card, Column, CoverScreen, Details, QueryView, Row, Skeleton, Text } from '@/ui';

export function InvitationScreen() {
  return (
    <InCommunity>
      <Invitation />
    </InCommunity>
  );
}

function Invitation() {
  const { token } = useLocalSearchParams<{ token: string }>();
  const { community } = useCommunity();
  const isSignedIn = useUserId() !== null;
  const query = useRead(invitations.open, { token }, { save: false });

  if (query.problem?.kind === 'no access') {
    return (
      <CoverScreen title="This link no longer works" subtitle={query.problem.message} cover={community}>
        <Button label={isSignedIn ? 'Go to Home' : 'Sign in'} href="/" />
      </CoverScreen>
    );
  }
  return (
    <CoverScreen title="You are invited" cover={community}>
      <QueryView query={query} skeleton={<Skeleton blocks={[80, 44]} />}>
        {({ name, maskedEmail, role, obstacle }) => (
          <>
            <Card>
              <Details
                items={[
                  { label: 'For', value: name },
                  { label: 'As', value: ROLES[role].label },
                  { label: 'E-mail on record', value: maskedEmail },
                ]}
              />
            </Card>
            {isSignedIn ? (
              <Accept token={token} obstacle={obstacle} />
            ) : (
              <WayIn label="Create an account" name={name} next={invitationPath(community.slug, token)} />
            )}
          </>
        )}
      </QueryView>
    </CoverScreen>
  );
}

function Accept({ token, obstacle }: { token: string; obstacle: string | null }) {
  const { community, path } = useCommunity();
  const user = useRead(home.me, {}).data?.user;
  const { run, ...accepting } = useWrite(invitations.accept, {
    refreshes: [home.visit, home.me],
    done: `Welcome to ${community.name}.`,
    onDone: () => router.replace(path()),
  });
  return (
    <Column gap={24}>
      {obstacle ? (
        <Banner tone="warn" title="This account cannot accept it" text={obstacle} />
      ) : (
        <Button kind="primary" label="Accept invitation" {...accepting} onPress={() => run({ token })} />
      )}
      <Row gap={12}>
        <Text grow variant="small" color="muted">
          {user && `You are signed in as ${user.email}.`}
        </Text>
        <SignOutButton />
      </Row>
    </Column>
  );
}
