import { TodaysWork, useTasks } from '@/features/analytics/todays-work';

/** Home lists applications by name, and says nothing while there is no other work. */
export default function WorkPanel() {
  const tasks = useTasks();
  const others = tasks.data?.filter(({ id }) => id !== 'applications');
  return others?.length ? <TodaysWork tasks={{ ...tasks, data: others }} /> : null;
}
