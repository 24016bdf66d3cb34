import { useIsFocused } from '@react-navigation/native';
import { useRef } from 'react';

/** For an observer: stops following a value while another screen is in front, so that no save redraws this one. */
export function useHeldWhileHidden<Value extends object>(read: () => Value): Value {
  const held = useRef<Value>(null);
  if (useIsFocused() || !held.current) held.current = read();
  return held.current;
}
