import { analytics, MAY_LEAVE, type AtRisk } from '@rollbook/contract/analytics';
import { communications } from '@rollbook/contract/announcements';
import { roll } from '@rollbook/contract/roll';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Send from 'lucide-react-native/icons/send';
import { useList, useRead, useWrite } from '@/platform/api';
import { useBackTo, useCommunity } from '@/platform/community';
import { ExportButton } from '@/platform/export-button';
import { Button, DataTable, dotted, EmptyState, formatDay, ListRow, Row, Screen, Text } from '@/ui';

const TITLE = 'Who may leave';

export function MayLeaveScreen() {
  const { path, can } = useCommunity();
  const list = useList(analytics.mayLeave, {});
  const hrefOf = ({ id }: AtRisk) => path('admin', 'members', id);
  return (
    <Screen
      title={TITLE}
      width="page"
      fill
      back={useBackTo('admin')}
      menu={<ExportButton operation={analytics.exportMayLeave} filter={{}} name={TITLE} />}
    >
      <Text variant="small" color="muted">
        {`Active members whose term ends within ${MAY_LEAVE.endsWithin} days, and who for ${MAY_LEAVE.quietFor} days have not posted, commented, reacted, watched a video, attended an event or studied.`}
      </Text>
      {list.data?.length ? (
        <Row wrap gap={8}>
          {can(communications.create) && <WriteButton />}
          <Button label="Open in Members" href={`${path('admin', 'members')}?risk=may_leave`} />
        </Row>
      ) : null}
      <DataTable
        label={TITLE}
        list={list}
        hrefOf={hrefOf}
        columns={[
          { title: 'Name', width: 150, cell: ({ name }) => name },
          { title: 'Term ends', width: 110, cell: ({ expiresOn }) => formatDay(expiresOn) },
          {
            title: 'Last took part',
            width: 140,
            yields: 1,
            cell: ({ tookPartOn }) => (tookPartOn ? formatDay(tookPartOn) : 'Never'),
          },
          {
            title: 'Reasons',
            width: 350,
            cell: ({ reasons }) => <Text variant="small">{dotted(...reasons)}</Text>,
          },
        ]}
        empty={<EmptyState icon={CircleCheck} title="Nobody looks likely to leave" />}
        renderItem={(member) => (
          <ListRow
            href={hrefOf(member)}
            title={member.name}
            subtitle={`Term ends ${formatDay(member.expiresOn)}`}
          >
            <Text variant="small">{dotted(...member.reasons)}</Text>
          </ListRow>
        )}
      />
    </Screen>
  );
}

/** Starts an announcement to the saved list of these members, and saves that list if nobody has yet. */
function WriteButton() {
  const { path } = useCommunity();
  const saved = useRead(roll.lists, {}).data?.items.find(({ view }) => Object.keys(view).join() === 'risk');
  const draft = useWrite(communications.create, {
    onDone: ({ id }) => router.push(path('admin', 'communications', id)),
  });
  const writeTo = ({ id }: { id: string }) =>
    draft.run({ title: 'Your membership', audience: { listId: id } });
  const { run: save, ...saving } = useWrite(roll.saveList, { onDone: writeTo });
  return (
    <Button
      kind="primary"
      icon={Send}
      label="Write to them"
      {...saving}
      busy={saving.busy || draft.busy}
      onPress={() => (saved ? writeTo(saved) : save({ name: TITLE, view: { risk: 'may_leave' } }))}
    />
  );
}
