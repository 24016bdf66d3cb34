import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CameraAbilities } from '../../ports/Camera';
import { useStores } from '../../stores/useStores';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { radius, space, useColors } from '../../ui/theme';
import { BENEFITS } from './benefits';

/** What Premium adds, and which of it this device cannot give. */
export function BenefitList() {
  const { notices, ports } = useStores();
  const colors = useColors();
  // Undefined until the camera has answered, and null if it could not.
  const [abilities, setAbilities] = useState<CameraAbilities | null>();
  useEffect(() => void ports.camera.describe().then(setAbilities, () => setAbilities(null)), [ports]);

  async function checkCamera() {
    const found = (await ports.camera.requestAccess('camera')) ? await ports.camera.describe() : null;
    if (!found) notices.error("Couldn't check. Allow access to a camera and try again.");
    setAbilities(found);
  }

  return (
    <View style={styles.list}>
      {abilities === null && (
        <Section>
          <Row
            label="Check this camera"
            detail="Not every camera has HDR, 4K or manual controls. Find out before you pay."
            tone="link"
            onPress={() => notices.watch(checkCamera())}
          />
        </Section>
      )}
      {BENEFITS.map(({ glyph, title, promise, shortfall }) => {
        const caveat = abilities && shortfall?.(abilities);
        return (
          <View
            key={title}
            accessible
            role="group"
            aria-label={`${title}. ${caveat ?? promise}`}
            style={styles.benefit}
          >
            <View style={[styles.tile, { backgroundColor: colors.card }]}>
              <Icon glyph={glyph} tone={caveat ? 'secondary' : 'text'} />
            </View>
            <View style={styles.words}>
              <Text variant="heading">{title}</Text>
              <Text variant="secondary" tone={caveat ? 'warning' : 'secondary'}>
                {caveat ?? promise}
              </Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.lg },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  tile: { padding: space.md, borderRadius: radius.md },
  words: { flex: 1 },
});
