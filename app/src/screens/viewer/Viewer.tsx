import type { VideoPlayer } from 'expo-video';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { observer } from 'mobx-react-lite';
import { useEffect, useRef, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { formatMoney } from '../../domain/money';
import type { Sequence } from '../../stores/browsing/Sequence';
import { BAR_TEXT_SCALE } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { measure, overPicture, space, useColors } from '../../ui/theme';
import { useSize } from '../../ui/useSize';
import { useItemWindow } from '../shared/useItemWindow';
import { useKey } from '../shared/useKey';
import { useLeaveWhen } from '../shared/useLeaveWhen';
import { useNavigator } from '../shared/useNavigator';
import { DetailsSheet } from './DetailsSheet';
import { ItemActions } from './ItemActions';
import { Pager, type PagerHandle } from './Pager';
import type { Place } from './Place';
import { PlaybackBar } from './PlaybackBar';
import { Slide } from './Slide';
import { Steppers } from './Steppers';
import { useSlideshow } from './useSlideshow';
import { ViewerHeader } from './ViewerHeader';

/** Rows are read further ahead than pictures, so that a swipe never waits for a query. */
const REACH = 3;

interface Props {
  load: () => Sequence | Promise<Sequence>;
  place: Place;
  mode: 'project' | 'visit' | 'playlist';
}

export const Viewer = observer(function Viewer({ load, place, mode }: Props) {
  const navigator = useNavigator();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [{ width }, onLayout] = useSize();
  const items = useItemWindow(load, { reach: REACH, followedId: place.itemId });
  const slideshow = useSlideshow(items, mode === 'playlist');
  const pager = useRef<PagerHandle>(null);
  const [player, setPlayer] = useState<VideoPlayer | null>(null);
  const [showing, setShowing] = useState<'controls' | 'picture' | 'details'>(
    place.drafts.has(place.itemId) ? 'details' : 'controls',
  );
  const { unsaved } = place;

  const close = () => navigator.goBack();
  useLeaveWhen(items.sequence?.count === 0);
  useKey('Escape', close, showing !== 'details');
  const steer = (x: number, y: number) => () => {
    if (!pager.current?.look({ x, y }) && !unsaved) items.moveTo(items.index + x);
  };
  useKey('ArrowLeft', steer(-1, 0));
  useKey('ArrowRight', steer(1, 0));
  useKey('ArrowUp', steer(0, -1));
  useKey('ArrowDown', steer(0, 1));

  const item = items.current;
  useEffect(() => {
    if (item) place.itemId = item.id;
  }, [item, place]);

  const beside = width > measure.list;
  const caption = [item?.amount && formatMoney(item.amount), item?.note].filter(Boolean).join(' · ');
  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.page }]}
    >
      <View style={[styles.fill, beside && styles.row]} onLayout={onLayout}>
        {item && (
          <View style={styles.fill}>
            <Pager
              ref={pager}
              items={items}
              current={item}
              flips={slideshow.running}
              held={unsaved}
              onTap={() =>
                setShowing((shown) =>
                  shown === 'controls' ? 'picture' : shown === 'picture' ? 'controls' : shown,
                )
              }
              onClose={close}
              render={(shown) => (
                <Slide item={shown} onPlayer={shown === item && !slideshow.running ? setPlayer : undefined} />
              )}
            />
            <View style={[styles.bar, { paddingTop: insets.top }, showing === 'picture' && styles.hidden]}>
              <ViewerHeader
                item={item}
                plain={mode === 'visit' || showing === 'details' || slideshow.running}
              />
            </View>
            <View
              style={[
                styles.bar,
                styles.foot,
                { paddingBottom: insets.bottom },
                showing !== 'controls' && styles.hidden,
              ]}
            >
              {caption !== '' && (
                <Text
                  variant="secondary"
                  centered
                  numberOfLines={2}
                  maxScale={BAR_TEXT_SCALE}
                  style={styles.caption}
                >
                  {caption}
                </Text>
              )}
              {player && item.durationSec !== null && (
                <PlaybackBar key={item.id} player={player} durationSec={item.durationSec} />
              )}
              <Steppers items={items} onZoom={() => pager.current?.toggleZoom()}>
                {mode === 'playlist' && (
                  <IconButton
                    label={slideshow.running ? 'Pause slideshow' : 'Play slideshow'}
                    glyph={slideshow.running ? Pause : Play}
                    onPress={slideshow.toggle}
                  />
                )}
              </Steppers>
              {!slideshow.running && (
                <ItemActions
                  item={item}
                  visiting={mode === 'visit'}
                  detailsOpen={showing === 'details'}
                  onDetails={() => setShowing('details')}
                />
              )}
            </View>
          </View>
        )}
        {item && showing === 'details' && (
          <DetailsSheet
            item={item}
            items={items}
            place={place}
            beside={beside}
            onClose={() => setShowing('controls')}
          />
        )}
      </View>
    </KeyboardAvoidingView>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  bar: { backgroundColor: overPicture.scrim },
  foot: { marginTop: 'auto' },
  hidden: { display: 'none' },
  caption: { paddingHorizontal: space.lg, paddingTop: space.md },
});
