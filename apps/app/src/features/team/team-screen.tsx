import { memberTopics } from '@rollbook/contract/members';
import type { Named } from '@rollbook/contract/schemas';
import { team, type Position, type Teammate } from '@rollbook/contract/team';
import Pencil from 'lucide-react-native/icons/pencil';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { ROLES, STATUSES } from '@/features/members/words';
import { refresh, useList, useLive } from '@/platform/api';
import { useBackTo, useCommunity } from '@/platform/community';
import {
  Button,
  Card,
  Icon,
  ListRow,
  NoAccess,
  QueryView,
  RowsCard,
  Screen,
  Section,
  Sheet,
  ShowMore,
  Skeleton,
  StatusPill,
  Text,
} from '@/ui';
import { InviteForm, RollSearch } from './add-teammate';
import { TeammateEditor } from './teammate-editor';
import { TwoStepRulePanel } from './two-step-rule-panel';
import { describeDuties } from './words';

export function TeamScreen() {
  const back = useBackTo('admin');
  // One sheet goes from finding or inviting someone to their duties, since iOS cannot open one while another closes.
  const [open, setOpen] = useState<'Add from the roll' | 'Invite someone' | Named>();
  const close = () => setOpen(undefined);
  useLive(memberTopics.roll, [team.list]);
  if (!useCommunity().can(team.list))
    return (
      <Screen title="Team" back={back}>
        <NoAccess />
      </Screen>
    );

  return (
    <Screen
      title="Team"
      back={back}
      onRefresh={refresh}
      actions={
        <>
          <Button label="Add from the roll" onPress={() => setOpen('Add from the roll')} />
          <Button
            kind="primary"
            icon={UserPlus}
            label="Invite someone"
            onPress={() => setOpen('Invite someone')}
          />
        </>
      }
    >
      <Teammates role="staff" onOpen={setOpen} />
      <Teammates role="faculty" onOpen={setOpen} />
      <TwoStepRulePanel />
      {open && (
        <Sheet title={typeof open === 'string' ? open : open.name} onClose={close}>
          {open === 'Add from the roll' && <RollSearch onChosen={setOpen} />}
          {open === 'Invite someone' && <InviteForm close={close} />}
          {typeof open === 'object' && <TeammateEditor id={open.id} close={close} />}
        </Sheet>
      )}
    </Screen>
  );
}

function Teammates({ role, onOpen }: { role: Position['role']; onOpen: (person: Named) => void }) {
  const list = useList(team.list, { role });
  return (
    <Section title={ROLES[role].label}>
      <QueryView
        query={list}
        skeleton={<Skeleton rows={2} />}
        empty={
          <Card>
            <Text color="muted">{`No ${role} yet. Invite someone, or add them from the roll.`}</Text>
          </Card>
        }
      >
        {(people) => (
          <RowsCard>
            {people.map((person) => (
              <ListRow
                key={person.id}
                person={person}
                subtitle={describeDuties(person)}
                trailing={
                  <>
                    <Hindrance {...person} />
                    <Icon icon={Pencil} size={16} />
                  </>
                }
                onPress={() => onOpen(person)}
              />
            ))}
          </RowsCard>
        )}
      </QueryView>
      <ShowMore list={list} />
    </Section>
  );
}

/** What keeps someone from their work, if anything does. */
function Hindrance({ status, hasAccount }: Teammate) {
  if (status === 'suspended') return <StatusPill {...STATUSES.suspended} />;
  return !hasAccount && <StatusPill label="Not joined" tone="warn" />;
}
