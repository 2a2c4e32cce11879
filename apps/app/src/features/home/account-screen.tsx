import { home } from '@rollbook/contract/home';
import Server from 'lucide-react-native/icons/server';
import { ProveAddressBanner } from '@/features/accounts/prove-address-banner';
import { SignOutButton } from '@/features/accounts/sign-out-button';
import { MyDataPanel } from '@/features/privacy/my-data-panel';
import { useRead } from '@/platform/api';
import { Avatar, ListRow, QueryView, Row, RowsCard, Screen, Skeleton } from '@/ui';

export function AccountScreen() {
  const me = useRead(home.me, {});
  return (
    <Screen title="Account" back="/" onRefresh={me.refetch}>
      <ProveAddressBanner />
      <QueryView query={me} skeleton={<Skeleton rows={1} />}>
        {({ user }) => (
          <RowsCard>
            <ListRow leading={<Avatar name={user.name} />} title={user.name} subtitle={user.email} />
            {user.isOperator && (
              <ListRow
                icon={Server}
                title="Server"
                subtitle="Communities, e-mail and the address"
                href="/server"
              />
            )}
          </RowsCard>
        )}
      </QueryView>
      <MyDataPanel />
      <Row>
        <SignOutButton />
      </Row>
    </Screen>
  );
}
