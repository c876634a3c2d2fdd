import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { memo, useEffect, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { ErrorBoundary } from '../components/common';
import { useDevice } from '../hooks/useDevice';
import { useLocale } from '../hooks/useLocale';
import { useTheme } from '../hooks/useTheme';
import { ErrorScreen } from '../screens/ErrorScreen';
import { SCREEN_LOADERS } from './routes';

const Stack = createStackNavigator();

const renderScreenLayout = ({ children }) => (
  <ErrorBoundary Fallback={ErrorScreen}>{children}</ErrorBoundary>
);

const ScreenStack = memo(function ScreenStack() {
  const screenOptions = {
    // Each screen renders the app's own Header.
    headerShown: false,
    cardStyle: styles.card,
    animation: useReducedMotion() ? 'none' : undefined,
  };
  return (
    <Stack.Navigator
      initialRouteName="Month"
      screenOptions={screenOptions}
      screenLayout={renderScreenLayout}
    >
      {Object.entries(SCREEN_LOADERS).map(([name, loadScreen]) => (
        <Stack.Screen key={name} name={name} getComponent={loadScreen} />
      ))}
    </Stack.Navigator>
  );
});

function useNotificationNavigation(navigationRef, isReady) {
  const { notifications } = useDevice();
  useEffect(() => {
    if (!isReady) return undefined;
    return notifications.addTapListener(({ occasionId, day }) => {
      if (occasionId) navigationRef.navigate('OccasionView', { occasionId, day });
      // No day is passed, so that an old alert does not open the times of a past date.
      else navigationRef.navigate('Times', {});
    });
  }, [notifications, navigationRef, isReady]);
}

export function AppNavigator() {
  const { direction } = useLocale();
  const { colors, isDark } = useTheme();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  useNotificationNavigation(navigationRef, isReady);

  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.page },
    }),
    [colors, isDark],
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      direction={direction}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <ScreenStack />
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
