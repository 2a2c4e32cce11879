import { moderation } from '@rollbook/contract/moderation';
import type { Named } from '@rollbook/contract/schemas';
import { useRead, useWrite } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { Button, ListRow, RowsCard, Section } from '@/ui';

export function BlockedPanel() {
  const people =
    useRead(moderation.blocked, {}, { enabled: useCommunity().can(moderation.blocked) }).data?.items ?? [];
  if (people.length === 0) return null;
  return (
    <Section title="Blocked people">
      <RowsCard>
        {people.map((person) => (
          <ListRow key={person.id} person={person} actions={<UnblockButton {...person} />} />
        ))}
      </RowsCard>
    </Section>
  );
}

export function UnblockButton({ id, name }: Named) {
  const { run, ...state } = useWrite(moderation.unblock, { done: `${name} is no longer blocked.` });
  return <Button kind="quiet" label="Unblock" {...state} onPress={() => run({ id })} />;
}
