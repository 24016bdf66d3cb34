import { useIsFocused } from '@react-navigation/native';
import { useEvent } from 'expo';
import type { VideoPlayer } from 'expo-video';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDuration } from '../../domain/wording';
import { useStores } from '../../stores/useStores';
import { BAR_TEXT_SCALE } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { Slider } from '../../ui/Slider';
import { Text } from '../../ui/Text';
import { measure, space } from '../../ui/theme';
import { useKey } from '../shared/useKey';

const TICK_MS = 100;
const STEPS = 100;
/** Nearer the end than this, Play starts again. */
const END_SEC = 0.1;

export function PlaybackBar({ player, durationSec }: { player: VideoPlayer; durationSec: number }) {
  const { lifecycle } = useStores().ports;
  const focused = useIsFocused();
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: player.playing });
  const [time, setTime] = useState(0);

  // Polled, because the browser's player never stops its own timer for time updates.
  useEffect(() => {
    setTime(player.currentTime);
    const timer = isPlaying ? setInterval(() => setTime(player.currentTime), TICK_MS) : undefined;
    return () => clearInterval(timer);
  }, [isPlaying, player]);

  useEffect(() => {
    if (!focused) player.pause();
    return lifecycle.onChange(() => player.pause());
  }, [focused, lifecycle, player]);

  function seek(seconds: number) {
    player.currentTime = seconds;
    setTime(seconds);
  }

  function play() {
    if (player.duration - player.currentTime < END_SEC) seek(0);
    player.play();
  }

  const toggle = isPlaying ? () => player.pause() : play;
  useKey(' ', toggle);

  return (
    <View style={styles.bar}>
      <IconButton label={isPlaying ? 'Pause' : 'Play'} glyph={isPlaying ? Pause : Play} onPress={toggle} />
      <View style={styles.track}>
        <Slider
          label="Position"
          min={0}
          max={STEPS}
          value={Math.min(STEPS, Math.round((time / durationSec) * STEPS))}
          valueText={formatDuration(time)}
          onChange={(step) => seek((step / STEPS) * durationSec)}
        />
      </View>
      <Text variant="caption" digits maxScale={BAR_TEXT_SCALE}>
        {formatDuration(time)} / {formatDuration(durationSec)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    width: '100%',
    maxWidth: measure.form,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.xs,
    paddingRight: space.lg,
  },
  track: { flex: 1 },
});
