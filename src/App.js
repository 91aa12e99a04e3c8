import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider } from '@tanstack/react-query';
import { reloadAppAsync } from 'expo';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import AppFrame from './components/common/AppFrame';
import EmptyState from './components/common/EmptyState';
import { RuntimeContext } from './hooks/useRuntime';
import RootNavigator from './navigation/RootNavigator';

const FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold, ...Ionicons.font };

SplashScreen.preventAutoHideAsync();

const CrashScreen = ({ resetErrorBoundary }) => (
  <EmptyState
    icon="construct-outline"
    title="Something went wrong"
    message="Your drafts and messages are safe on this phone."
    actionTitle="Restart Thikana"
    onAction={resetErrorBoundary}
  />
);

const StartFailureScreen = () => (
  <EmptyState
    icon="construct-outline"
    title="Thikana couldn't start"
    message="Check that this phone has free space, then try again."
    actionTitle="Try again"
    onAction={() => reloadAppAsync()}
  />
);

/** `runtimePromise` is the result of createRuntime, with the entry point's adapters. */
const App = ({ runtimePromise }) => {
  const [runtime, setRuntime] = useState(null);
  const [hasStartFailed, setHasStartFailed] = useState(false);
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isReady = (runtime !== null || hasStartFailed) && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    runtimePromise.then(setRuntime, (error) => {
      console.error('createRuntime failed', error);
      setHasStartFailed(true);
    });
  }, [runtimePromise]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  if (hasStartFailed) return <StartFailureScreen />;
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <SafeAreaProvider>
          <AppFrame>
            <ErrorBoundary FallbackComponent={CrashScreen}>
              <RootNavigator />
            </ErrorBoundary>
          </AppFrame>
        </SafeAreaProvider>
      </QueryClientProvider>
    </RuntimeContext>
  );
};

export default App;
