import { directory } from '@rollbook/contract/profiles';
import { useRead, useWrite } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { Card, Section, Switch } from '@/ui';

/** For the record of a member who has no account, and so cannot opt out by themselves. */
export function ListingPanel({ id }: { id: string }) {
  const { data } = useRead(directory.listing, { id }, { enabled: useCommunity().can(directory.listing) });
  const { run: save } = useWrite(directory.setListing);
  if (!data?.can.change) return null;
  return (
    <Section title="Directory">
      <Card paddingY={8}>
        <Switch
          label="Listed in the directory"
          hint="Turn this off if they ask. Once they can sign in, they decide for themselves."
          value={data.listed}
          onChange={(listed) => save({ id, listed })}
        />
      </Card>
    </Section>
  );
}
