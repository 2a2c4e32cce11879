import type { Part } from '@rollbook/contract/analytics';
import { withLengths } from '@rollbook/contract/charts';
import { spellValue, type Wording } from '@rollbook/contract/figures';
import { useState } from 'react';
import { Button, Column, Row, TAP_TARGET, Text, Touchable } from '@/ui';

const AT_FIRST = 8;

interface BreakdownProps {
  title: string;
  parts: Part[];
  wording: Wording;
  hrefOf: (key: string) => string | undefined;
}

/** A figure in parts, each with a bar and a way to its records. */
export function Breakdown({ title, parts, wording, hrefOf }: BreakdownProps) {
  const [shown, setShown] = useState(AT_FIRST);
  return (
    <Column gap={4}>
      <Text variant="caption" color="muted" level={3}>
        {title}
      </Text>
      {withLengths(parts, wording)
        .slice(0, shown)
        .map(({ key, name, value, before, length }) => {
          const href = key && hrefOf(key);
          const bar = (
            <Column key={key} gap={4} justify="center" style={{ minHeight: TAP_TARGET }}>
              <Row gap={8} align="baseline">
                <Text grow variant="small">
                  {name}
                </Text>
                {before !== null && (
                  <Text variant="tiny" color="muted">{`was ${spellValue(before, wording)}`}</Text>
                )}
                <Text variant="small" weight="semibold">
                  {spellValue(value, wording)}
                </Text>
              </Row>
              <Column background="sunken">
                <Column background="accent" style={{ height: 6, width: `${length * 100}%` }} />
              </Column>
            </Column>
          );
          return href ? (
            <Touchable key={key} href={href}>
              {bar}
            </Touchable>
          ) : (
            bar
          );
        })}
      {parts.length > shown && (
        <Button kind="quiet" label={`Show all ${parts.length}`} onPress={() => setShown(Infinity)} />
      )}
    </Column>
  );
}
