import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useStores } from '../../stores/useStores';

/** Handles a hardware key while this screen is in front. */
export function useKey(key: string, onPress: () => void) {
  const { keys } = useStores().ports;
  const focused = useIsFocused();
  const press = useEffectEvent(onPress);
  useEffect(() => (focused ? keys?.onPress(key, () => press()) : undefined), [focused, keys, key]);
}
