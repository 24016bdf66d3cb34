import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Navigation } from './Navigation';
import type { Ports } from './ports/Ports';
import { WithOverlays } from './screens/overlays/WithOverlays';
import { OpenElsewhere } from './screens/trouble/OpenElsewhere';
import { Trouble } from './screens/trouble/Trouble';
import { StoresContext } from './stores/useStores';
import { SystemTheme } from './ui/theme';
import { useStartup } from './useStartup';

export function createApp(ports: Ports) {
  void SplashScreen.preventAutoHideAsync();
  return function App() {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar style="auto" />
          <SystemTheme>
            <Started ports={ports} />
          </SystemTheme>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}

function Started({ ports }: { ports: Ports }) {
  const startup = useStartup(ports);
  useEffect(() => {
    if (startup.phase !== 'opening') SplashScreen.hide();
  }, [startup.phase]);

  switch (startup.phase) {
    case 'opening':
      return null;
    case 'waiting':
      return <OpenElsewhere />;
    case 'failed':
      return <Trouble title="Couldn't open your library" failure={startup.failure} onRetry={startup.retry} />;
    case 'ready':
      return (
        <StoresContext value={startup.stores}>
          <WithOverlays>
            <Navigation />
          </WithOverlays>
        </StoresContext>
      );
  }
}
