import { DarkTheme, DefaultTheme, NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CameraScreen } from './screens/camera/CameraScreen';
import { ProjectsScreen } from './screens/projects/ProjectsScreen';
import type { Routes } from './screens/shared/routes';
import { SignInScreen } from './screens/signIn/SignInScreen';
import { ScreenBoundary } from './screens/trouble/ScreenBoundary';
import { UpgradeScreen } from './screens/upgrade/UpgradeScreen';
import { AlwaysDark, useColors, useIsDark } from './ui/theme';
import { TopLayerHost } from './ui/TopLayer';

const Stack = createNativeStackNavigator<Routes>();

// No prefixes: addresses serve the browser's history, and no other app can link into a phone's.
const linking: LinkingOptions<Routes> = {
  prefixes: [],
  config: {
    initialRouteName: 'Projects',
    screens: {
      Projects: '',
      Project: 'projects/:projectId',
      Viewer: 'projects/:projectId/items/:mediaId',
      Camera: 'camera',
      Settings: 'settings',
      Upgrade: 'upgrade',
      SignIn: 'sign-in',
    },
  },
};

const plainLayout = ({ children }: { children: ReactNode }) => <ScreenBoundary>{children}</ScreenBoundary>;

const darkLayout = ({ children }: { children: ReactNode }) => (
  <AlwaysDark>
    <ScreenBoundary>{children}</ScreenBoundary>
  </AlwaysDark>
);

const modalLayout = ({ children }: { children: ReactNode }) => (
  <SafeAreaProvider>
    <ScreenBoundary>{children}</ScreenBoundary>
    <TopLayerHost />
  </SafeAreaProvider>
);

export function Navigation() {
  const base = useIsDark() ? DarkTheme : DefaultTheme;
  const theme = { ...base, colors: { ...base.colors, background: useColors().page } };
  return (
    <NavigationContainer theme={theme} linking={linking} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={plainLayout}>
        <Stack.Screen name="Projects" component={ProjectsScreen} />
        <Stack.Group screenLayout={darkLayout} screenOptions={{ animation: 'fade', gestureEnabled: false }}>
          <Stack.Screen name="Camera" component={CameraScreen} />
        </Stack.Group>
        <Stack.Group screenLayout={modalLayout} screenOptions={{ presentation: 'modal' }}>
          <Stack.Screen name="Upgrade" component={UpgradeScreen} />
          <Stack.Screen name="SignIn" component={SignInScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
