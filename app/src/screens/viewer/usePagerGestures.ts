import { useLayoutEffect } from 'react';
import {
  useCompetingGestures,
  useExclusiveGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clamp, type Point } from '../../domain/geometry';
import { DOUBLE_TAP_SCALE, NO_ZOOM, panZoom, scaleZoom, type Stage } from '../../domain/zoom';
import { settle } from '../../ui/motion';

const DIRECTION_LOCK = 10;
const CLOSE_DISTANCE = 120;
const CLOSE_SPEED = 1000;
/** A swipe counts as if it went on for this long, in seconds. */
const FOLLOW_THROUGH = 0.3;
/** How far the first and last page give, in pages. */
const OVERSHOOT = 0.15;

export interface Paging {
  index: number;
  count: number;
  /** Turns pages at once, like a flip book. */
  flips: boolean;
  /** Allows zooming alone. */
  held: boolean;
  onPage: (index: number) => void;
  onTap: () => void;
  onClose: () => void;
}

export function usePagerGestures(paging: Paging, layout: Stage, itemId: string) {
  const { index, count, flips, held, onPage, onTap, onClose } = paging;
  const position = useSharedValue(index);
  const zoom = useSharedValue(NO_ZOOM);
  const drop = useSharedValue(0);
  const touchedAt = useSharedValue({ x: 0, y: 0 });
  const intent = useSharedValue<'page' | 'close' | 'look'>('look');
  const { width } = layout.stage;

  useLayoutEffect(() => {
    position.set((shown) => (flips || Math.abs(shown - index) > 1.5 ? index : withSpring(index, settle)));
    zoom.set(NO_ZOOM);
  }, [flips, index, itemId, position, zoom]);

  const toggleZoom = (finger: Point) => {
    'worklet';
    zoom.set(
      withSpring(
        zoom.get().scale > 1 ? NO_ZOOM : scaleZoom(NO_ZOOM, DOUBLE_TAP_SCALE, finger, layout),
        settle,
      ),
    );
  };

  const pan = usePanGesture({
    minDistance: DIRECTION_LOCK,
    averageTouches: true,
    onBegin: ({ x, y }) => {
      touchedAt.set({ x, y });
    },
    onActivate: ({ x, y, numberOfPointers }) => {
      const sideways = Math.abs(x - touchedAt.get().x) > Math.abs(y - touchedAt.get().y);
      intent.set(held || zoom.get().scale > 1 || numberOfPointers > 1 ? 'look' : sideways ? 'page' : 'close');
    },
    onUpdate: ({ changeX, changeY, translationY }) => {
      if (intent.get() === 'look') zoom.set(panZoom(zoom.get(), { x: changeX, y: changeY }, layout));
      else if (intent.get() === 'close') drop.set(Math.max(0, translationY));
      else position.set(clamp(position.get() - changeX / width, -OVERSHOOT, count - 1 + OVERSHOOT));
    },
    onDeactivate: ({ translationX, velocityX, velocityY }) => {
      const swipe = intent.get() === 'page' ? translationX + velocityX * FOLLOW_THROUGH : 0;
      const step = Math.abs(swipe) > Math.min(width / 3, CLOSE_DISTANCE) ? -Math.sign(swipe) : 0;
      const page = clamp(index + step, 0, count - 1);
      if (page !== index) scheduleOnRN(onPage, page);
      if (intent.get() === 'close' && (drop.get() > CLOSE_DISTANCE || velocityY > CLOSE_SPEED))
        scheduleOnRN(onClose);
      position.set(withSpring(page, settle));
      drop.set(withSpring(0, settle));
    },
  });

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      intent.set('look');
      zoom.set(scaleZoom(zoom.get(), zoom.get().scale * scaleChange, { x: focalX, y: focalY }, layout));
    },
  });

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDelay: 250,
    maxDistance: 40,
    onActivate: ({ x, y }) => {
      toggleZoom({ x, y });
    },
  });

  const tap = useTapGesture({
    maxDistance: DIRECTION_LOCK,
    onActivate: () => {
      scheduleOnRN(onTap);
    },
  });

  const gesture = useCompetingGestures(
    useSimultaneousGestures(pan, pinch),
    useExclusiveGestures(doubleTap, tap),
  );
  return { gesture, position, zoom, drop, toggleZoom };
}
