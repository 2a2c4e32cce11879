import type { Figure, Overview, Scope } from '@rollbook/contract/analytics';
import { isBlank, spellSteps } from '@rollbook/contract/charts';
import { spellValue } from '@rollbook/contract/figures';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import List from 'lucide-react-native/icons/list';
import Table from 'lucide-react-native/icons/table';
import { useState } from 'react';
import { Button, Card, Column, Columns, Divided, EmptyState, Row, Text } from '@/ui';
import { Breakdown } from './breakdown';
import { Chart } from './chart';
import { useRecordsPath, useWording } from './words';

interface PanelProps {
  figure: Figure;
  overview: Overview;
  scope: Scope;
}

/** One figure: its definition, its chart, its parts and the way to its records. */
export function FigurePanel({ figure, overview, scope }: PanelProps) {
  const wording = useWording(figure.id);
  const recordsPath = useRecordsPath();
  const [asTable, setAsTable] = useState(false);
  const hrefWith = (more = {}) =>
    figure.opens ? recordsPath({ figure: figure.id, ...scope, ...overview.period, ...more }) : undefined;
  const Series = asTable ? SeriesTable : Chart;
  const hasSeries = !isBlank(figure.series, wording);
  const splits = [
    [wording.by ?? '', figure.byGroup, 'group'],
    ['Chapter', overview.chapters.length > 0 ? figure.byChapter : [], 'chapterId'],
    ['Category', figure.byCategory, 'categoryId'],
  ] as const;

  return (
    <Card>
      <Column gap={4}>
        <Text variant="heading" level={2}>
          {wording.name}
        </Text>
        <Text variant="small" color="muted">
          {wording.definition}
        </Text>
      </Column>
      {!hasSeries && isBlank([figure], wording) && figure.byCategory.length === 0 ? (
        <EmptyState
          icon={ChartColumn}
          title="Nothing to show yet"
          text={wording.takenOn === 'today' ? undefined : 'There was none in this period, nor a year before.'}
        />
      ) : (
        <>
          {hasSeries && <Series figure={figure} names={spellSteps(overview)} />}
          <Row wrap gap={8}>
            {figure.opens && <Button icon={List} label="See the records" href={hrefWith()} />}
            {hasSeries && (
              <Button
                kind="quiet"
                icon={asTable ? ChartColumn : Table}
                label={asTable ? 'As a chart' : 'As a table'}
                onPress={() => setAsTable(!asTable)}
              />
            )}
          </Row>
          <Columns minWidth={260} gap={24}>
            {splits.map(
              ([title, parts, filter]) =>
                parts.length > 0 && (
                  <Breakdown
                    key={filter}
                    title={title}
                    parts={parts}
                    wording={wording}
                    hrefOf={(key) => hrefWith({ [filter]: key })}
                  />
                ),
            )}
          </Columns>
        </>
      )}
    </Card>
  );
}

function SeriesTable({ figure, names }: { figure: Figure; names: string[] }) {
  const wording = useWording(figure.id);
  const rows = [
    ['From', 'This period', 'A year before'],
    ...figure.series.map(({ value, before }, at) => [
      names[at],
      spellValue(value, wording),
      spellValue(before, wording),
    ]),
  ];
  return (
    <Column role="table" aria-label={wording.name}>
      <Divided>
        {rows.map((cells, row) => (
          <Row key={row} role="row" gap={8} paddingY={8}>
            {cells.map((cell, column) => (
              <Column key={column} grow role={row === 0 ? 'columnheader' : 'cell'}>
                <Text
                  variant="small"
                  color={row === 0 ? 'muted' : 'text'}
                  align={column > 0 ? 'right' : 'left'}
                >
                  {cell}
                </Text>
              </Column>
            ))}
          </Row>
        ))}
      </Divided>
    </Column>
  );
}
