import type { Person } from '@rollbook/contract/members';
import { Avatar, Text } from '@/ui';

export function PersonCell({ person }: { person: Pick<Person, 'name' | 'photo'> }) {
  return (
    <>
      <Avatar name={person.name} picture={person.photo} size={32} />
      <Text variant="small" weight="medium" numberOfLines={1}>
        {person.name}
      </Text>
    </>
  );
}
