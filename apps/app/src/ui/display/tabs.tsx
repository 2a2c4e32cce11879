import { memo, useCallback, useDeferredValue, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Row } from '../basics/layout';
import { Text } from '../basics/text';
import { Touchable } from '../basics/touchable';
import { ARROW_KEYS, tabStopAmong } from '../keyboard/arrow-keys';
import { useColors, useWidth } from '../theme/theme';
import { TAP_TARGET } from '../theme/tokens';
import { Badge } from './status-pill';

interface TabsProps<Value> {
  tabs: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** More than a phone has room for. The rest are drawn a moment later. */
const AT_FIRST = 6;
const FIT_A_PHONE = 4;

export function Tabs<Value extends string>({ tabs, value, onChange }: TabsProps<Value>) {
  const isNarrow = useWidth() === 'narrow';
  const drawn = useDeferredValue(Infinity, isNarrow ? AT_FIRST : Infinity);
  const tabStop = tabStopAmong(tabs, value);
  const latest = useRef(onChange);
  useEffect(() => void (latest.current = onChange));
  const choose = useCallback((chosen: string) => latest.current(chosen as Value), []);
  return (
    <View style={{ borderBottomWidth: 1, borderColor: useColors().border }}>
      <ScrollView horizontal keyboardShouldPersistTaps="handled" showsHorizontalScrollIndicator={false}>
        <Row role="tablist" {...ARROW_KEYS.across}>
          {tabs.slice(0, drawn).map((tab) => (
            <Tab
              key={tab.value}
              {...tab}
              selected={tab.value === value}
              isTabStop={tab.value === tabStop}
              isTight={isNarrow && tabs.length > FIT_A_PHONE}
              choose={choose}
            />
          ))}
        </Row>
      </ScrollView>
    </View>
  );
}

type TabProps = TabsProps<string>['tabs'][number] & {
  selected: boolean;
  isTabStop: boolean;
  isTight: boolean;
  choose: (value: string) => void;
};

const Tab = memo(function Tab({ value, label, count = 0, selected, isTabStop, isTight, choose }: TabProps) {
  const colors = useColors();
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      tabIndex={isTabStop ? 0 : -1}
      onPress={() => choose(value)}
      style={[styles.tab, isTight && styles.tight, selected && { borderColor: colors.accent }]}
    >
      <Text variant="small" weight="semibold" color={selected ? 'accent' : 'muted'}>
        {label}
      </Text>
      <Badge count={count} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    minWidth: TAP_TARGET,
    minHeight: TAP_TARGET,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  tight: { paddingHorizontal: 8 },
});
