import { z } from 'zod';
import { FieldDefinition, FieldSettings, Key, type FieldKind } from './fields';
import { operations } from './operation';
import { pageOf } from './schemas';

export const MAX_FIELDS = 100;
export const MAX_CONDITIONS = 10;

/** The office keeps `record` fields. `profile` fields are the member's own, who decides who sees them. */
export const FieldScope = z.enum(['record', 'profile']);
export type FieldScope = z.infer<typeof FieldScope>;

export const MemberField = FieldDefinition.safeExtend({ scope: FieldScope });
export type MemberField = z.infer<typeof MemberField>;

/** What a filter may ask of each kind of field. `filled`, and `is` of a yes/no, take `yes` or `no`. */
export const FIELD_TESTS = {
  text: ['contains', 'is', 'filled'],
  longText: ['filled'],
  number: ['is', 'from', 'to', 'filled'],
  date: ['is', 'from', 'to', 'filled'],
  choice: ['is', 'filled'],
  choices: ['is', 'filled'],
  yesNo: ['is', 'filled'],
} as const satisfies Record<FieldKind, string[]>;
export type FieldTest = (typeof FIELD_TESTS)[FieldKind][number];

const FieldCondition = z
  .string()
  .max(400)
  .regex(/^\w+:(is|contains|from|to|filled):.+$/, 'Write it as field:test:value.');

/** A query string cannot tell one condition from a list of one. */
export const FieldConditions = z
  .union([FieldCondition, z.array(FieldCondition).max(MAX_CONDITIONS)])
  .describe('Conditions on record fields, such as `licence:filled:no` or `qualified:from:2020-01-01`.');

export const readConditions = (conditions: z.infer<typeof FieldConditions> = []) =>
  [conditions].flat().map((written) => {
    const [fieldId = '', test, ...value] = written.split(':');
    return { written, fieldId, test: test as FieldTest, value: value.join(':') };
  });

export const memberFields = operations('memberFields', {
  list: {
    method: 'GET',
    path: '/c/:slug/fields',
    summary: "The community's own record or profile fields, in order",
    input: z.object({ scope: FieldScope }),
    output: pageOf(MemberField),
  },
  create: {
    method: 'POST',
    path: '/c/:slug/fields',
    summary: 'Add a field to every record or profile',
    input: MemberField,
  },
  update: {
    method: 'PUT',
    path: '/c/:slug/fields/:id',
    summary: 'Change a field, in a way that the values it holds allow',
    input: FieldSettings,
  },
  reorder: {
    method: 'PUT',
    path: '/c/:slug/field-order',
    summary: 'Put fields in this order',
    input: z.object({ ids: z.array(Key).max(MAX_FIELDS) }),
  },
  remove: {
    method: 'DELETE',
    path: '/c/:slug/fields/:id',
    summary: 'Delete a field. One that is in use is refused, unless its values are to go too',
    input: z.object({ values: z.literal('delete').optional() }),
  },
});
