import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useKey } from './useKey';

/** Lets Escape and Android's Back close one part of a screen, and not the screen. */
export function useDismiss(onDismiss: () => void) {
  useKey('Escape', onDismiss);
  const listening = useIsFocused() && Platform.OS === 'android';
  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    if (!listening) return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      dismiss();
      return true;
    });
    return () => back.remove();
  }, [listening]);
}
