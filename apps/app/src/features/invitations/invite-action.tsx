import { invitations } from '@rollbook/contract/invitations';
import Send from 'lucide-react-native/icons/send';
import { BulkButton, type Selected } from '@/features/members/bulk/bulk-button';
import { useForm } from '@/platform/api';
import { FormatButtons } from '@/platform/export-button';
import { Form, Section, Text } from '@/ui';

export function InviteAction(selected: Selected) {
  return (
    <BulkButton label="Invite" icon={Send} count={selected.count}>
      <InviteForm {...selected} />
    </BulkButton>
  );
}

export function InviteForm({ selection, clear }: Omit<Selected, 'count'>) {
  const form = useForm(invitations.inviteMany, { initial: { selection }, onDone: clear });
  return (
    <>
      <Form form={form} submitLabel="Send invitations" stacked>
        <Text>Each is e-mailed a link that connects their record to an account.</Text>
        <Text variant="small" color="muted">
          Left out are those who have an account or no e-mail address, were invited in the last day, or have
          left. Only an owner invites staff and faculty.
        </Text>
      </Form>
      <Section title="Or take the links for a mail merge">
        <FormatButtons operation={invitations.exportLinks} filter={{ selection }} name="Invitations" />
      </Section>
    </>
  );
}
