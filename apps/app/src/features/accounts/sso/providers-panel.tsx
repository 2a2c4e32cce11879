import { accounts } from '@rollbook/contract/accounts';
import type { Named } from '@rollbook/contract/schemas';
import { security, type Security } from '@rollbook/contract/security';
import { sso } from '@rollbook/contract/sso';
import Building from 'lucide-react-native/icons/building';
import { useForm, useRead, useWrite } from '@/platform/api';
import { ConfirmButton, dotted, ListRow, RowsCard, Section, SheetButton, Text } from '@/ui';
import { ConfirmedForm } from '../confirmed-form';
import { DEPARTURE, setOut } from './trip';

export function ProvidersPanel() {
  const providers = useRead(accounts.options, {}).data?.providers ?? [];
  const identities = useRead(security.get, {}).data?.identities;
  if (!identities || providers.length + identities.length === 0) return null;
  const unlinked = providers.filter(({ id }) => identities.every(({ provider }) => provider !== id));
  return (
    <Section title="Single sign-on">
      <RowsCard>
        {identities.map((identity) => (
          <ListRow
            key={identity.id}
            icon={Building}
            title={identity.name}
            subtitle={dotted('Linked', identity.email)}
            actions={<UnlinkButton {...identity} />}
          />
        ))}
        {unlinked.map(({ id, name }) => (
          <ListRow
            key={id}
            icon={Building}
            title={name}
            subtitle="Not linked"
            actions={
              <SheetButton kind="quiet" label="Link" aria-label={`Link ${name}`} title={`Link ${name}`}>
                {(close) => <LinkForm id={id} name={name} close={close} />}
              </SheetButton>
            }
          />
        ))}
      </RowsCard>
    </Section>
  );
}

function LinkForm({ id, name, close }: Named & { close: () => void }) {
  const form = useForm(sso.startLink, {
    initial: { ...DEPARTURE, provider: id },
    keepDraft: false,
    refreshes: [],
    onDone: (trip) => setOut(trip, '/account').then(close),
  });
  return (
    <ConfirmedForm form={form} submitLabel={`Continue to ${name}`}>
      <Text>{`Whoever can sign in to that ${name} account will be able to sign in here as you.`}</Text>
    </ConfirmedForm>
  );
}

function UnlinkButton({ id, name }: Security['identities'][number]) {
  const { run, ...state } = useWrite(sso.unlink, { done: `${name} is unlinked.` });
  return (
    <ConfirmButton
      kind="quiet"
      label="Unlink"
      aria-label={`Unlink ${name}`}
      question={{ title: `Unlink ${name}?`, text: 'It will no longer sign you in. You can link it again.' }}
      {...state}
      onPress={() => run({ id })}
    />
  );
}
