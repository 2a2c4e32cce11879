import { dues, type CategoryPlan } from '@rollbook/contract/dues';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { useRead } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { dotted, ListRow, QueryView, RowsCard, Section, SheetButton, Skeleton, Text } from '@/ui';
import { PlanForm } from './plan-form';
import { describePeriod, describePricing, describeRollover } from './words';

export function PlanPanel({ categoryId }: { categoryId: string }) {
  const plans = useRead(dues.plans, {});
  const found = plans.data?.items.find((item) => item.categoryId === categoryId);
  return (
    <Section title="Term and price">
      <RowsCard>
        <QueryView query={{ ...plans, data: found }} skeleton={<Skeleton blocks={[52]} />}>
          {(plan) => <PlanRow plan={plan} />}
        </QueryView>
      </RowsCard>
    </Section>
  );
}

export function PlanRow({ plan, isNamed }: { plan: CategoryPlan; isNamed?: boolean }) {
  const rollover = describeRollover(plan.period);
  return (
    <ListRow
      icon={isNamed ? undefined : CalendarRange}
      title={isNamed ? plan.category : describePeriod(plan.period)}
      subtitle={dotted(isNamed && describePeriod(plan.period), describePricing(plan, useCommunity().money))}
      actions={
        <SheetButton
          kind="quiet"
          label="Change"
          aria-label={`Change the plan of ${plan.category}`}
          title={plan.category}
        >
          {(close) => <PlanForm plan={plan} close={close} />}
        </SheetButton>
      }
    >
      {rollover ? (
        <Text variant="small" color="muted">
          {rollover}
        </Text>
      ) : null}
    </ListRow>
  );
}
