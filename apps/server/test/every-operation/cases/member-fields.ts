import { memberFields } from '@rollbook/contract/member-fields';
import { ON_RECORD } from '../personas';

const allowed = ['owner', 'membership'];
let made = 0;
const newField = () => ({ id: `field${++made}`, label: `Field ${made}`, kind: 'text', scope: 'record' });

async function aField({ owner }) {
  const field = newField();
  await owner.call(memberFields.create, field);
  return field;
}

export const cases = [
  { operation: memberFields.list, allowed: ON_RECORD, input: () => ({ scope: 'record' }) },
  { operation: memberFields.create, allowed, input: newField },
  { operation: memberFields.update, allowed, input: aField },
  { operation: memberFields.reorder, allowed, input: () => ({ ids: ['permit'] }) },
  { operation: memberFields.remove, allowed, input: aField },
];
