import { credits, type Requirement } from '@rollbook/contract/credits';
import type { Named } from '@rollbook/contract/schemas';
import Plus from 'lucide-react-native/icons/plus';
import { useForm, useRead, useWrite } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import {
  Card,
  Columns,
  DateField,
  Field,
  Form,
  formatCount,
  IntegerField,
  ListRow,
  NoAccess,
  QueryView,
  RowsCard,
  Screen,
  Section,
  SheetButton,
  Text,
} from '@/ui';
import { AwardsField } from '../awards-field';

function describe(requirement: Requirement | null, kinds: Named[]) {
  if (!requirement) return 'No requirement';
  const needs = requirement.needs.map(({ kindId, hours }) => {
    const kind = kinds.find(({ id }) => id === kindId);
    return `${formatCount(hours, 'hour')} ${kind ? `of ${kind.name}` : 'in all'}`;
  });
  return `${needs.join(', ')}, every ${requirement.years > 1 ? formatCount(requirement.years, 'year') : 'year'}`;
}

export function RequirementsScreen() {
  const { path, can } = useCommunity();
  return (
    <Screen title="Requirements" back={path('admin', 'credits')}>
      <QueryView query={useRead(credits.scheme, {})}>
        {({ kinds, categories, statement }) =>
          can(credits.createKind) ? (
            <>
              <Section
                title="Kinds of credit"
                action={
                  <SheetButton kind="quiet" icon={Plus} label="Add a kind">
                    {(close) => <NewKindForm close={close} />}
                  </SheetButton>
                }
              >
                <RowsCard>
                  {kinds.length === 0 && (
                    <ListRow
                      title="None yet"
                      subtitle="Add one, such as CPD or Ethics. Courses and events can then give it."
                    />
                  )}
                  {kinds.map((kind) => (
                    <ListRow
                      key={kind.id}
                      title={kind.name}
                      actions={
                        <SheetButton
                          kind="quiet"
                          label="Edit"
                          aria-label={`Edit ${kind.name}`}
                          title={kind.name}
                        >
                          {(close) => <KindForm kind={kind} close={close} />}
                        </SheetButton>
                      }
                    />
                  ))}
                </RowsCard>
              </Section>
              {kinds.length > 0 && (
                <Section title="What each category must earn">
                  <RowsCard>
                    {categories.map(({ id, name, requirement }) => (
                      <ListRow
                        key={id}
                        title={name}
                        subtitle={describe(requirement, kinds)}
                        actions={
                          <SheetButton
                            kind="quiet"
                            label="Change"
                            aria-label={`Change the requirement of ${name}`}
                            title={name}
                          >
                            {(close) => <RequirementForm categoryId={id} saved={requirement} close={close} />}
                          </SheetButton>
                        }
                      />
                    ))}
                  </RowsCard>
                </Section>
              )}
              <StatementForm statement={statement} />
            </>
          ) : (
            <NoAccess />
          )
        }
      </QueryView>
    </Screen>
  );
}

function NewKindForm({ close }: { close: () => void }) {
  const form = useForm(credits.createKind, { initial: {}, onDone: close });
  return (
    <Form form={form} submitLabel="Add">
      <Field label="Name" autoFocus {...form.field('name')} />
    </Form>
  );
}

function KindForm({ kind, close }: { kind: Named; close: () => void }) {
  const form = useForm(credits.renameKind, { initial: kind, onDone: close });
  const { run: remove, ...removing } = useWrite(credits.removeKind, { done: `${kind.name} is deleted.` });
  return (
    <Form
      form={form}
      submitLabel="Save"
      secondary={{ kind: 'danger', label: 'Delete', ...removing, onPress: () => remove({ id: kind.id }) }}
    >
      <Field label="Name" {...form.field('name')} />
    </Form>
  );
}

function RequirementForm({
  categoryId,
  saved,
  close,
}: {
  categoryId: string;
  saved: Requirement | null;
  close: () => void;
}) {
  const initial = {
    categoryId,
    years: 1,
    startsOn: `${new Date().getFullYear()}-01-01`,
    needs: [],
    ...saved,
  };
  const form = useForm(credits.setRequirement, { initial, done: 'Saved.', onDone: close });
  return (
    <Form form={form} submitLabel="Save the requirement">
      <AwardsField
        label="In each cycle"
        hint="Leave them all empty for no requirement."
        withTotal
        {...form.field('needs')}
      />
      <Columns minWidth={150}>
        <IntegerField label="Years in a cycle" {...form.field('years')} />
        <DateField label="A cycle starts on" {...form.field('startsOn')} />
      </Columns>
      <Text variant="small" color="muted">
        Someone is on track while they keep pace with the months of the cycle that have passed.
      </Text>
    </Form>
  );
}

function StatementForm({ statement }: { statement: string }) {
  const form = useForm(credits.setStatement, {
    initial: { statement },
    done: 'Saved. Certificates that exist keep their words.',
  });
  return (
    <Card>
      <Form form={form} submitLabel="Save">
        <Field
          label="Accreditation statement"
          kind="multiline"
          optional
          hint="Printed on transcripts, and on certificates that carry credits."
          {...form.field('statement')}
        />
      </Form>
    </Card>
  );
}
