import { DateTime, Info } from 'luxon';
import { Columns, Labelled, Select, type ControlProps } from '@/ui';

const numbered = (labels: string[]) =>
  labels.map((label, index) => ({ label, value: String(index + 1).padStart(2, '0') }));

/** Those that it has in every year. */
const daysOf = (month: string) =>
  numbered(
    Array.from({ length: DateTime.utc(2001, Number(month)).daysInMonth ?? 0 }, (_, day) => `${day + 1}`),
  );

/** A day and a month, as `MM-DD`. */
export function DayOfYearField({ value, onChange, ...labelling }: ControlProps<string>) {
  const [month = '01', day = '01'] = value?.split('-') ?? [];
  const nearestDayIn = (other: string) =>
    daysOf(other).findLast((option) => option.value <= day)?.value ?? day;
  return (
    <Labelled {...labelling}>
      <Columns minWidth={100} gap={8}>
        <Select
          hideLabel
          label={`${labelling.label}: day`}
          options={daysOf(month)}
          value={day}
          onChange={(chosen) => onChange(`${month}-${chosen}`)}
        />
        <Select
          hideLabel
          label={`${labelling.label}: month`}
          options={numbered(Info.months())}
          value={month}
          onChange={(chosen) => onChange(`${chosen}-${nearestDayIn(chosen)}`)}
        />
      </Columns>
    </Labelled>
  );
}
