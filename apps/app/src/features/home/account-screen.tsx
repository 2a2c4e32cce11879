import { home } from '@rollbook/contract/home';
import Server from 'lucide-react-native/icons/server';
import { CredentialsPanel } from '@/features/accounts/credentials-panel';
import { ProveAddressBanner } from '@/features/accounts/prove-address-banner';
import { SignInsPanel } from '@/features/accounts/sign-ins-panel';
import { SignOutButton } from '@/features/accounts/sign-out-button';
import { ProvidersPanel } from '@/features/accounts/sso/providers-panel';
import { MyDataPanel } from '@/features/privacy/my-data-panel';
import { refresh, useRead } from '@/platform/api';
import { BRAND } from '@/platform/brand';
import { Avatar, ListRow, QueryView, RowsCard, Screen, Skeleton, TextLink, useWidth } from '@/ui';

export function AccountScreen() {
  const me = useRead(home.me, {});
  const isNarrow = useWidth() === 'narrow';
  return (
    <Screen title="Account" back="/" actions={!isNarrow && <SignOutButton />} onRefresh={refresh}>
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
      <CredentialsPanel />
      <ProvidersPanel />
      <SignInsPanel />
      <MyDataPanel />
      {isNarrow && <SignOutButton />}
      {BRAND.privacyPolicy ? <TextLink href={BRAND.privacyPolicy}>Privacy policy</TextLink> : null}
    </Screen>
  );
}
