import { valueInWords, type FieldDefinition } from '@rollbook/contract/fields';
import type { ListedMember } from '@rollbook/contract/members';
import { roll, type RollView } from '@rollbook/contract/roll';
import Columns3 from 'lucide-react-native/icons/columns-3';
import { useState } from 'react';
import { useWrite } from '@/platform/api';
import { Button, CheckboxGroup, formatDay, Sheet, StatusPill, type TableColumn } from '@/ui';
import { PersonCell } from '../person-cell';
import { expiryOf, statusOf } from '../words';

type RollColumn = TableColumn<ListedMember, NonNullable<RollView['sort']>>;

export const USUAL_COLUMNS = 'number,status,category,chapter,joined,expiry';

const NAME: RollColumn = {
  title: 'Name',
  width: 200,
  sort: 'name',
  cell: (member) => <PersonCell person={member} />,
};

const BUILT_IN: Record<string, RollColumn> = {
  number: { title: 'Number', width: 110, isCode: true, cell: ({ number }) => number },
  status: { title: 'Status', width: 120, cell: (member) => <StatusPill {...statusOf(member)} /> },
  category: { title: 'Category', width: 150, cell: ({ category }) => category },
  chapter: { title: 'Chapter', width: 110, cell: ({ chapter }) => chapter },
  joined: {
    title: 'Joined',
    width: 115,
    sort: 'joined',
    cell: ({ joinedOn }) => joinedOn && formatDay(joinedOn),
  },
  expiry: { title: 'Expires', width: 115, sort: 'expiry', cell: expiryOf },
  email: { title: 'E-mail', width: 220, cell: ({ email }) => email },
  phone: { title: 'Phone', width: 150, cell: ({ phone }) => phone },
  address: { title: 'Address', width: 240, cell: ({ address }) => address?.replaceAll('\n', ', ') },
  account: { title: 'Has an account', width: 150, cell: ({ hasAccount }) => (hasAccount ? 'Yes' : 'No') },
};

const offered = (fields: FieldDefinition[]): [string, RollColumn][] => [
  ...Object.entries(BUILT_IN),
  ...fields.map((field): [string, RollColumn] => [
    `field.${field.id}`,
    { title: field.label, width: 160, cell: ({ values }) => valueInWords(field, values, formatDay) },
  ]),
];

/** Columns that someone chose never yield. */
const USUAL_YIELDING: Record<string, RollColumn['yields']> = { chapter: 1, joined: 2, category: 3 };

export const columnsOf = (keys: string, fields: FieldDefinition[], sort: RollView['sort']) => [
  NAME,
  ...offered(fields)
    .filter(([key]) => keys.split(',').includes(key))
    .map(([key, column]) =>
      keys === USUAL_COLUMNS && key !== sort ? { ...column, yields: USUAL_YIELDING[key] } : column,
    ),
];

interface ColumnsButtonProps {
  keys: string;
  fields: FieldDefinition[];
  onChange: (keys: string) => void;
}

export function ColumnsButton({ keys, fields, onChange }: ColumnsButtonProps) {
  const [isOpen, setOpen] = useState(false);
  const { run: remember, disabledBecause } = useWrite(roll.rememberColumns, { refreshes: [roll.choices] });
  function close() {
    setOpen(false);
    if (!disabledBecause) remember({ columns: keys });
  }
  return (
    <>
      <Button kind="quiet" icon={Columns3} label="Columns" onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title="Columns" onClose={close}>
          <CheckboxGroup
            label="Show beside the name"
            options={offered(fields).map(([value, { title }]) => ({ value, label: title }))}
            value={keys.split(',')}
            onChange={(chosen) => onChange(chosen.join() || 'none')}
          />
          <Button kind="primary" label="Done" onPress={close} />
        </Sheet>
      )}
    </>
  );
}
