// First, so that the fonts load while the other modules are evaluated.
import { fontsPromise } from './fonts';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DirectionView, ErrorBanner } from './components/common';
import { AppProviders } from './hooks/AppProviders';
import { useGpsLocationRefresh } from './hooks/useGpsLocation';
import { useTheme } from './hooks/useTheme';
import { AppNavigator } from './navigation/AppNavigator';
import { loadSettings } from './storage/settings';

SplashScreen.preventAutoHideAsync();

/** A component of its own, so that a change of settings does not re-render the layout. */
function GpsLocationRefresher() {
  useGpsLocationRefresh();
  return null;
}

function AppLayout({ children }) {
  const { isDark } = useTheme();

  useEffect(() => {
    SplashScreen.hide();
  }, []);

  return (
    <DirectionView style={styles.fill} testID="app-layout">
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
      <ErrorBanner />
    </DirectionView>
  );
}

/** @param {{ device: import('./device/interfaces').Device }} props */
export function App({ device }) {
  const [initialSettings, setInitialSettings] = useState(null);

  useEffect(() => {
    Promise.all([loadSettings(device.store), fontsPromise]).then(([settings]) =>
      setInitialSettings(settings),
    );
  }, [device]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {initialSettings && (
          <AppProviders device={device} initialSettings={initialSettings}>
            <GpsLocationRefresher />
            <AppLayout>
              <AppNavigator />
            </AppLayout>
          </AppProviders>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
