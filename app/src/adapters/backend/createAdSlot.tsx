import { AD_IMAGE_PATH, routes, type Ad } from '@photo-organizer/api';
import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { Linking, Pressable, StyleSheet } from 'react-native';
import type { AdSlot, AdSlotProps } from '../../ports/AdSlot';
import type { Client } from './createClient';

const LIST_LASTS_MS = 60 * 60 * 1000;

// Nobody needs to hear that an ad failed.
const ignore = () => undefined;

/** Gives the server's ads in turn. The list is kept, so the server cannot follow a user from screen to screen. */
function rotate({ call }: Client): () => Promise<Ad | undefined> {
  let list = { ads: [] as Ad[], expiresAt: 0 };
  let turn = Math.floor(Math.random() * 1000);
  return async () => {
    if (Date.now() > list.expiresAt)
      list = { ...(await call(routes.ads)), expiresAt: Date.now() + LIST_LASTS_MS };
    return list.ads[turn++ % list.ads.length];
  };
}

export function createAdSlot(client: Client): AdSlot {
  const nextAd = rotate(client);

  return function ServerAdSlot({ Frame }: AdSlotProps) {
    const [ad, setAd] = useState<Ad>();
    useEffect(() => void nextAd().then(setAd, ignore), []);
    if (!ad) return null;

    return (
      <Frame>
        <Pressable
          role="link"
          aria-label={ad.description}
          onPress={() => void Linking.openURL(ad.link).catch(ignore)}
          style={({ pressed }) => [styles.fill, pressed && styles.pressed]}
        >
          <Image
            source={client.urlOf(AD_IMAGE_PATH, ad.id)}
            accessibilityLabel=""
            contentFit="contain"
            onError={() => setAd(undefined)}
            style={styles.fill}
          />
        </Pressable>
      </Frame>
    );
  };
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  pressed: { opacity: 0.6 },
});
