import { z } from 'zod';
import { CalendarDate, Email, line, optionalLine, prose } from './schemas';

// Fields that a community defines for itself: the questions of an application, and those of records and profiles.

const MAX_OPTIONS = 300;
const MAX_TEXT = 5000;

export const FieldKind = z.enum(['text', 'longText', 'number', 'date', 'choice', 'choices', 'yesNo']);
export type FieldKind = z.infer<typeof FieldKind>;

export const hasOptions = (kind: FieldKind) => kind === 'choice' || kind === 'choices';

const WIDER: Partial<Record<FieldKind, FieldKind>> = { text: 'longText', choice: 'choices' };

/** Whether a field of this kind can hold every value of the other. */
export const holdsValuesOf = (kind: FieldKind, other: FieldKind) => kind === other || kind === WIDER[other];

/** Chosen by whoever defines the thing. It stays the same when the thing is reworded or moved. */
export const Key = z.string().regex(/^[a-z][a-zA-Z0-9]{0,39}$/, 'Use a letter, and then letters and digits.');

export const keyedList = <Item extends z.ZodType<{ id: string }>>(item: Item, max: number) =>
  z
    .array(item)
    .max(max)
    .refine((items) => new Set(items.map(({ id }) => id)).size === items.length, 'Give each its own id.');

export const FieldSettings = z
  .object({
    label: line(200),
    hint: optionalLine(300).default(''),
    kind: FieldKind,
    required: z.boolean().default(false),
    options: z
      .array(z.string())
      .overwrite((options) => [...new Set(options.map((option) => option.trim()).filter(Boolean))])
      .max(MAX_OPTIONS)
      .refine(
        (options) => options.every(({ length }) => length <= 200),
        'Use at most 200 characters for each.',
      )
      .default([]),
  })
  .refine(({ kind, options }) => !hasOptions(kind) || options.length >= 2, {
    path: ['options'],
    error: 'Give at least two options.',
  });

export const FieldDefinition = FieldSettings.safeExtend({ id: Key });
export type FieldDefinition = z.infer<typeof FieldDefinition>;

const NOT_A_WEBSITE = 'Enter a web address such as example.org.';

const FORMATS = {
  name: optionalLine(120),
  email: Email,
  phone: optionalLine(40).regex(/\p{Nd}/u, 'Enter a phone number.'),
  url: optionalLine(300)
    .overwrite((typed) => typed.replace(/^(https?:\/\/)?/i, (scheme) => scheme.toLowerCase() || 'https://'))
    .regex(/^https?:\/\/[^\s/@]+(\/\S*)?$/, NOT_A_WEBSITE)
    .pipe(z.url({ hostname: /[^.]\.[^.]/, error: NOT_A_WEBSITE })),
};

/** Some of Rollbook's own text fields hold one sort of text. */
export const FormattedField = FieldDefinition.safeExtend({ format: z.keyof(z.object(FORMATS)).optional() });
export type FormattedField = z.infer<typeof FormattedField>;

export const builtInField = (
  id: string,
  label: string,
  settings?: Partial<FormattedField>,
): FormattedField => ({
  id,
  label,
  kind: 'text',
  hint: '',
  required: false,
  options: [],
  ...settings,
});

export const FieldValue = z.union([
  z.string().max(MAX_TEXT),
  z.number(),
  z.boolean(),
  z.array(z.string().max(200)).max(MAX_OPTIONS),
]);
export type FieldValue = z.infer<typeof FieldValue>;

export const FieldValues = z.record(Key, FieldValue.optional()).describe("By each field's id.");
export type FieldValues = z.infer<typeof FieldValues>;

/** With a decimal point or a decimal comma. `1,500` is a different number in London and in Berlin, so it is refused. */
const TypedNumber = z
  .string('Enter a number.')
  .trim()
  .regex(/^-?\d{1,15}([.,]\d{1,15})?$/, 'Enter a number, such as 12 or 2.5.')
  .refine(
    (typed) => !/^-?[1-9]\d{0,2}[.,]\d{3}$/.test(typed),
    'Write thousands with no separator. If these are decimals, add a 0.',
  )
  .transform((typed) => Number(typed.replace(',', '.')));

function schemaOf({ kind, options, format }: FormattedField, given: FieldValue): z.ZodType<FieldValue> {
  switch (kind) {
    case 'text':
      return format ? FORMATS[format] : optionalLine(300);
    case 'longText':
      return prose(MAX_TEXT);
    case 'number':
      return typeof given === 'number' ? z.number() : TypedNumber;
    case 'date':
      return CalendarDate;
    case 'choice':
      return z.literal(options);
    case 'choices':
      return z
        .array(z.literal(options), 'Choose from the options.')
        .overwrite((chosen) => options.filter((option) => chosen.includes(option)));
    case 'yesNo':
      return z.boolean('Choose yes or no.');
  }
}

/** The value given for a field, unless it is blank. "No" and zero are answers. */
function valueOf(values: FieldValues, { id }: { id: string }) {
  const value = Object.hasOwn(values, id) ? values[id] : undefined;
  return String(value ?? '').trim() === '' ? undefined : value;
}

/** The values as they are stored, and a message for each wrong one. Blanks, and values of no field, are dropped. */
export function checkValues(fields: FieldDefinition[], given: FieldValues) {
  const values: FieldValues = {};
  const problems: [field: FieldDefinition, message: string][] = [];
  for (const field of fields) {
    const value = valueOf(given, field);
    const checked = value === undefined ? undefined : schemaOf(field, value).safeParse(value);
    if (checked?.success) values[field.id] = checked.data;
    else if (checked ?? field.required)
      problems.push([field, checked?.error.issues[0]?.message ?? 'This is required.']);
  }
  return { values, problems };
}

/** A field's value as a person reads it. Empty where there is none. */
export function valueInWords(
  field: Pick<FieldDefinition, 'id' | 'kind'>,
  values: FieldValues,
  formatDay: (day: string) => string,
): string {
  const value = valueOf(values, field) ?? '';
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (Array.isArray(value)) return value.join(', ');
  const day = field.kind === 'date' && CalendarDate.safeParse(value).data;
  return day ? formatDay(day) : String(value);
}
