import type { Application, LogEntry } from '@rollbook/contract/applications';
import { valueInWords } from '@rollbook/contract/fields';
import { Card, Details, dotted, formatDay, formatInstant, Timeline, type TimelineEntry } from '@/ui';

// What the applicant and the approvers both see.

const EVENTS: Record<LogEntry['event'], (step: string) => TimelineEntry> = {
  submitted: () => ({ title: 'Application sent', state: 'done' }),
  info_requested: (step) => ({ title: `${step}: information requested`, state: 'paused' }),
  replied: () => ({ title: 'Reply sent', state: 'done' }),
  approved: (step) => ({ title: `${step}: approved`, state: 'done' }),
  rejected: (step) => ({ title: `${step}: rejected`, state: 'failed' }),
};

/** What has happened, and then the steps still to come. */
export function ApprovalTimeline({
  application: { log, steps, currentStep, status },
}: {
  application: Application;
}) {
  const past = log.map(({ event, step, by, at, note }) => ({
    ...EVENTS[event](steps[step - 1]?.name ?? ''),
    meta: dotted(by, formatInstant(at)),
    text: note,
  }));
  const ahead = (currentStep ? steps.slice(currentStep - 1) : []).map(
    ({ name, approverRole }, index): TimelineEntry =>
      index === 0
        ? {
            title: name,
            state: 'current',
            meta: `Waiting for ${status === 'info_requested' ? 'a reply' : approverRole}`,
          }
        : { title: name, meta: 'Still to come' },
  );
  return (
    <Card>
      <Timeline entries={[...past, ...ahead]} />
    </Card>
  );
}

export function Answers({ application: { category, questions, answers } }: { application: Application }) {
  const items = [
    { label: 'Category', value: category?.name ?? 'Not chosen yet' },
    ...questions.map((question) => ({
      label: question.label,
      value: valueInWords(question, answers, formatDay) || 'No answer',
    })),
  ];
  return (
    <Card>
      <Details items={items.map((item) => ({ ...item, fullWidth: true }))} />
    </Card>
  );
}
