import { useRef } from 'react';
import { useStores } from '../../stores/useStores';

/** For an observer: stops following a value while Camera is in front, so that no shot redraws this screen. */
export function useHeldWhileShooting<Value extends object>(read: () => Value): Value {
  const held = useRef<Value>(null);
  if (!useStores().capture.viewfinder.visible || !held.current) held.current = read();
  return held.current;
}
