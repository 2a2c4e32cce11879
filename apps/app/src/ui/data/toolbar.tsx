import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Column, Row } from '../basics/layout';
import { useWidth } from '../theme/theme';

interface ToolbarProps {
  search?: ReactNode;
  /** Buttons, which stand at its far end. */
  actions?: ReactNode;
  children?: ReactNode;
}

const SEARCH = { flexBasis: 300, flexGrow: 1 };
/** Beside the field they take all the spare room. Where they do not fit there, they go beneath it together. */
const CHIPS = { flexGrow: 1000, flexShrink: 1 };

/** A search field and filter chips above a list. On a phone the chips scroll sideways beneath the field. */
export function Toolbar({ search, actions, children }: ToolbarProps) {
  if (useWidth() !== 'narrow') {
    return (
      <Row wrap gap={8}>
        {search ? <View style={SEARCH}>{search}</View> : null}
        <Row wrap gap={8} style={CHIPS}>
          {children}
          {actions ? (
            <Row gap={8} style={{ marginLeft: 'auto' }}>
              {actions}
            </Row>
          ) : null}
        </Row>
      </Row>
    );
  }
  if (!children) return search;
  return (
    <Column gap={8}>
      {search}
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={{ marginHorizontal: -16 }}
      >
        <Row gap={8} paddingX={16}>
          {children}
          {actions}
        </Row>
      </ScrollView>
    </Column>
  );
}
