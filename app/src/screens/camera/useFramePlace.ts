import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitInside } from '../../domain/geometry';
import { radius } from '../../ui/theme';
import { DECK_HEIGHTS } from './ControlDeck';
import { TOP_BAR_HEIGHT } from './TopBar';

/** How far the frame may shrink to keep clear of the controls. */
const LEAST_SHARE = 0.85;

/** Where the whole frame is shown. */
export function useFramePlace(aspectRatio: number) {
  const screen = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const width = screen.width - insets.left - insets.right;

  function between(top: number, bottom: number) {
    const height = screen.height - insets.top - top - bottom;
    const size = fitInside({ width: aspectRatio, height: 1 }, { width, height });
    const floats = top > 0 && size.width < width;
    return { ...size, top: top + (height - size.height) / 2, borderRadius: floats ? radius.md : 0 };
  }

  const largest = between(0, 0);
  const clear = Object.values(DECK_HEIGHTS).map((deck) => between(TOP_BAR_HEIGHT, deck + insets.bottom));
  return clear.find((place) => place.width >= largest.width * LEAST_SHARE) ?? largest;
}
