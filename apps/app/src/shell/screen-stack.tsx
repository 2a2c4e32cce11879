import { Stack } from 'expo-router';
import { useColors } from '@/ui';
import { isTabRoute } from './destinations';
import { StackedScreen } from './stacked-screen';

/** Each screen draws its own header. */
export function ScreenStack() {
  const { surface } = useColors();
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
        return <StackedScreen depth={fromTheTop.indexOf(route.key)}>{children}</StackedScreen>;
      }}
    />
  );
}
