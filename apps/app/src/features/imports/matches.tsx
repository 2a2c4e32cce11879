import { imports, type Import, type Meaning, type Target } from '@rollbook/contract/imports';
import type { ReactNode } from 'react';
import { useForm } from '@/platform/api';
import {
  Card,
  Column,
  Columns,
  DateField,
  Field,
  Form,
  labelledOptions,
  RadioGroup,
  Section,
  Select,
  Switch,
  Text,
} from '@/ui';

const WORDS_SHOWN = 60;

const ENCODINGS = {
  'utf-8': 'Unicode',
  'windows-1252': 'Western European',
  'windows-1250': 'Central European',
  'windows-1251': 'Cyrillic',
  'windows-1253': 'Greek',
  'windows-1254': 'Turkish',
  'windows-1255': 'Hebrew',
  'windows-1256': 'Arabic',
  'windows-1257': 'Baltic',
  macintosh: 'Old Mac',
  'utf-16le': 'Excel’s Unicode text',
  shift_jis: 'Japanese',
  gb18030: 'Simplified Chinese',
  big5: 'Traditional Chinese',
  'euc-kr': 'Korean',
};

const ORDERS = {
  dmy: { label: 'Day first', hint: '01/02/2027 is 1 February.' },
  mdy: { label: 'Month first', hint: '01/02/2027 is January 2.' },
};

const MEANINGS: Record<Meaning, { label: string }> = {
  active: { label: 'Active' },
  expired: { label: 'Expired' },
  applicant: { label: 'Applicant' },
  suspended: { label: 'Suspended' },
  resigned: { label: 'Resigned' },
  died: { label: 'Deceased' },
  guest: { label: 'Guest' },
};

interface MatchesProps {
  run: Import;
  /** Gets the way to rehearse, while there are changes that have not been. */
  heading?: (rehearse: (() => void) | undefined) => ReactNode;
  onDone: () => void;
}

/** How the file is read: every guess that the importer made, to be changed. */
export const Matches = (props: MatchesProps) => (
  // A rehearsal can end before the screen has seen it begin, and its guesses must still replace the form.
  <MatchesForm key={JSON.stringify(props.run.survey)} {...props} />
);

function MatchesForm({ run: { id, settings, survey, obstacle, choices }, heading, onDone }: MatchesProps) {
  const { columns = [], statuses = [], categories = [], chapters = [] } = survey ?? {};
  const targets = survey?.columns.map(({ target }) => target as Target);
  const form = useForm(imports.rehearse, {
    initial: { id, ...settings, targets, statuses, categories, chapters },
    keepDraft: false,
    onDone,
  });
  const options = choices.map((choice) => ({ value: choice.id as Target, label: choice.name }));
  const encoding = (
    <Select
      label="Text encoding"
      hint="Afterwards, check that the names look right."
      options={Object.entries(ENCODINGS).map(([value, name]) => ({ value, label: `${name} (${value})` }))}
      {...form.field('encoding')}
    />
  );
  if (!survey) {
    return (
      <Form form={form} submitLabel="Rehearse again">
        {encoding}
      </Form>
    );
  }

  return (
    <Form form={form} submitLabel="Rehearse again">
      {heading?.(form.isDirty ? form.submit : undefined)}
      {(obstacle?.about === 'dates' || settings.dates) && (
        <RadioGroup label="Dates" options={labelledOptions(ORDERS)} {...form.field('dates')} />
      )}
      <Section title="Columns">
        <Card>
          {columns.map(({ header, samples }, at) =>
            samples.length === 0 ? null : (
              <Columns key={at} minWidth={240} gap={4}>
                <Column>
                  <Text weight="medium">{header}</Text>
                  <Text variant="small" color="muted" numberOfLines={1}>
                    {samples.join(' · ')}
                  </Text>
                </Column>
                <Select
                  label={`Column ${header}`}
                  hideLabel
                  options={options}
                  {...form.field(`targets.${at}`)}
                />
              </Columns>
            ),
          )}
        </Card>
      </Section>
      {statuses.length > 0 && (
        <Section title="What each status means">
          <Card>
            <Columns minWidth={220}>
              {statuses.slice(0, WORDS_SHOWN).map(({ word }, at) => (
                <Select
                  key={word}
                  label={`“${word}”`}
                  options={labelledOptions(MEANINGS)}
                  {...form.field(`statuses.${at}.meaning`)}
                />
              ))}
            </Columns>
          </Card>
        </Section>
      )}
      {(['categories', 'chapters'] as const).map(
        (kind) =>
          survey[kind].length > 0 && (
            <Section key={kind} title={`Your names for the ${kind}`}>
              <Card>
                <Text variant="small" color="muted">
                  A name that you have is used, and any other is made new.
                </Text>
                <Columns minWidth={220}>
                  {survey[kind].slice(0, WORDS_SHOWN).map(({ word }, at) => (
                    <Field key={word} label={`“${word}”`} {...form.field(`${kind}.${at}.name`)} />
                  ))}
                </Columns>
              </Card>
            </Section>
          ),
      )}
      <Section title="For rows that have none">
        <Card>
          <Columns minWidth={220}>
            <Field
              label="Category"
              optional
              hint="With an expiry too, guests become members."
              {...form.field('category')}
            />
            <DateField label="Expiry" optional {...form.field('expires')} />
          </Columns>
        </Card>
      </Section>
      {form.values.targets?.includes('balance') && (
        <Switch
          label="A balance is the renewal, where one is due"
          hint="They are then not billed for it again, and paying it renews them."
          {...form.field('balanceIsRenewal')}
        />
      )}
      {settings.encoding !== 'utf-8' && encoding}
    </Form>
  );
}
