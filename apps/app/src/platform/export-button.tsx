import type { ExportFormat } from '@rollbook/contract/exports';
import type { Args, Operation } from '@rollbook/contract/operation';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { Button, Column, IconButton, Sheet, Text, useWidth } from '@/ui';
import { useDownload } from './api';
import { useCommunity } from './community';

interface ExportProps<Op extends Operation> {
  operation: Op;
  filter: Omit<Args<Op>, 'format'>;
  /** Of the file. */
  name: string;
  kind?: 'quiet';
}

/** Saves all that a staff table shows with its filter. */
export function ExportButton<Op extends Operation & { transfer: 'download' }>(props: ExportProps<Op>) {
  const [isOpen, setOpen] = useState(false);
  const Opener = useWidth() === 'narrow' ? IconButton : Button;
  if (!useCommunity().can(props.operation)) return null;
  return (
    <>
      <Opener kind={props.kind} label="Export" icon={Download} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title="Export" onClose={() => setOpen(false)}>
          <Text>
            The file holds every row that your filter finds. The export is noted in your activity log.
          </Text>
          <FormatButtons {...props} />
        </Sheet>
      )}
    </>
  );
}

export function FormatButtons<Op extends Operation & { transfer: 'download' }>({
  operation,
  filter,
  name,
}: ExportProps<Op>) {
  const as = (format: ExportFormat) =>
    [operation, { ...filter, format } as unknown as Args<Op>, `${name}.${format}`] as const;
  return (
    <Column gap={8}>
      <Button icon={Download} label="Excel workbook" {...useDownload(...as('xlsx'))} />
      <Button icon={Download} label="CSV" {...useDownload(...as('csv'))} />
    </Column>
  );
}
