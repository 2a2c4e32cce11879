import { invitations } from '@rollbook/contract/invitations';
import Send from 'lucide-react-native/icons/send';
import { BulkButton, type Selected } from '@/features/members/bulk/bulk-button';
import { useForm } from '@/platform/api';
import { Form, Text } from '@/ui';

export function InviteAction({ selection, count, clear }: Selected) {
  const form = useForm(invitations.inviteMany, { initial: { selection }, onDone: clear });
  return (
    <BulkButton label="Invite" icon={Send} count={count}>
      <Form form={form} submitLabel="Send invitations">
        <Text>Each is e-mailed a link that connects their record to an account.</Text>
        <Text variant="small" color="muted">
          Left out are those who have an account, an invitation that still works or no e-mail address, and
          those who have left. Only an owner invites staff and faculty.
        </Text>
      </Form>
    </BulkButton>
  );
}
