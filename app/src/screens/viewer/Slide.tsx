import { useVideoPlayer, VideoView, type VideoPlayer } from 'expo-video';
import { useCallback, useEffect, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MediaItem } from '../../domain/media';
import { useStores } from '../../stores/useStores';
import { Text } from '../../ui/Text';
import { overPicture, radius, space } from '../../ui/theme';
import { describeItem } from '../shared/describeItem';
import { MediaImage } from '../shared/MediaImage';
import { useMediaUri } from '../shared/useMediaUri';

const MISSING = 'This file is missing from the device. Restoring a backup brings it back.';
const UNREADABLE = 'This device cannot show this file. You can still share it.';

/** Android refuses to draw a bitmap of over 100 MB. */
const MAX_WHOLE_PIXELS = 25_000_000;

type OnPlayer = (player: VideoPlayer | null) => void;

/** One item, over its thumbnail. A video gets a player only when `onPlayer` is there to take it. */
export function Slide({ item, onPlayer }: { item: MediaItem; onPlayer?: OnPlayer }) {
  const { Picture } = useStores().ports;
  const uri = useMediaUri(item, 'shown');
  const [failedUri, setFailedUri] = useState<string | null>();
  const fail = useCallback(() => setFailedUri(uri), [uri]);
  const problem = uri === null ? MISSING : uri && uri === failedUri ? UNREADABLE : null;
  return (
    <View style={styles.slide}>
      <View accessible role="img" aria-label={describeItem(item)} style={StyleSheet.absoluteFill}>
        <MediaImage item={item} contentFit="contain" />
        {uri && item.kind === 'photo' && (
          <Picture
            testID="media-shown"
            uri={uri}
            zoomable={item.width * item.height <= MAX_WHOLE_PIXELS}
            contentFit="contain"
            onError={fail}
            style={StyleSheet.absoluteFill}
          />
        )}
        {uri && item.kind === 'video' && onPlayer && (
          <Video key={uri} uri={uri} onPlayer={onPlayer} onError={fail} />
        )}
      </View>
      {problem && (
        <Text centered style={styles.problem}>
          {problem}
        </Text>
      )}
    </View>
  );
}

function Video({ uri, onPlayer, onError }: { uri: string; onPlayer: OnPlayer; onError: () => void }) {
  const player = useVideoPlayer(uri);
  // A layout effect, so that the controls let go of the player before it is released.
  useLayoutEffect(() => {
    onPlayer(player);
    return () => onPlayer(null);
  }, [onPlayer, player]);
  useEffect(() => {
    const watching = player.addListener('statusChange', ({ status }) => {
      if (status === 'error') onError();
    });
    return () => watching.remove();
  }, [onError, player]);
  // Android's default surface cannot be zoomed or dragged.
  return (
    <VideoView
      player={player}
      nativeControls={false}
      playsInline
      contentFit="contain"
      surfaceType="textureView"
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({
  slide: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  video: { position: 'absolute', width: '100%', height: '100%' },
  problem: {
    margin: space.xl,
    padding: space.lg,
    borderRadius: radius.md,
    backgroundColor: overPicture.scrim,
  },
});
