import { createContext, use, useSyncExternalStore, type ReactNode } from 'react';
import { Appearance } from 'react-native';

const light = {
  page: '#FFFFFF',
  card: '#F2F2F4',
  raised: '#FFFFFF',
  /** Hairlines and tracks. */
  line: '#DEDEE2',
  text: '#111113',
  secondary: '#5F5F66',
  outline: '#85858C',
  link: '#0B5FD0',
  danger: '#C4201F',
  warning: '#8A5700',
};

const dark: typeof light = {
  page: '#000000',
  card: '#1C1C1E',
  raised: '#2C2C2E',
  line: '#3A3A3E',
  text: '#F5F5F7',
  secondary: '#A5A5AD',
  outline: '#7C7C84',
  link: '#6CACFF',
  danger: '#FF7B72',
  warning: '#FFD43B',
};

export type Tone = keyof typeof light;

/** For whatever lies over a picture, in either theme. */
export const overPicture = {
  scrim: 'rgba(0, 0, 0, 0.65)',
  text: '#FFFFFF',
  active: '#FFD43B',
  recording: '#D92D20',
};

export const space = { hair: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, huge: 48 };
export const radius = { sm: 8, md: 12, lg: 20, pill: 999 };
export const measure = { icon: 24, target: 48, button: 52, form: 560, list: 720 };

const IsDark = createContext(false);

function onSchemeChange(listener: () => void) {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

/** One listener for the whole app. The browser's `useColorScheme` adds one at every render, and can miss a change. */
export function SystemTheme({ children }: { children: ReactNode }) {
  const isDark = useSyncExternalStore(onSchemeChange, () => Appearance.getColorScheme() === 'dark');
  return <IsDark value={isDark}>{children}</IsDark>;
}

export function AlwaysDark({ children }: { children: ReactNode }) {
  return <IsDark value>{children}</IsDark>;
}

export function useIsDark(): boolean {
  return use(IsDark);
}

export function useColors() {
  return useIsDark() ? dark : light;
}
