import { Row } from '@photo-organizer/app/src/ui/Row';
import { Section } from '@photo-organizer/app/src/ui/Section';
import { SwitchRow } from '@photo-organizer/app/src/ui/SwitchRow';
import { Tappable } from '@photo-organizer/app/src/ui/Tappable';
import { Text } from '@photo-organizer/app/src/ui/Text';
import { radius, space, useColors } from '@photo-organizer/app/src/ui/theme';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

export const NOTHING_FORCED = { decline: false, lowDisk: false, fullDisk: false };
type Forced = typeof NOTHING_FORCED;

const SWITCHES = [
  { name: 'decline', label: 'Decline payments' },
  { name: 'lowDisk', label: 'Low disk', detail: 'Camera warns' },
  { name: 'fullDisk', label: 'Full disk', detail: 'Camera refuses' },
] as const;

interface Props {
  onForce: (forced: Forced) => void;
  /** Resolves with what happened. */
  onRefund: () => Promise<string>;
}

/** A tab at the screen's edge that forces what is hard to bring about by hand. */
export function DevPanel({ onForce, onRefund }: Props) {
  const colors = useColors();
  const [isOpen, setOpen] = useState(false);
  const [forced, setForced] = useState(NOTHING_FORCED);
  const [outcome, setOutcome] = useState<string>();

  function force(next: Forced) {
    setForced(next);
    onForce(next);
  }

  return (
    <View role="complementary" aria-label="Stand-ins" style={styles.dock}>
      {isOpen && (
        <View style={[styles.panel, { backgroundColor: colors.page, borderColor: colors.warning }]}>
          <Section title="Stand-ins" footnote={outcome}>
            {SWITCHES.map(({ name, ...row }) => (
              <SwitchRow
                key={name}
                on={forced[name]}
                onChange={(on) => force({ ...forced, [name]: on })}
                {...row}
              />
            ))}
            <Row label="Refund Premium" tone="link" onPress={() => void onRefund().then(setOutcome)} />
          </Section>
        </View>
      )}
      <Tappable
        label="Developer panel"
        aria-expanded={isOpen}
        hitSlop={space.md}
        onPress={() => setOpen(!isOpen)}
        style={[styles.tab, { backgroundColor: colors.warning }]}
      >
        <Text variant="badge" tone="page" centered maxScale={1} style={styles.tabText}>
          Dev
        </Text>
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { position: 'absolute', left: 0, top: '38%', flexDirection: 'row', pointerEvents: 'box-none' },
  panel: { width: 280, padding: space.sm, borderWidth: 2, borderBottomRightRadius: radius.md },
  tab: {
    width: space.lg,
    height: space.huge,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopRightRadius: radius.sm,
    borderBottomRightRadius: radius.sm,
  },
  tabText: { width: space.huge, transform: [{ rotate: '90deg' }] },
});
