import { DAYS_TO_UNDO, imports, REMARKS, type Import, type Summary } from '@rollbook/contract/imports';
import { roll } from '@rollbook/contract/roll';
import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { z } from 'zod';
import { InviteForm } from '@/features/invitations/invite-action';
import { BulkProgress } from '@/features/members/bulk/bulk-progress';
import { formatPeople } from '@/features/members/words';
import { refresh, useRead, useWrite } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { useAddressState } from '@/platform/use-address-state';
import {
  Banner,
  Button,
  Card,
  ConfirmButton,
  Details,
  FigureRow,
  formatCount,
  goBack,
  Progress,
  QueryView,
  Row,
  Screen,
  SheetButton,
  Tabs,
  Text,
} from '@/ui';
import { Matches } from './matches';
import { Rows } from './rows';
import { describeCounts, STATES } from './words';

const POLL_MS = 500;
const View = z.object({ tab: z.enum(['result', 'columns']).default('result') });

export function ImportScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRead(imports.get, { id }, { save: false });
  return (
    <Screen
      title="Import"
      subtitle={query.data?.fileName}
      width="page"
      back={useCommunity().path('admin', 'imports')}
    >
      <QueryView query={query}>
        {(run) => (STATES[run.state].tone === 'accent' ? <Working {...run} /> : <Settled run={run} />)}
      </QueryView>
    </Screen>
  );
}

function Working({ id, state, done, total }: Import) {
  useRead(imports.get, { id }, { save: false, refetchInterval: POLL_MS });
  useEffect(() => () => void refresh(), []);
  const { label } = STATES[state];
  return (
    <Card>
      <Text weight="semibold">{`${label}…`}</Text>
      <Progress label={label} share={done / Math.max(total, 1)} />
      <Text variant="small" color="muted">
        {`${total > 0 ? `${done.toLocaleString()} of ${formatPeople(total)}` : 'Reading the file'}. It carries on if you leave.`}
      </Text>
    </Card>
  );
}

function Settled({ run }: { run: Import }) {
  const [{ tab }, change] = useAddressState(View);
  const { state, summary, obstacle, kept } = run;
  const showResult = () => change({ tab: 'result' });
  if (!summary) {
    return (
      <>
        <Banner tone="warn" title="Nothing has been imported" text={obstacle?.message}>
          <DiscardButton id={run.id} />
        </Banner>
        {(obstacle?.about !== 'file' || run.survey) && <Matches run={run} onDone={showResult} />}
      </>
    );
  }
  // Applying, or leaving the tab, would drop changes that are not rehearsed.
  const heading = (rehearse?: () => void) => (
    <>
      {rehearse ? (
        <Banner
          tone="warn"
          title="Your changes are not rehearsed yet"
          text="See what they do before you apply."
        >
          <Button kind="primary" label="Rehearse the changes" onPress={rehearse} />
        </Banner>
      ) : (
        <Ready id={run.id} summary={summary} />
      )}
      <Tabs
        tabs={[
          { value: 'result', label: 'What would happen' },
          { value: 'columns', label: 'How the file is read' },
        ]}
        value={tab}
        onChange={rehearse ?? ((next) => change({ tab: next }))}
      />
    </>
  );
  if (state === 'ready' && tab === 'columns')
    return <Matches run={run} heading={heading} onDone={showResult} />;
  return (
    <>
      {state === 'ready' && heading()}
      {state === 'applied' && <Applied id={run.id} summary={summary} />}
      {state === 'undone' && (
        <Banner
          tone={kept > 0 ? 'warn' : 'neutral'}
          title="The import is undone"
          text={`${kept > 0 ? `It left ${formatPeople(kept)} wholly or partly as they are; see why below. ` : ''}The categories, chapters and fields that it made are still there.`}
        />
      )}
      {state !== 'undone' && <Findings summary={summary} survey={run.survey} />}
      <Rows key={state} run={run} summary={summary} />
    </>
  );
}

function DiscardButton({ id }: { id: string }) {
  const { path } = useCommunity();
  const { run, ...state } = useWrite(imports.discard, {
    refreshes: [imports.list],
    onDone: () => goBack(path('admin', 'imports')),
  });
  return <Button label="Discard" {...state} onPress={() => run({ id })} />;
}

function Ready({ id, summary }: { id: string; summary: Summary }) {
  const { run, ...state } = useWrite(imports.apply);
  const { created, updated, refused } = summary.counts;
  const effect = `It adds ${formatPeople(created)} and changes ${updated > 0 ? updated.toLocaleString() : 'nobody'}.${refused > 0 ? ` It leaves out ${formatCount(refused, 'refused row')}.` : ''}`;
  return (
    <Banner
      title="Rehearsed. Nothing has changed yet"
      text={created + updated > 0 ? effect : 'This file would change nothing.'}
    >
      <DiscardButton id={id} />
      {created + updated > 0 && (
        <ConfirmButton
          kind="primary"
          label="Apply"
          question={{
            title: 'Apply this import?',
            text: `${effect} Nobody is written to, and the renewal run is switched off until you have looked at it. You can undo it for ${DAYS_TO_UNDO} days.`,
          }}
          {...state}
          onPress={() => run({ id })}
        />
      )}
    </Banner>
  );
}

const UNINVITED = { status: 'active', account: 'not_invited', address: 'known' } as const;
const OUT_OF_REACH = { ...UNINVITED, address: 'missing' } as const;

function Applied({ id, summary }: { id: string; summary: Summary }) {
  const { path, can } = useCommunity();
  const { run, ...state } = useWrite(imports.undo);
  const count = useRead(roll.count, UNINVITED).data?.count ?? 0;
  const outOfReach = useRead(roll.count, OUT_OF_REACH).data?.count ?? 0;
  return (
    <>
      <Banner tone="good" title="The import is applied" text={describeCounts(summary)} />
      <BulkProgress />
      {outOfReach > 0 && (
        <Banner
          tone="neutral"
          text={`${formatCount(outOfReach, 'active member has', 'active members have')} no e-mail address for an invitation.`}
        >
          <Button
            kind="quiet"
            label="See who"
            href={`${path('admin', 'members')}?${new URLSearchParams(OUT_OF_REACH).toString()}`}
          />
        </Banner>
      )}
      <Row wrap gap={8}>
        {count > 0 && (
          <SheetButton kind="primary" label={`Invite ${formatCount(count, 'active member')}`}>
            {(close) => <InviteForm selection={{ filter: UNINVITED }} clear={close} />}
          </SheetButton>
        )}
        <Button label="See the members" href={path('admin', 'members')} />
        {can({ id: 'dues.run' }) && <Button label="Check the renewal run" href={path('admin', 'renewals')} />}
        <ConfirmButton
          kind="danger"
          label="Undo"
          question={{
            title: 'Undo this import?',
            text: `It removes up to ${formatPeople(summary.counts.created)} and puts back what it changed. Anyone who has since signed in, paid or been edited stays.`,
          }}
          {...state}
          onPress={() => run({ id })}
        />
      </Row>
    </>
  );
}

function Findings({ summary, survey }: { summary: Summary; survey: Import['survey'] }) {
  const { money } = useCommunity();
  const leftOut =
    survey?.columns.filter(({ target, samples }) => target === 'skip' && samples.length > 0) ?? [];
  const items = [
    { label: 'New categories', value: summary.newCategories.join(', ') },
    { label: 'New chapters', value: summary.newChapters.join(', ') },
    { label: 'New fields', value: summary.newFields.join(', ') },
    { label: 'Balances owed', value: summary.owed > 0 && money(summary.owed) },
    { label: 'Sheet read', value: survey?.sheet },
    { label: 'Columns left out', value: leftOut.map(({ header }) => header).join(', ') },
  ].filter(({ value }) => value);
  if (items.length + summary.remarks.length === 0) return null;
  return (
    <Card gap={12}>
      {items.length > 0 && <Details minWidth={200} even items={items} />}
      {summary.remarks.map(({ remark, people }) => (
        <FigureRow key={remark} label={REMARKS[remark]} value={formatPeople(people)} />
      ))}
    </Card>
  );
}
