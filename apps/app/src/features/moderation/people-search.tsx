import type { Person } from '@rollbook/contract/members';
import { moderation } from '@rollbook/contract/moderation';
import type { ReactNode } from 'react';
import { describePerson } from '@/features/members/words';
import { useList } from '@/platform/api';
import { Avatar, ListRow, RowsCard } from '@/ui';

/** The first few people whom what was typed finds. */
export function PeopleFound({
  q,
  onChoose,
  nobody,
}: {
  q: string;
  onChoose: (person: Person) => void;
  nobody?: ReactNode;
}) {
  const people = useList(moderation.people, { q, limit: 5 }).data;
  if (!people?.length) return people && nobody;
  return (
    <RowsCard>
      {people.map((person) => (
        <ListRow
          key={person.id}
          leading={<Avatar name={person.name} picture={person.photo} size={32} />}
          title={person.name}
          subtitle={describePerson(person)}
          onPress={() => onChoose(person)}
        />
      ))}
    </RowsCard>
  );
}
