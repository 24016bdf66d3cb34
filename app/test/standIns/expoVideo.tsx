import { EventEmitter } from 'node:events';
import { useMemo } from 'react';
import { View } from 'react-native';

export function useVideoPlayer(uri) {
  return useMemo(() => {
    const events = new EventEmitter();
    const setPlaying = (isPlaying) => {
      player.playing = isPlaying;
      events.emit('playingChange', { isPlaying });
    };
    const player = {
      uri,
      playing: false,
      currentTime: 0,
      play: () => setPlaying(true),
      pause: () => setPlaying(false),
      addListener(name, listener) {
        events.on(name, listener);
        return { remove: () => events.off(name, listener) };
      },
    };
    return player;
  }, [uri]);
}

export const VideoView = () => <View testID="media-video" />;
