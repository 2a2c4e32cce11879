import { ScrollView, View } from 'react-native';
import { Row } from '../basics/layout';
import { Text } from '../basics/text';
import { Touchable } from '../basics/touchable';
import { useColors } from '../theme/theme';
import { TAP_TARGET } from '../theme/tokens';
import { Badge } from './status-pill';

interface TabsProps<Value> {
  tabs: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Tabs<Value extends string>({ tabs, value, onChange }: TabsProps<Value>) {
  const colors = useColors();
  return (
    <View style={{ borderBottomWidth: 1, borderColor: colors.border }}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <Row role="tablist">
          {tabs.map((tab) => {
            const selected = tab.value === value;
            return (
              <Touchable
                key={tab.value}
                role="tab"
                aria-selected={selected}
                onPress={() => onChange(tab.value)}
              >
                <Row
                  gap={8}
                  paddingX={12}
                  style={{
                    minHeight: TAP_TARGET,
                    borderBottomWidth: 2,
                    borderColor: selected ? colors.accent : 'transparent',
                  }}
                >
                  <Text variant="small" weight="semibold" color={selected ? 'accent' : 'muted'}>
                    {tab.label}
                  </Text>
                  <Badge count={tab.count ?? 0} />
                </Row>
              </Touchable>
            );
          })}
        </Row>
      </ScrollView>
    </View>
  );
}
