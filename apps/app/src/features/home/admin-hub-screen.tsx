import { TodaysWork, useTasks } from '@/features/analytics/todays-work';
import { useBackTo } from '@/platform/community';
import { useDestinations } from '@/shell/destinations';
import { Column, Columns, ListRow, NoAccess, RowsCard, Screen, Section } from '@/ui';
import { SetupPanel } from './setup-panel';

const AllWork = () => <TodaysWork tasks={useTasks()} />;

export function AdminHubScreen() {
  const { adminGroups } = useDestinations();
  const sections = adminGroups.map(({ title, destinations }) => (
    <Section key={title} title={title}>
      <RowsCard>
        {destinations.map(({ label, hint, icon, href }) => (
          <ListRow key={href} title={label} subtitle={hint} icon={icon} href={href} />
        ))}
      </RowsCard>
    </Section>
  ));
  const half = Math.floor(sections.length / 2);
  return (
    <Screen title="Admin Hub" width="page" back={useBackTo('home')}>
      {sections.length === 0 ? (
        <NoAccess />
      ) : (
        <Columns minWidth={300} gap={24}>
          <Column gap={24}>
            <AllWork />
            <SetupPanel />
            {sections.slice(0, half)}
          </Column>
          <Column gap={24}>{sections.slice(half)}</Column>
        </Columns>
      )}
    </Screen>
  );
}
