import { analytics, Scope, type Overview } from '@rollbook/contract/analytics';
import { Area, AREAS, FigureId, FIGURES } from '@rollbook/contract/figures';
import FileText from 'lucide-react-native/icons/file-text';
import { useEffect, useState } from 'react';
import { useDownload, useRead } from '@/platform/api';
import { useBackTo, useCommunity } from '@/platform/community';
import { useAddressState } from '@/platform/use-address-state';
import {
  Banner,
  Button,
  Column,
  FilterChip,
  formatInstant,
  namedOptions,
  PeriodChip,
  QueryView,
  Screen,
  Tabs,
  Text,
  useWidth,
  Toolbar,
} from '@/ui';
import { FigurePanel } from './figure-panel';
import { Tiles } from './tiles';
import { formatPeriod } from './words';

const View = Scope.extend({ area: Area.optional(), figure: FigureId.optional() });
const ASK_AGAIN_MS = 4000;

/** Asks again for as long as the server is working out newer figures. */
function useOverview(scope: Scope) {
  const query = useRead(analytics.get, scope, { save: false });
  const { data, fetchedAt, refetch } = query;
  useEffect(() => {
    if (!data?.isUpdating) return;
    const timer = setTimeout(() => void refetch(), ASK_AGAIN_MS);
    return () => clearTimeout(timer);
  }, [data, fetchedAt, refetch]);
  // The filters stay on screen while the figures for a new choice are on their way.
  const [latest, setLatest] = useState<Overview>();
  if (data && data !== latest) setLatest(data);
  return { query, latest };
}

export function AnalyticsScreen() {
  const { can } = useCommunity();
  const isNarrow = useWidth() === 'narrow';
  const [{ area: chosenArea, figure: chosenFigure, ...scope }, change] = useAddressState(View);
  const { query, latest } = useOverview(scope);
  const report = useDownload(analytics.report, scope, 'Board report.pdf');
  return (
    <Screen
      title="Analytics"
      width="page"
      back={useBackTo('admin')}
      onRefresh={query.refetch}
      actions={
        can(analytics.report) && <Button kind="primary" icon={FileText} label="Board report" {...report} />
      }
    >
      {can(analytics.get) && (
        <Toolbar>
          <PeriodChip label="Period" value={query.data?.period ?? scope} onChange={change} />
          {latest?.chapters.length ? (
            <FilterChip
              label="Chapter"
              options={namedOptions(latest.chapters)}
              value={scope.chapterId}
              onChange={(chapterId) => change({ chapterId })}
            />
          ) : null}
          <FilterChip
            label="Category"
            options={namedOptions(latest?.categories)}
            value={scope.categoryId}
            onChange={(categoryId) => change({ categoryId })}
          />
        </Toolbar>
      )}
      <QueryView query={query}>
        {(overview) => {
          const area = overview.areas.find((each) => each === chosenArea) ?? overview.areas[0];
          // A newer server may send figures that this app cannot name.
          const figures = overview.figures.filter(({ id }) => id in FIGURES && FIGURES[id].area === area);
          // On a phone an open chart would push the other figures out of sight.
          const figure = figures.find(({ id }) => id === chosenFigure) ?? (isNarrow ? undefined : figures[0]);
          if (overview.isUpdating && figures.length === 0)
            return <Banner title="The figures are being worked out. They will show here in a moment." />;
          if (!area) return <Text color="muted">The sections that your duties cover are switched off.</Text>;
          return (
            <Column gap={16}>
              {overview.isUpdating && (
                <Banner
                  title={`These figures are from ${formatInstant(overview.asOf)}. Newer ones are on their way.`}
                />
              )}
              <Tabs
                tabs={overview.areas.map((value) => ({ value, label: AREAS[value] }))}
                value={area}
                onChange={(next) => change({ area: next, figure: undefined })}
              />
              <Tiles
                figures={figures}
                chosen={figure?.id}
                onChoose={(next) => change({ figure: isNarrow && next === chosenFigure ? undefined : next })}
              >
                {figure && <FigurePanel key={figure.id} figure={figure} overview={overview} scope={scope} />}
              </Tiles>
              <Text variant="tiny" color="muted">
                {`Compared with ${formatPeriod(overview.yearBefore)}. People count in the chapter and category that they are in now. As of ${formatInstant(overview.asOf)}.`}
              </Text>
            </Column>
          );
        }}
      </QueryView>
    </Screen>
  );
}
