import { members, type Activity } from '@rollbook/contract/members';
import { useList } from '@/platform/api';
import { Card, dotted, formatInstant, QueryView, Section, ShowMore, Skeleton, Text, Timeline } from '@/ui';

const toEntry = ({ action, actor, at, detail, changes }: Activity) => ({
  title: action,
  meta: dotted(actor, formatInstant(at)),
  text: [detail, ...changes.map(({ field, from, to }) => `${field}: ${from ?? 'empty'} → ${to ?? 'empty'}`)]
    .filter(Boolean)
    .join('\n'),
});

export function ActivityPanel({ id }: { id: string }) {
  const log = useList(members.activity, { id, limit: 10 });
  return (
    <Section title="Activity">
      <Card>
        <QueryView
          query={log}
          skeleton={<Skeleton blocks={[44]} />}
          empty={<Text color="muted">Nothing has happened yet.</Text>}
        >
          {(items) => <Timeline entries={items.map(toEntry)} />}
        </QueryView>
        <ShowMore list={log} />
      </Card>
    </Section>
  );
}
