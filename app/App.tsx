import './theme/global.css';

import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { setApiUrl } from './api/transport';
import { CrashScreen } from './components/CrashScreen';
import { ToastHost } from './components/ToastHost';
import { ServicesContext } from './context/ServicesContext';
import { ThemeProvider } from './context/ThemeContext';
import { AuthNavigator } from './navigation/AuthNavigator';
import type { Services } from './services/types';
import { SignedInApp } from './SignedInApp';
import { watchNetworkState } from './store/connectivity';
import { restorePreferences } from './store/preferences';
import { restoreSession, useSession } from './store/session';
import { fontAssets } from './theme/theme';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }) {
  const isReady = useStartup(services);
  const userId = useSession((session) => session.tokens?.userId);
  if (!isReady) return null;

  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView style={{ flex: 1 }}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ThemeProvider>
            <ErrorBoundary FallbackComponent={CrashScreen}>
              {userId ? <SignedInApp key={userId} userId={userId} /> : <AuthNavigator />}
            </ErrorBoundary>
            <ToastHost />
          </ThemeProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

/** Loads the fonts and the stored state behind the splash screen. It never waits for the network. */
function useStartup(services: Services) {
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...Ionicons.font });
  const [isRestored, setIsRestored] = useState(false);
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    setApiUrl(services.apiUrl);
    void Promise.all([restorePreferences(), restoreSession(services.secureStorage)]).then(() =>
      setIsRestored(true),
    );
    return watchNetworkState();
  }, [services]);

  useEffect(() => {
    if (isReady) void SplashScreen.hideAsync();
  }, [isReady]);

  return isReady;
}
