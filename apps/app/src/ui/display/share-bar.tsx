import { Column, Row } from '../basics/layout';
import { Text } from '../basics/text';
import { Touchable } from '../basics/touchable';
import { Mark } from '../forms/choices';
import { useColors } from '../theme/theme';
import { TAP_TARGET } from '../theme/tokens';
import { Card } from './card';

interface ShareBarProps {
  label: string;
  /** From 0 to 1. Left out, no result is shown. */
  share?: number;
  checked: boolean;
  /** Left out, it can no longer be chosen. */
  onPress?: () => void;
}

/** An option, filled as far as the share of people who chose it. */
export function ShareBar({ label, share, checked, onPress }: ShareBarProps) {
  const { tones } = useColors();
  const percent = Math.round((share ?? 0) * 100);
  const content = (
    <>
      <Column
        style={{
          position: 'absolute',
          height: '100%',
          width: `${percent}%`,
          backgroundColor: tones.accent.soft,
        }}
      />
      <Row gap={12} paddingX={12} paddingY={8} style={{ minHeight: TAP_TARGET }}>
        {(onPress ?? checked) && <Mark role="radio" checked={checked} />}
        <Text grow align="auto" weight={checked ? 'semibold' : 'regular'}>
          {label}
        </Text>
        {share !== undefined && <Text variant="small" weight="mono">{`${percent}%`}</Text>}
      </Row>
    </>
  );
  return (
    <Card padding={0} gap={0}>
      {onPress ? (
        <Touchable role="radio" aria-checked={checked} onPress={onPress}>
          {content}
        </Touchable>
      ) : (
        content
      )}
    </Card>
  );
}
