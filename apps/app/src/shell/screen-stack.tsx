import { Stack } from 'expo-router';
import { useColors } from '@/ui';
import { StackedScreen } from './stacked-screen';

/** Each screen draws its own header. */
export function ScreenStack() {
  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: useColors().surface } }}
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
