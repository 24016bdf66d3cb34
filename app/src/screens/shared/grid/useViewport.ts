import { useEffect, useState } from 'react';
import type { NativeScrollEvent } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { clamp } from '../../../domain/geometry';
import type { gridLayout } from './gridLayout';

/** How far beyond the screen rows are made ready, in screens: the way it is moving, and the other. */
const AHEAD = 1.5;
const BEHIND = 0.4;
/** After opening or a jump, what is on screen loads alone for this long. */
const HEAD_START_MS = 150;

interface View {
  offset: number;
  downwards: boolean;
  stage: 'opening' | 'jumped' | 'steady';
}

/** Follows a grid's scrolling, about a row at a time. `span` is the stretch whose rows should exist. */
export function useViewport(layout: ReturnType<typeof gridLayout>, height: number) {
  const maxOffset = Math.max(0, layout.height - height);
  const exactOffset = useSharedValue(0);
  const [view, setView] = useState<View>({ offset: 0, downwards: true, stage: 'opening' });
  const { downwards, stage } = view;
  const offset = clamp(view.offset, 0, maxOffset);
  const pinned = layout.monthAt(offset);

  function follow({ contentOffset: { y }, layoutMeasurement }: NativeScrollEvent) {
    // In a browser, a grid that another screen has just covered reports that it is at the top.
    if (layoutMeasurement.height === 0) return;
    exactOffset.set(y);
    const moved = Math.abs(y - view.offset);
    if (moved > layout.tile || layout.monthAt(y) !== pinned)
      setView({
        offset: y,
        downwards: y > view.offset,
        stage: moved > height * (AHEAD + 1) ? 'jumped' : 'steady',
      });
  }

  useEffect(() => {
    if (view.stage === 'steady') return;
    const timer = setTimeout(() => setView({ ...view, stage: 'steady' }), HEAD_START_MS);
    return () => clearTimeout(timer);
  }, [view]);

  const margin = (ahead: boolean) =>
    stage === 'steady' ? Math.max(layout.tile, height * (ahead ? AHEAD : BEHIND)) : 0;
  const span = [offset - margin(!downwards), offset + height + margin(downwards)] as const;
  return { exactOffset, maxOffset, pinned, span, stage, follow };
}
