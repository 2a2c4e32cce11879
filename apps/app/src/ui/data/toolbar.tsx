import { use, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Column, Row } from '../basics/layout';
import { ScreenSurroundings } from '../screens/screen';
import { useWidth } from '../theme/theme';

/** A search field and filter chips above a list. On a phone the chips scroll sideways beneath the field. */
export function Toolbar({ search, children }: { search?: ReactNode; children?: ReactNode }) {
  const { isPane } = use(ScreenSurroundings);
  if (useWidth() !== 'narrow') {
    return (
      <Row wrap gap={8}>
        {search ? <View style={{ width: isPane ? '100%' : 300 }}>{search}</View> : null}
        {children}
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
        </Row>
      </ScrollView>
    </Column>
  );
}
