import { TodaysWork, useTasks } from '@/features/analytics/todays-work';
import { useCommunity } from '@/platform/community';
import { Button } from '@/ui';

/** Home lists applications by name, and says nothing while there is no other work. */
export function WorkPanel() {
  const tasks = useTasks();
  const others = tasks.data?.filter(({ id }) => id !== 'applications');
  const hub = <Button kind="quiet" label="Admin Hub" href={useCommunity().path('admin')} />;
  return others?.length ? <TodaysWork tasks={{ ...tasks, data: others }} action={hub} /> : null;
}
