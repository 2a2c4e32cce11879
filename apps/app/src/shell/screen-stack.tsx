import { Stack } from 'expo-router';
import { use, useState } from 'react';
import { TabMemory, useColors } from '@/ui';
import { isTabRoute } from './destinations';
import { StackedScreen } from './stacked-screen';

/** Each screen draws its own header. */
export function ScreenStack() {
  const { surface } = useColors();
  const outerMemory = use(TabMemory);
  const [memories] = useState(() => new Map<string, Map<string, unknown>>());
  function memoryOf(name: string) {
    if (isTabRoute(name) && !memories.has(name)) memories.set(name, new Map());
    return memories.get(name);
  }
  return (
    <Stack
      screenOptions={({ route }) => ({
        headerShown: false,
        contentStyle: { backgroundColor: surface },
        animation: isTabRoute(route.name) ? 'none' : 'default',
      })}
      screenLayout={({ children, navigation, route }) => {
        const fromTheTop = navigation
          .getState()
          .routes.map(({ key }) => key)
          .reverse();
        return (
          <StackedScreen depth={fromTheTop.indexOf(route.key)}>
            <TabMemory value={memoryOf(route.name) ?? outerMemory}>{children}</TabMemory>
          </StackedScreen>
        );
      }}
    />
  );
}
