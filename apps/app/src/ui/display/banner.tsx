import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { IconButton } from '../basics/button';
import { Icon, type Glyph } from '../basics/icon';
import { Column, Row } from '../basics/layout';
import { Text } from '../basics/text';
import { useColors } from '../theme/theme';
import { RADIUS, type Tone } from '../theme/tokens';

const ICONS = { neutral: Info, accent: Info, good: CircleCheck, warn: TriangleAlert, bad: CircleAlert };

/** Lines this short leave room for a button beside them on a phone. */
const BRIEF_LETTERS = 24;

interface BannerProps {
  tone?: Tone;
  icon?: Glyph;
  title?: string;
  text?: string | null;
  /** From edge to edge above a screen, and not a box within it. */
  strip?: boolean;
  onDismiss?: () => void;
  /** Buttons. */
  children?: ReactNode;
}

export function Banner({
  tone = 'accent',
  icon = ICONS[tone],
  title,
  text,
  strip,
  onDismiss,
  children,
}: BannerProps) {
  const { strong, soft } = useColors().tones[tone];
  const frame = strip ? { borderBottomWidth: 1 } : { borderWidth: 1, borderRadius: RADIUS.small };
  const isBrief = strip ?? [title, text].every((line) => (line?.length ?? 0) <= BRIEF_LETTERS);
  return (
    <Row
      role={tone === 'bad' ? 'alert' : 'status'}
      wrap
      gap={12}
      paddingX={16}
      paddingY={strip ? 8 : 12}
      justify="flex-end"
      style={[frame, { backgroundColor: soft, borderColor: `${strong}55` }]}
    >
      <Row gap={12} align="flex-start" style={{ flexGrow: 1, flexShrink: 1, flexBasis: isBrief ? 180 : 260 }}>
        <Column style={{ paddingTop: title ? 2 : 0 }}>
          <Icon icon={icon} color={tone === 'neutral' ? 'muted' : tone} />
        </Column>
        <Column grow>
          {title ? <Text weight="semibold">{title}</Text> : null}
          {text ? <Text variant="small">{text}</Text> : null}
        </Column>
        {onDismiss && <IconButton label="Dismiss" icon={X} onPress={onDismiss} />}
      </Row>
      {children}
    </Row>
  );
}
