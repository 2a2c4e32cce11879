import { books } from '@rollbook/contract/books';
import { sumOf } from '@rollbook/contract/money';
import { Method, METHOD_NAMES } from '@rollbook/contract/payments';
import Banknote from 'lucide-react-native/icons/banknote';
import { useState } from 'react';
import { useList, useRead } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { ExportButton } from '@/platform/export-button';
import {
  Button,
  Card,
  Column,
  Columns,
  dotted,
  EmptyState,
  Figure,
  formatDay,
  ListRow,
  PeriodChip,
  QueryView,
  Row,
  RowsCard,
  ShowMore,
  Text,
} from '@/ui';

export interface PeriodProps {
  period: { from: string; to: string };
  onChange: (period: { from?: string; to?: string }) => void;
}

type Taking = { on: string; method: Method; received: number; refunded: number };

const DAYS_AT_ONCE = 40;

const netOf = (takings: Taking[]) => sumOf(takings, 'received') - sumOf(takings, 'refunded');
const byMethod = (takings: Taking[]) =>
  Method.options
    .map((method) => ({
      name: METHOD_NAMES[method],
      takings: takings.filter((one) => one.method === method),
    }))
    .filter((group) => group.takings.length > 0);

export function Takings({ period, onChange }: PeriodProps) {
  const { money } = useCommunity();
  const query = useRead(books.takings, period);
  const [shown, setShown] = useState(DAYS_AT_ONCE);
  return (
    <>
      <Row justify="space-between">
        <PeriodChip label="Period" value={period} onChange={onChange} />
        <ExportButton operation={books.exportMovements} filter={period} name="Receipts" />
      </Row>
      <QueryView
        query={query}
        empty={
          <EmptyState icon={Banknote} title="No money moved in this period" text="Choose a longer one." />
        }
      >
        {({ items: all }) => {
          const days = [...new Set(all.map(({ on }) => on))];
          return (
            <>
              <Card>
                <Columns minWidth={130}>
                  {[{ name: 'Net received', takings: all }, ...byMethod(all)].map(({ name, takings }) => (
                    <Figure
                      key={name}
                      label={name}
                      value={money(netOf(takings))}
                      note={
                        sumOf(takings, 'refunded')
                          ? `After ${money(sumOf(takings, 'refunded'))} refunded`
                          : undefined
                      }
                    />
                  ))}
                </Columns>
              </Card>
              <RowsCard>
                {days.slice(0, shown).map((day) => (
                  <Day key={day} day={day} takings={all.filter(({ on }) => on === day)} />
                ))}
              </RowsCard>
              {days.length > shown && (
                <Button label="Show earlier days" onPress={() => setShown(shown + DAYS_AT_ONCE)} />
              )}
            </>
          );
        }}
      </QueryView>
    </>
  );
}

function Day({ day, takings }: { day: string; takings: Taking[] }) {
  const { money } = useCommunity();
  const [isOpen, setOpen] = useState(false);
  return (
    <Column>
      <ListRow
        title={formatDay(day)}
        subtitle={dotted(...byMethod(takings).map((group) => `${group.name} ${money(netOf(group.takings))}`))}
        trailing={<Text weight="semibold">{money(netOf(takings))}</Text>}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen && <Movements day={day} />}
    </Column>
  );
}

function Movements({ day }: { day: string }) {
  const { money, path } = useCommunity();
  const list = useList(books.movements, { from: day, to: day });
  return (
    <Column background="surface" paddingX={16}>
      <QueryView query={list}>
        {(movements) =>
          movements.map(({ id, bill, method, reference, received }) => (
            <ListRow
              key={id}
              href={path('admin', 'payments', bill.id)}
              title={bill.payer.name}
              subtitle={dotted(`Bill ${bill.number}`, METHOD_NAMES[method], reference)}
              trailing={<Text variant="small">{money(received)}</Text>}
            />
          ))
        }
      </QueryView>
      <ShowMore list={list} />
    </Column>
  );
}
