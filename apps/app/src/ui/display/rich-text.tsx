import { markerOf, type Block, type RichText as Tree, type Span } from '@rollbook/contract/rich-text';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../basics/layout';
import { Text } from '../basics/text';
import { useColors } from '../theme/theme';
import { TextLink } from './user-text';

const LOOKS = {
  paragraph: {},
  heading: { variant: 'heading', level: 2 },
  subheading: { weight: 'semibold', level: 3 },
  quote: { color: 'muted' },
} as const;

const drawSpans = (spans: Span[]) =>
  spans.map(({ text, bold, italic, href }, index) => (
    <Text key={index} weight={bold && 'semibold'} style={italic && styles.italic}>
      {href ? <TextLink href={href}>{text}</TextLink> : text}
    </Text>
  ));

function RichBlock({ block }: { block: Block }) {
  const borderColor = useColors().outline;
  if (block.kind !== 'list') {
    return (
      <Column style={block.kind === 'quote' && [styles.quote, { borderColor }]}>
        <Text selectable align="auto" {...LOOKS[block.kind]}>
          {drawSpans(block.spans)}
        </Text>
      </Column>
    );
  }
  return (
    <Column role="list" gap={4}>
      {block.items.map((item, index) => (
        <Row key={index} role="listitem" gap={8} align="flex-start" style={{ marginLeft: item.depth * 24 }}>
          <Text color="muted" align="right" style={styles.marker}>
            {markerOf(item)}
          </Text>
          <Text selectable grow align="auto">
            {drawSpans(item.spans)}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

export function RichText({ value }: { value: Tree }) {
  return (
    <Column gap={12}>
      {value.map((block, index) => (
        <RichBlock key={index} block={block} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  italic: { fontStyle: 'italic' },
  quote: { borderLeftWidth: 3, paddingLeft: 12 },
  marker: { minWidth: 20, flexShrink: 0 },
});
