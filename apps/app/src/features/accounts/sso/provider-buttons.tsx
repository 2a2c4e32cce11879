import { accounts } from '@rollbook/contract/accounts';
import type { Named } from '@rollbook/contract/schemas';
import { sso } from '@rollbook/contract/sso';
import Building from 'lucide-react-native/icons/building';
import { useRead, useWrite } from '@/platform/api';
import { Button, Column, Divider, Row, Text } from '@/ui';
import { DEPARTURE, setOut } from './trip';

/** Stands under a form, as the other way in. */
export function ProviderButtons({ next }: { next: string }) {
  const providers = useRead(accounts.options, {}).data?.providers ?? [];
  if (providers.length === 0) return null;
  const rule = (
    <Column grow>
      <Divider />
    </Column>
  );
  return (
    <>
      <Row gap={12}>
        {rule}
        <Text variant="caption">or</Text>
        {rule}
      </Row>
      <Column gap={8}>
        {providers.map((provider) => (
          <ProviderButton key={provider.id} {...provider} next={next} />
        ))}
      </Column>
    </>
  );
}

export function ProviderButton({ id, name, next }: Named & { next: string }) {
  const { run, ...state } = useWrite(sso.start, { refreshes: [], onDone: (trip) => setOut(trip, next) });
  return (
    <Button
      label={`Continue with ${name}`}
      icon={Building}
      {...state}
      onPress={() => run({ ...DEPARTURE, provider: id })}
    />
  );
}
