import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

/** For a screen that is dark in either theme. */
export function LightStatusBar() {
  return useIsFocused() && <StatusBar style="light" />;
}
