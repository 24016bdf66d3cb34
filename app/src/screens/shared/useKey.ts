import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useStores } from '../../stores/useStores';

/** Handles a hardware key while this screen is in front. */
export function useKey(key: string, onPress: (shifted: boolean) => void, enabled = true) {
  const { keys } = useStores().ports;
  const listening = useIsFocused() && enabled;
  const press = useEffectEvent(onPress);
  useEffect(
    () => (listening ? keys?.onPress(key, (shifted) => press(shifted)) : undefined),
    [listening, keys, key],
  );
}
