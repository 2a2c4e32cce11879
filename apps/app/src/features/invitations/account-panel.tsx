import { invitations, type Invitation } from '@rollbook/contract/invitations';
import { memberTopics } from '@rollbook/contract/members';
import type { Named } from '@rollbook/contract/schemas';
import { useLive, useRead, useWrite } from '@/platform/api';
import {
  Button,
  Card,
  Column,
  ConfirmButton,
  CopyLink,
  formatInstant,
  QueryView,
  Row,
  Section,
  Skeleton,
  Text,
} from '@/ui';

const MAIL: Record<Invitation['mail'], string> = {
  'not set up': 'E-mail is not set up, so send them this link yourself.',
  'no address': 'They have no e-mail address, so give them this link yourself.',
  queued: 'This link is about to be e-mailed to them.',
  sent: 'This link was e-mailed to them.',
  failed: 'The e-mail could not be sent, so send them this link yourself.',
};

/** Which account holds a record, or how to invite one. */
export function AccountPanel({ person }: { person: Named }) {
  const claim = useRead(invitations.claim, { id: person.id }, { save: false });
  useLive(memberTopics.roll, [invitations.claim]);
  return (
    <Section title="Account">
      <Card gap={12}>
        <QueryView query={claim} skeleton={<Skeleton blocks={[44]} />}>
          {({ account, invitation, can }) => {
            if (can.invite) return <Invite id={person.id} invitation={invitation} />;
            if (!account)
              return <Text color="muted">No account yet. Only an owner can invite staff and faculty.</Text>;
            return (
              <Row gap={12}>
                <Column grow>
                  <Text>{account.name}</Text>
                  <Text selectable variant="small" color="muted">{`Signs in as ${account.email}`}</Text>
                </Column>
                {can.detach && <DetachButton person={person} email={account.email} />}
              </Row>
            );
          }}
        </QueryView>
      </Card>
    </Section>
  );
}

function Invite({ id, invitation }: { id: string; invitation: Invitation | null }) {
  const { run: invite, ...inviting } = useWrite(invitations.invite);
  const { run: withdraw, ...withdrawing } = useWrite(invitations.withdraw, {
    done: 'The link no longer works.',
  });
  if (!invitation?.url) {
    return (
      <Row gap={12}>
        <Text grow color="muted">
          {invitation
            ? `Their invitation expired on ${formatInstant(invitation.expiresAt)}.`
            : 'No account yet.'}
        </Text>
        <Button label={invitation ? 'Invite again' : 'Invite'} {...inviting} onPress={() => invite({ id })} />
      </Row>
    );
  }
  return (
    <>
      <Text>{MAIL[invitation.mail]}</Text>
      <CopyLink url={invitation.url} />
      <Text variant="small" color="muted">
        {`It works once, for whoever opens it, until ${formatInstant(invitation.expiresAt)}.`}
      </Text>
      <Row wrap gap={8}>
        <Button label="Replace link" {...inviting} onPress={() => invite({ id })} />
        <Button label="Withdraw" {...withdrawing} onPress={() => withdraw({ id })} />
      </Row>
    </>
  );
}

function DetachButton({ person: { id, name }, email }: { person: Named; email: string }) {
  const { run, ...state } = useWrite(invitations.detach, { done: 'The account is detached.' });
  const question = {
    title: 'Detach this account?',
    text: `${email} loses access to the record of ${name} at once. The record stays, and you can invite the right person to it.`,
  };
  return (
    <ConfirmButton kind="danger" label="Detach" question={question} {...state} onPress={() => run({ id })} />
  );
}
