import type { Ratings, Steps } from '@rollbook/contract/courses';
import { Column, Progress, Row, Text } from '@/ui';
import { Stars } from '@/ui/display/stars';
import { describeRatings, describeSteps } from './words';

/** Steps are lessons and coursework. `isBrief` leaves the word to a table's header. */
export function StepsBar({ steps, isBrief }: { steps: Steps; isBrief?: boolean }) {
  const unit = steps.total === 1 ? 'step' : 'steps';
  return (
    <Row gap={12} style={{ flexGrow: 1 }}>
      <Column grow>
        <Progress label="Progress" share={steps.total > 0 ? steps.done / steps.total : 0} />
      </Column>
      <Text variant="caption">{isBrief ? describeSteps(steps) : `${describeSteps(steps)} ${unit}`}</Text>
    </Row>
  );
}

export function RatingsLine({ ratings }: { ratings: Ratings }) {
  if (ratings.average === null) return null;
  return (
    <Row gap={8}>
      <Stars value={ratings.average} />
      <Text variant="small" color="muted">
        {describeRatings(ratings)}
      </Text>
    </Row>
  );
}
