import { Stack } from 'expo-router';
import { useColors } from '@/ui';
import { Coverable, PRESENTATION } from './coverable';

/** Screens deeper than this are let go, and load again if someone goes back that far. */
const SCREENS_KEPT = 6;

/** Each screen draws its own header. */
export function ScreenStack() {
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        presentation: PRESENTATION,
        contentStyle: { backgroundColor: useColors().surface },
      }}
      screenLayout={({ children, navigation, route }) => {
        const isLetGo = navigation
          .getState()
          .routes.slice(0, -SCREENS_KEPT)
          .some(({ key }) => key === route.key);
        return <Coverable>{!isLetGo && children}</Coverable>;
      }}
    />
  );
}
