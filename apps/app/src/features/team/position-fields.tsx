import { members } from '@rollbook/contract/members';
import type { Args } from '@rollbook/contract/operation';
import { Duty } from '@rollbook/contract/roles';
import type { team } from '@rollbook/contract/team';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useRead } from '@/platform/api';
import {
  Button,
  Checkbox,
  Column,
  Columns,
  DateField,
  IconButton,
  Labelled,
  namedOptions,
  RadioGroup,
  Row,
  RowsCard,
  Select,
  type ControlProps,
} from '@/ui';
import { DUTIES } from './words';

type Position = Omit<Args<typeof team.appoint>, 'id'>;
type Grant = NonNullable<Position['duties']>[number];

const ROLES = [
  { value: 'staff', label: 'Staff', hint: 'Work in the Admin Hub, by their duties' },
  { value: 'faculty', label: 'Faculty', hint: 'Teach, and decide the approval steps given to faculty' },
] as const;

interface PositionFieldsProps {
  role: Omit<ControlProps<Position['role']>, 'label'>;
  duties: Omit<ControlProps<Grant[]>, 'label'>;
}

export function PositionFields({ role, duties: { value, onChange: setGrants, error } }: PositionFieldsProps) {
  const grants = value ?? [];

  function changeRole(next: Position['role']) {
    role.onChange(next);
    if (next === 'faculty') setGrants([]);
  }

  return (
    <>
      <RadioGroup label="Role" options={ROLES} {...role} onChange={changeRole} />
      {role.value === 'staff' && (
        <Labelled label="Duties" error={error}>
          <RowsCard>
            {Duty.options.map((duty) => (
              <DutyChoice
                key={duty}
                duty={duty}
                grants={grants.filter((grant) => grant.duty === duty)}
                onChange={(changed) =>
                  setGrants([...grants.filter((grant) => grant.duty !== duty), ...changed])
                }
              />
            ))}
          </RowsCard>
        </Labelled>
      )}
    </>
  );
}

/** A duty that is held in several chapters has a grant for each. */
function DutyChoice({
  duty,
  grants,
  onChange,
}: {
  duty: Duty;
  grants: Grant[];
  onChange: (grants: Grant[]) => void;
}) {
  const allChapters = useRead(members.chapters, {}).data?.items ?? [];
  const chapters = duty === 'owner' ? [] : allChapters;
  const unused = chapters.find(({ id }) => grants.every(({ chapterId }) => chapterId && chapterId !== id));
  const limit = (grant: Grant, limits: Partial<Grant>) =>
    onChange(grants.map((other) => (other === grant ? { ...grant, ...limits } : other)));

  return (
    <Column role="group" aria-label={DUTIES[duty].label} paddingX={12}>
      <Checkbox
        {...DUTIES[duty]}
        value={grants.length > 0}
        onChange={(held) => onChange(held ? [{ duty }] : [])}
      />
      {grants.map((grant, index) => (
        <Row key={index} gap={4} paddingY={8} align="flex-end">
          <Column grow>
            <Columns gap={8} minWidth={180}>
              {chapters.length > 0 && (
                <Select
                  label="Chapter"
                  options={[{ value: '', label: 'All chapters' }, ...namedOptions(chapters)]}
                  value={grant.chapterId ?? ''}
                  onChange={(id) => limit(grant, { chapterId: id || null })}
                />
              )}
              <DateField
                label="Last day"
                optional
                value={grant.endsOn}
                onChange={(day) => limit(grant, { endsOn: day || null })}
              />
            </Columns>
          </Column>
          {grants.length > 1 && (
            <IconButton
              label="Remove this chapter"
              icon={X}
              onPress={() => onChange(grants.filter((other) => other !== grant))}
            />
          )}
        </Row>
      ))}
      {grants.length > 0 && unused && (
        <Row>
          <Button
            kind="quiet"
            icon={Plus}
            label="Another chapter"
            onPress={() => onChange([...grants, { duty, chapterId: unused.id }])}
          />
        </Row>
      )}
    </Column>
  );
}
