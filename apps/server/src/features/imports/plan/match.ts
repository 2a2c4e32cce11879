import { fold, groupBy, type Reader } from '#platform';
import type { Person } from '../read/person';

const SHOWN = ['id', 'number', 'name', 'sortName', 'email', 'phone', 'address', 'stage'] as const;

export interface Match {
  id?: string | undefined;
  refusal?: string;
  /** Who on the roll they resemble, where they match nobody. */
  lookalike?: string | undefined;
}

/** Makes the function that finds people's records, batch after batch. No record is given out twice. */
export function matcher({ db }: Reader, isInFile: (number: string | null) => boolean) {
  const claimed = new Set<string>();

  async function lookUp(column: 'number' | 'email' | 'sortName', values: (string | undefined)[]) {
    const given = [...new Set(values)].filter((value) => value !== undefined);
    const rows =
      given.length > 0
        ? await db.selectFrom('memberships').select(SHOWN).where(column, 'in', given).execute()
        : [];
    // A member who once registered on an event's public page also has a guest's record.
    rows.sort((a, b) => Number(a.stage === 'guest') - Number(b.stage === 'guest'));
    const found = groupBy(rows, (row) => row[column] ?? undefined);
    return (value: string | undefined): typeof rows => found.get(value) ?? [];
  }

  return async (people: Person[]) => {
    const names = people.map(({ name, email = '' }) => fold(name ?? email));
    const withNumber = await lookUp(
      'number',
      people.map(({ number }) => number),
    );
    const withEmail = await lookUp(
      'email',
      people.map(({ email }) => email),
    );
    const withName = await lookUp(
      'sortName',
      names.filter((_, at) => withNumber(people[at]?.number).length === 0),
    );

    return people.map((person, at): Match => {
      const { number, email, phone = null, address = null } = person;
      const [holder] = withNumber(number);
      if (holder && holder.sortName !== names[at] && holder.email !== email)
        return {
          refusal: `Number ${number ?? ''} belongs to ${holder.name}, whose name and e-mail address both differ.`,
        };

      const isFree = (row: { id: string; number: string | null }) =>
        !claimed.has(row.id) && !isInFile(row.number);
      const sharing = withEmail(email);
      const unaddressed = withName(names[at]).filter((row) => !email && !row.email && isFree(row));
      const record =
        holder ??
        sharing.find(
          (row) => isFree(row) && (row.sortName === names[at] || (!person.name && sharing.length === 1)),
        ) ??
        // Another number makes them another person, where nothing but the name is alike.
        unaddressed
          .filter((row) => !number || !row.number)
          .sort(
            (a, b) =>
              Number(b.phone === phone && b.address === address) -
              Number(a.phone === phone && a.address === address),
          )
          .find(
            (row) =>
              (row.phone ?? phone) === (phone ?? row.phone) &&
              (row.address ?? address) === (address ?? row.address),
          );
      if (record) claimed.add(record.id);
      const [alike] = record ? [] : [...sharing, ...withName(names[at])];
      return {
        id: record?.id,
        lookalike: alike && [alike.name, alike.number, alike.email].filter(Boolean).join(', '),
      };
    });
  };
}
