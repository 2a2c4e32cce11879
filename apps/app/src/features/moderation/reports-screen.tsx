import { moderation, ReportFilter, reportsTopic, type Report } from '@rollbook/contract/moderation';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useList, useLive, useWrite } from '@/platform/api';
import { useBackTo, useCommunity } from '@/platform/community';
import { useAddressState } from '@/platform/use-address-state';
import {
  Avatar,
  Button,
  Card,
  CardList,
  Column,
  Details,
  dotted,
  EmptyState,
  formatCount,
  formatInstant,
  PictureGrid,
  Row,
  Screen,
  SheetButton,
  StatusPill,
  Tabs,
  Text,
} from '@/ui';
import { BannedWordsButton } from './banned-words';
import { DecisionForm } from './decision-form';

const TABS = [
  { value: 'open', label: 'Open' },
  { value: 'decided', label: 'Decided' },
] as const;

export function ReportsScreen() {
  const { can } = useCommunity();
  const [filter, setFilter] = useAddressState(ReportFilter);
  const list = useList(moderation.queue, filter, { save: false });
  useLive(reportsTopic, [moderation.queue]);
  return (
    <Screen
      title="Moderation"
      fill
      back={useBackTo('admin')}
      actions={can(moderation.banWords) && <BannedWordsButton />}
    >
      <Tabs tabs={TABS} value={filter.status} onChange={(status) => setFilter({ status })} />
      <CardList
        list={list}
        renderItem={(report) => <ReportCard key={report.id} report={report} />}
        empty={
          <EmptyState
            icon={ShieldCheck}
            title={`No ${filter.status} reports`}
            text="Members can report a post, a comment, a message or a person."
          />
        }
      />
    </Screen>
  );
}

function ReportCard({ report }: { report: Report }) {
  const { author, kind, decision, mutedUntil } = report;
  const outcome =
    decision &&
    (dotted(
      decision.remove && 'Removed',
      decision.muteDays > 0 && `Muted for ${formatCount(decision.muteDays, 'day')}`,
    ) ||
      'Dismissed');
  const { run: unmute, ...unmuting } = useWrite(moderation.unmute, {
    done: `${author.name} can write again.`,
  });
  return (
    <Card>
      <Row gap={12}>
        <Avatar name={author.name} picture={author.photo} />
        <Text grow weight="semibold">
          {author.name}
        </Text>
        <StatusPill label={kind} tone="neutral" />
      </Row>
      {report.excerpt ? (
        <Card background="surface" padding={12}>
          <Text selectable align="auto">
            {report.excerpt}
          </Text>
        </Card>
      ) : null}
      <PictureGrid pictures={report.images.map((image) => ({ ...image, alt: '' }))} />
      <Details
        minWidth={240}
        items={[
          { label: 'Reported', value: <Said by={report.reporter} {...report} /> },
          { label: outcome ?? '', value: decision && <Said {...decision} /> },
        ]}
      />
      <Row wrap gap={8} align="flex-start">
        {!decision &&
          (['Dismiss', ...(report.can.remove ? (['Remove'] as const) : []), 'Mute'] as const).map(
            (action) => (
              <SheetButton key={action} label={action} kind={action === 'Dismiss' ? 'secondary' : 'danger'}>
                {(close) => <DecisionForm report={report} action={action} close={close} />}
              </SheetButton>
            ),
          )}
        {mutedUntil ? (
          <Button label="Lift the mute" {...unmuting} onPress={() => unmute({ id: author.id })} />
        ) : null}
        {report.link ? <Button kind="quiet" label="See it in place" href={report.link} /> : null}
      </Row>
    </Card>
  );
}

function Said({ reason, by, at }: { reason: string; by: string; at: string }) {
  return (
    <Column>
      <Text>{reason}</Text>
      <Text variant="small" color="muted">
        {dotted(by, formatInstant(at))}
      </Text>
    </Column>
  );
}
