import { phaseOf, type LearningNews, type NextStep } from '@rollbook/contract/next-step';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Video from 'lucide-react-native/icons/video';
import { useNow } from '@/platform/use-now';
import { dotted, formatInstant, ListRow, RowsCard, Section, StatusPill, type Status } from '@/ui';

export const LIVE: Status = { label: 'Live now', tone: 'good' };

const STEPS: Record<NextStep['kind'], { before: string; after?: Status }> = {
  lesson: { before: 'Available from' },
  activity: { before: 'Due', after: { label: 'Overdue', tone: 'bad' } },
  class: { before: 'Starts', after: LIVE },
};

export function NextStepPanel({ step }: { step: NextStep | null }) {
  const now = useNow();
  if (!step) return null;
  const { kind, title, course, at, link } = step;
  const status = at !== null && at <= now && STEPS[kind].after;
  return (
    <Section title="Your next step">
      <RowsCard>
        <ListRow
          icon={kind === 'class' ? Video : GraduationCap}
          title={title}
          subtitle={dotted(course, at !== null && now < at && `${STEPS[kind].before} ${formatInstant(at)}`)}
          trailing={status && <StatusPill {...status} />}
          href={link}
        />
      </RowsCard>
    </Section>
  );
}

export function LearningPanels({ nextStep, classes }: LearningNews) {
  const now = useNow();
  const ahead = classes.filter((liveClass) => phaseOf(liveClass, now) !== 'ended');
  const isOver = classes.some((liveClass) => liveClass.link === nextStep?.link && !ahead.includes(liveClass));
  const others = ahead.filter(({ link }) => link !== nextStep?.link);
  return (
    <>
      {!isOver && <NextStepPanel step={nextStep} />}
      {others.length > 0 && (
        <Section title="Upcoming classes">
          <RowsCard>
            {others.map((liveClass) => (
              <ListRow
                key={liveClass.id}
                icon={Video}
                title={liveClass.title}
                subtitle={dotted(liveClass.course, formatInstant(liveClass.startsAt))}
                trailing={phaseOf(liveClass, now) === 'live' && <StatusPill {...LIVE} />}
                href={liveClass.link}
              />
            ))}
          </RowsCard>
        </Section>
      )}
    </>
  );
}
