import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Pause from 'lucide-react-native/icons/pause';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { Icon } from '../basics/icon';
import { Column, Row } from '../basics/layout';
import { Text } from '../basics/text';
import { useColors } from '../theme/theme';

const STATES = {
  done: { icon: Check, tone: 'good' },
  current: { icon: Clock, tone: 'accent' },
  paused: { icon: Pause, tone: 'warn' },
  failed: { icon: X, tone: 'bad' },
} as const;

export interface TimelineEntry {
  title: string;
  /** Who and when, or the state in words. */
  meta?: string;
  text?: string | null;
  /** Left out, it is a plain dot: a line of a log, or a step still to come. */
  state?: keyof typeof STATES;
}

export function Timeline({ entries }: { entries: TimelineEntry[] }) {
  const { tones } = useColors();
  return (
    <Column role="list" gap={4}>
      {entries.map(({ title, meta, text, state }, index) => {
        const mark = state && STATES[state];
        const isLast = index === entries.length - 1;
        return (
          <Row key={index} role="listitem" gap={12} align="stretch">
            <Column align="center" gap={4}>
              <Column
                align="center"
                justify="center"
                style={[styles.mark, mark && { backgroundColor: tones[mark.tone].soft }]}
              >
                {mark ? (
                  <Icon icon={mark.icon} color={mark.tone} size={16} />
                ) : (
                  <Column background="outline" style={styles.dot} />
                )}
              </Column>
              {!isLast && <Column grow background="border" style={styles.line} />}
            </Column>
            <Column grow style={{ paddingTop: 2, paddingBottom: isLast ? 0 : 12 }}>
              <Text variant="small" weight="semibold">
                {title}
              </Text>
              {meta ? (
                <Text variant="small" color="muted">
                  {meta}
                </Text>
              ) : null}
              {text ? <Text variant="small">{text}</Text> : null}
            </Column>
          </Row>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  mark: { width: 24, height: 24, borderRadius: 12 },
  dot: { width: 8, height: 8, borderRadius: 4 },
  line: { width: 1 },
});
