import type { Figure } from '@rollbook/contract/analytics';
import { spellChange, spellValue, type FigureId } from '@rollbook/contract/figures';
import type { ReactNode } from 'react';
import { Card, Column, dotted, Row, Text, Touchable, useColors, useWidth } from '@/ui';
import { useWording } from './words';

interface TilesProps {
  figures: Figure[];
  chosen: FigureId | undefined;
  onChoose: (id: FigureId) => void;
  /** The chosen figure's charts. On a phone they follow its row, so that a tap shows them. */
  children: ReactNode;
}

const MOST_ACROSS = { narrow: 2, medium: 3, wide: 5 };

export function Tiles({ figures, chosen, onChoose, children }: TilesProps) {
  const width = useWidth();
  const rowCount = Math.ceil(figures.length / MOST_ACROSS[width]);
  const across = Math.ceil(figures.length / rowCount);
  const rows = Array.from({ length: rowCount }, (_, at) => figures.slice(at * across, (at + 1) * across));
  const opened =
    width === 'narrow' ? rows.findIndex((row) => row.some(({ id }) => id === chosen)) : rowCount - 1;
  return (
    <Column gap={8}>
      {rows.map((row, at) => (
        <Column key={at} gap={8}>
          <Row gap={8} align="stretch">
            {row.map((figure) => (
              <Tile
                key={figure.id}
                figure={figure}
                isChosen={figure.id === chosen}
                onPress={() => onChoose(figure.id)}
              />
            ))}
          </Row>
          {at === opened && children}
        </Column>
      ))}
    </Column>
  );
}

function Tile({ figure, isChosen, onPress }: { figure: Figure; isChosen: boolean; onPress: () => void }) {
  const { accent } = useColors();
  const wording = useWording(figure.id);
  const before = figure.before === null ? 'Nothing to compare' : `Was ${spellValue(figure.before, wording)}`;
  return (
    <Card grow padding={0} style={isChosen && { borderColor: accent }}>
      <Touchable
        role="button"
        aria-expanded={isChosen}
        onPress={onPress}
        style={{ flex: 1, borderBottomWidth: 3, borderColor: isChosen ? accent : 'transparent' }}
      >
        <Column gap={4} padding={12}>
          <Text variant="caption" color={isChosen ? 'accent' : 'muted'}>
            {wording.name}
          </Text>
          <Text variant="heading">{spellValue(figure.value, wording)}</Text>
          <Text variant="tiny" color="muted">
            {wording.takenOn === 'today' ? 'As of today' : dotted(before, spellChange(figure, wording))}
          </Text>
        </Column>
      </Touchable>
    </Card>
  );
}
