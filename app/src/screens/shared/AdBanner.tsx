import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStores } from '../../stores/useStores';
import { BAR_TEXT_SCALE } from '../../ui/Header';
import { Text } from '../../ui/Text';
import { space, useColors } from '../../ui/theme';

const BANNER = { width: 320, height: 50 };

/** Screens keep their buttons this far up on the free plan, so that nothing moves when an ad arrives. */
export const AD_BANNER_HEIGHT = BANNER.height + 2 * space.xs;

/** Takes no room, and loads nothing, with Premium or offline. */
export const AdBanner = observer(function AdBanner() {
  const { account, plan, ports } = useStores();
  return plan.isPremium || !account.isOnline ? null : <ports.AdSlot Frame={Frame} />;
});

function Frame({ children }: { children: ReactNode }) {
  return (
    <View
      role="group"
      aria-label="Advertisement"
      style={[styles.frame, { backgroundColor: useColors().card }]}
    >
      <Text variant="badge" tone="secondary" maxScale={BAR_TEXT_SCALE}>
        Ad
      </Text>
      <View style={styles.banner}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: AD_BANNER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
  },
  banner: { ...BANNER, flexShrink: 1 },
});
