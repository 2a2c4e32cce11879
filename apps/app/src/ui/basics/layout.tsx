import { Children, Fragment, isValidElement, useState, type ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import type { ColorName } from '../theme/palette';
import { useColors, useWidth } from '../theme/theme';
import type { Space } from '../theme/tokens';
import { styleFrom } from './style-from';

export interface BoxProps extends ViewProps {
  gap?: Space;
  padding?: Space;
  paddingX?: Space;
  paddingY?: Space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  background?: ColorName;
  grow?: boolean;
}

const spaced = styleFrom((gap?: Space, paddingHorizontal?: Space, paddingVertical?: Space) => ({
  gap,
  paddingHorizontal,
  paddingVertical,
}));
const placed = styleFrom(
  (alignItems: BoxProps['align'], justifyContent: BoxProps['justify'], grow?: boolean) => ({
    alignItems,
    justifyContent,
    flex: grow ? 1 : undefined,
  }),
);
const across = styleFrom((wrap?: boolean) => ({ flexDirection: 'row', flexWrap: wrap ? 'wrap' : undefined }));

export function Column({
  gap,
  padding,
  paddingX = padding,
  paddingY = padding,
  align,
  justify,
  background,
  grow,
  style,
  ...rest
}: BoxProps) {
  const colors = useColors();
  return (
    <View
      {...rest}
      style={[
        spaced(gap, paddingX, paddingY),
        placed(align, justify, grow),
        background && { backgroundColor: colors[background] },
        style,
      ]}
    />
  );
}

export function Row({ wrap, align = 'center', style, ...rest }: BoxProps & { wrap?: boolean }) {
  return <Column {...rest} align={align} style={[across(wrap), style]} />;
}

export function Divider() {
  return <View style={{ height: 1, backgroundColor: useColors().border }} />;
}

/** Its children with a hairline between each two. */
export function Divided({ children }: { children: ReactNode }) {
  return Children.toArray(children).map((child, index) => (
    <Fragment key={isValidElement(child) ? child.key : index}>
      {index > 0 && <Divider />}
      {child}
    </Fragment>
  ));
}

/** Side by side while each has `minWidth`, and otherwise one under another. */
export function Columns({
  minWidth = 200,
  gap = 16,
  children,
}: {
  minWidth?: number;
  gap?: Space;
  children: ReactNode;
}) {
  return (
    <Row wrap gap={gap} align="flex-start">
      {Children.map(
        children,
        (child) => child && <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: minWidth }}>{child}</View>,
      )}
    </Row>
  );
}

interface WithAsideProps {
  head?: ReactNode;
  /** Opens the aside when wide. Otherwise it follows `head`, so that long content does not bury it. */
  action?: ReactNode;
  aside?: ReactNode;
  children: ReactNode;
}

/** A main column with a narrower one that stands beside it when wide, and after it otherwise. */
export function WithAside({ head, action, aside, children }: WithAsideProps) {
  const beside = useWidth() === 'wide';
  // It stays put as a tablet turns, since moving it would lose what was typed in its sheet.
  const [isActionAside] = useState(beside);
  return (
    <Column gap={24} style={beside && { flexDirection: 'row' }}>
      <Column gap={24} grow={beside}>
        {head}
        {!isActionAside && action}
        {children}
      </Column>
      <Column gap={24} style={beside && { width: 340 }}>
        {isActionAside && action}
        {aside}
      </Column>
    </Column>
  );
}
