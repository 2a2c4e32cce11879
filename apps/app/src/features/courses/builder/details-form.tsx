import { members } from '@rollbook/contract/members';
import { teaching, type CoursePlan } from '@rollbook/contract/teaching';
import { AwardsField } from '@/features/credits/awards-field';
import { useForm, useRead } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { CheckboxGroup, Column, Columns, Field, Form, MoneyField, namedOptions } from '@/ui';

const IS_ARCHIVED = 'An archived course cannot change.';

export function DetailsForm({ plan }: { plan: CoursePlan }) {
  const { id: courseId, title, summary, description, terms, price, categoryIds, facultyIds } = plan;
  const { currency } = useCommunity().community;
  const categories = useRead(members.categories, {}).data?.items;
  const teachers = useRead(teaching.teachers, {}).data?.items ?? plan.faculty;
  const form = useForm(teaching.update, {
    initial: {
      courseId,
      title,
      summary,
      description,
      terms,
      price,
      categoryIds,
      facultyIds,
      credits: plan.credits,
    },
    done: 'The details are saved.',
  });
  const fee = form.field('price');
  return (
    <Form form={plan.can.edit ? form : { ...form, disabledBecause: IS_ARCHIVED }} submitLabel="Save">
      <Columns minWidth={320} gap={24}>
        <Column gap={16}>
          <Field label="Title" {...form.field('title')} />
          <Field
            label="Summary"
            optional
            hint="One line, shown in the list of courses."
            {...form.field('summary')}
          />
          <Field label="Description" kind="multiline" optional {...form.field('description')} />
          <Field
            label="Terms"
            kind="multiline"
            hint="Learners accept these to enrol. Each keeps the wording that they accepted."
            {...form.field('terms')}
          />
        </Column>
        <Column gap={16}>
          <MoneyField
            label="Price"
            hint="Above 0, enrolling raises a bill, and the course opens once that is settled."
            currency={currency}
            {...fee}
            onChange={(amount) => fee.onChange(amount as number)}
          />
          <AwardsField label="Credits on completion" optional {...form.field('credits')} />
          <CheckboxGroup
            label="Who may enrol"
            hint="With none ticked, every member."
            options={namedOptions(categories)}
            {...form.field('categoryIds')}
          />
          <CheckboxGroup
            label="Faculty"
            hint="They build the course and follow its learners."
            options={namedOptions(teachers)}
            {...form.field('facultyIds')}
          />
        </Column>
      </Columns>
    </Form>
  );
}
