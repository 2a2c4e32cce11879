import { ENTRY_NAMES, METHOD_NAMES, payments, type BillDetail } from '@rollbook/contract/payments';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useDownload } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import {
  Button,
  Card,
  Column,
  Details,
  Divider,
  dotted,
  FigureRow,
  formatDay,
  Row,
  RowsCard,
  Section,
  StatusPill,
  Text,
} from '@/ui';
import { STATUSES } from './words';

export type Entry = BillDetail['entries'][number];

export function BillFace({ bill }: { bill: BillDetail }) {
  const { money } = useCommunity();
  const { balance, amount, lines, tax } = bill;
  return (
    <Card>
      <Row gap={12} align="flex-start">
        <Column grow>
          <Text variant="caption" color="muted">
            {balance > 0 ? 'To pay' : balance < 0 ? 'To be refunded' : 'Total'}
          </Text>
          <Text variant="display">{money(Math.abs(balance) || amount)}</Text>
        </Column>
        <StatusPill {...STATUSES[bill.status]} />
      </Row>
      <Details
        minWidth={96}
        items={[
          { label: 'To', value: bill.payer.name },
          { label: 'Issued', value: formatDay(bill.issuedOn) },
          { label: 'Due by', value: formatDay(bill.dueOn) },
        ]}
      />
      <Divider />
      <Column gap={8}>
        {lines.map((line, index) => (
          <FigureRow key={index} label={line.description} value={money(line.total)} />
        ))}
        {tax > 0 && (
          <FigureRow label={`Of which ${bill.taxName} at ${lines[0]?.taxPercent ?? 0}%`} value={money(tax)} />
        )}
        {(lines.length > 1 || tax > 0) && <FigureRow isTotal label="Total" value={money(amount)} />}
      </Column>
    </Card>
  );
}

export function History({
  bill,
  actionsFor,
}: {
  bill: BillDetail;
  actionsFor?: (entry: Entry) => ReactNode;
}) {
  const { money } = useCommunity();
  return (
    <Section title="History">
      <RowsCard>
        {bill.entries.map((entry) => (
          <Column key={entry.id} paddingX={16} paddingY={12} gap={4}>
            <FigureRow isTotal label={ENTRY_NAMES[entry.kind]} value={money(entry.amount)} />
            <Text variant="small" color="muted">
              {dotted(
                formatDay(entry.on),
                entry.method && METHOD_NAMES[entry.method],
                entry.reference,
                entry.reason,
                entry.by && `by ${entry.by}`,
              )}
            </Text>
            <Row wrap gap={8} style={{ marginTop: 4 }}>
              {(entry.kind === 'bill' || entry.hasPdf) && <PdfButton bill={bill} entry={entry} />}
              {actionsFor?.(entry)}
            </Row>
          </Column>
        ))}
      </RowsCard>
    </Section>
  );
}

function PdfButton({ bill: { id, number }, entry }: { bill: BillDetail; entry: Entry }) {
  const name = entry.kind === 'receipt' ? 'Receipt' : ENTRY_NAMES[entry.kind];
  const [entryId, file] = entry.hasPdf
    ? [entry.id, `${name} for bill ${number}`]
    : [undefined, `Bill ${number}`];
  return (
    <Button
      icon={Download}
      label={`${name} (PDF)`}
      {...useDownload(payments.pdf, { id, entryId }, `${file}.pdf`)}
    />
  );
}
