import { Column, Row } from '../basics/layout';
import { Text } from '../basics/text';
import { useWidth } from '../theme/theme';

const BAR = { height: 4, borderRadius: 2, overflow: 'hidden' } as const;

/** `share` runs from 0 to 1. */
export function Progress({ label, share }: { label: string; share: number }) {
  const percent = Math.round(Math.min(share, 1) * 100);
  return (
    <Column
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      background="border"
      style={BAR}
    >
      <Column background="accent" style={[BAR, { width: `${percent}%` }]} />
    </Column>
  );
}

/** Where someone is in a guided flow. `current` counts from 1. */
export function Stepper({ steps, current }: { steps: readonly string[]; current: number }) {
  const namesFit = useWidth() !== 'narrow';
  return (
    <Column gap={8}>
      <Text variant="caption" aria-live="polite">{`Step ${current} of ${steps.length}`}</Text>
      <Row aria-hidden gap={4} align="flex-start">
        {steps.map((name, index) => (
          <Column key={name} grow gap={4}>
            <Progress label={name} share={index < current ? 1 : 0} />
            {namesFit && (
              <Text variant="tiny" weight="medium" color={index + 1 === current ? 'text' : 'muted'}>
                {name}
              </Text>
            )}
          </Column>
        ))}
      </Row>
    </Column>
  );
}
