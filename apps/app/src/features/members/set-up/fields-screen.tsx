import { memberFields, type FieldScope, type MemberField } from '@rollbook/contract/member-fields';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { refresh, useRead, useWrite } from '@/platform/api';
import { useBackTo, useCommunity } from '@/platform/community';
import {
  Card,
  dotted,
  Icon,
  ListRow,
  NoAccess,
  QueryView,
  ReorderButtons,
  RowsCard,
  Screen,
  Section,
  Sheet,
  SheetButton,
  Skeleton,
  Text,
} from '@/ui';
import { FIELD_KINDS } from '../field-definition-editor';
import { EditFieldForm, NewFieldForm } from './field-forms';

const SCOPES = {
  record: {
    title: 'Record fields',
    about:
      'What the office keeps, such as a licence number. The member can read it, and staff can filter the roll by it.',
  },
  profile: {
    title: 'Profile fields',
    about: 'What members say about themselves, such as their interests. Each decides who sees it.',
  },
};

export function FieldsScreen() {
  const mayDesign = useCommunity().can(memberFields.create);
  return (
    <Screen title="Fields" back={useBackTo('admin')} onRefresh={refresh}>
      {mayDesign ? (
        <>
          <FieldList scope="record" />
          <FieldList scope="profile" />
        </>
      ) : (
        <NoAccess />
      )}
    </Screen>
  );
}

function FieldList({ scope }: { scope: FieldScope }) {
  const query = useRead(memberFields.list, { scope });
  const [editing, setEditing] = useState<MemberField>();
  const { run: reorder } = useWrite(memberFields.reorder);
  const stopEditing = () => setEditing(undefined);
  return (
    <Section
      title={SCOPES[scope].title}
      action={
        <SheetButton kind="quiet" icon={Plus} label={`Add a ${scope} field`}>
          {(close) => <NewFieldForm scope={scope} close={close} />}
        </SheetButton>
      }
    >
      <Text variant="small" color="muted">
        {SCOPES[scope].about}
      </Text>
      <QueryView
        query={query}
        skeleton={<Skeleton blocks={[56]} />}
        empty={
          <Card>
            <Text color="muted">None of your own yet.</Text>
          </Card>
        }
      >
        {({ items: fields }) => (
          <RowsCard>
            {fields.map((field, at) => (
              <ListRow
                key={field.id}
                title={field.label}
                subtitle={dotted(FIELD_KINDS[field.kind].label, field.required && 'Required')}
                onPress={() => setEditing(field)}
                trailing={<Icon icon={Pencil} size={16} />}
                actions={
                  <ReorderButtons
                    name={field.label}
                    items={fields.map(({ id }) => id)}
                    at={at}
                    onChange={(ids) => reorder({ ids })}
                  />
                }
              />
            ))}
          </RowsCard>
        )}
      </QueryView>
      {editing && (
        <Sheet title="Edit field" onClose={stopEditing}>
          <EditFieldForm field={editing} close={stopEditing} />
        </Sheet>
      )}
    </Section>
  );
}
