import { team, type Teammate } from '@rollbook/contract/team';
import { AccountPanel } from '@/features/invitations/account-panel';
import { useForm, useRead, useWrite } from '@/platform/api';
import { ConfirmButton, Divider, Form, QueryView } from '@/ui';
import { PositionFields } from './position-fields';
import { describeDuties } from './words';

interface Editing {
  person: Teammate;
  close: () => void;
}

export function TeammateEditor({ id, close }: { id: string; close: () => void }) {
  return (
    <QueryView query={useRead(team.get, { id }, { save: false })}>
      {(person) => (
        <>
          {(person.hasAccount || person.role !== 'member') && <AccountPanel person={person} />}
          {/* The key starts the form again if it opened on a copy that another owner has since changed. */}
          <PositionForm key={person.role + describeDuties(person)} person={person} close={close} />
          {person.role !== 'member' && (
            <>
              <Divider />
              <RemoveButton person={person} close={close} />
            </>
          )}
        </>
      )}
    </QueryView>
  );
}

function PositionForm({ person: { id, name, role, duties, hasAccount }, close }: Editing) {
  const isNew = role === 'member';
  const form = useForm(team.appoint, {
    initial: { id, role: isNew ? 'staff' : role, duties },
    done: isNew ? `${name} is ${hasAccount ? 'on' : 'invited to'} the team.` : 'The changes are saved.',
    // It stays open where there is now a link to pass on.
    onDone: isNew && !hasAccount ? undefined : close,
  });
  return (
    <Form form={form} submitLabel={isNew ? 'Add to the team' : 'Save'}>
      <PositionFields role={form.field('role')} duties={form.field('duties')} />
    </Form>
  );
}

function RemoveButton({ person: { id, name }, close }: Editing) {
  const { run, ...state } = useWrite(team.remove, { done: `${name} is off the team.`, onDone: close });
  const question = {
    title: `Remove ${name} from the team?`,
    text: 'Their role and duties end at once. Their record and any membership stay.',
  };
  return (
    <ConfirmButton
      kind="danger"
      label="Remove from the team"
      question={question}
      {...state}
      onPress={() => run({ id })}
    />
  );
}
