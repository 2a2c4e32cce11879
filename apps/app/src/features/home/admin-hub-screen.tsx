import { TodaysWork, useTasks } from '@/features/analytics/todays-work';
import { useBackTo } from '@/platform/community';
import { useDestinations } from '@/shell/destinations';
import { Columns, ListRow, NoAccess, RowsCard, Screen, Section } from '@/ui';
import { SetupPanel } from './setup-panel';

const AllWork = () => <TodaysWork tasks={useTasks()} />;

export function AdminHubScreen() {
  const { adminGroups } = useDestinations();
  return (
    <Screen title="Admin Hub" width="page" back={useBackTo('home')}>
      {adminGroups.length === 0 ? <NoAccess /> : <AllWork />}
      <SetupPanel />
      <Columns minWidth={320} gap={24}>
        {adminGroups.map(({ title, destinations }) => (
          <Section key={title} title={title}>
            <RowsCard>
              {destinations.map(({ label, hint, icon, href }) => (
                <ListRow key={href} title={label} subtitle={hint} icon={icon} href={href} />
              ))}
            </RowsCard>
          </Section>
        ))}
      </Columns>
    </Screen>
  );
}
