import { memberFields } from '@rollbook/contract/member-fields';
import { onRecord, read, wholeList, write } from '#platform';
import { designsCategories } from '../access';
import { createField, deleteField, fieldsOf, reorderFields, updateField } from './definitions';

export const fieldRoutes = [
  read(memberFields.list, onRecord, async (ctx, { scope }) => wholeList(await fieldsOf(ctx, scope))),
  write(memberFields.create, designsCategories, createField),
  write(memberFields.update, designsCategories, updateField),
  write(memberFields.reorder, designsCategories, reorderFields),
  write(memberFields.remove, designsCategories, deleteField),
];
