import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { clamp, fitInside } from '../../domain/geometry';
import { shownFile, type MediaItem } from '../../domain/media';
import type { Pair } from '../../domain/pairDrawing';
import { formatDate } from '../../domain/wording';
import { DragArea } from '../../ui/DragArea';
import { BAR_TEXT_SCALE } from '../../ui/Header';
import { Slider } from '../../ui/Slider';
import { Text } from '../../ui/Text';
import { measure, overPicture, space, useColors } from '../../ui/theme';
import { useSize } from '../../ui/useSize';
import { MediaImage } from '../shared/MediaImage';

/** One photo over the other, with a divider to drag. */
export function Wipe({ before, after }: Pair) {
  const colors = useColors();
  const [stage, onLayout] = useSize();
  const [percent, setPercent] = useState(50);
  const size = fitInside(shownFile(after), stage);
  return (
    <>
      <View style={styles.stage} onLayout={onLayout}>
        <DragArea style={size} onDrag={(_, to) => setPercent(clamp((to.x / size.width) * 100, 0, 100))}>
          <MediaImage item={after} file="shown" />
          <View style={[styles.before, { width: `${percent}%`, backgroundColor: colors.page }]}>
            <View style={size}>
              <MediaImage item={before} file="shown" contentFit="contain" />
            </View>
          </View>
        </DragArea>
      </View>
      <View style={styles.controls}>
        <View style={styles.captions}>
          <Caption label="Before" item={before} align="left" />
          <Caption label="After" item={after} align="right" />
        </View>
        <Slider
          label="Divider"
          min={0}
          max={100}
          value={Math.round(percent)}
          valueText={`${Math.round(percent)}% before`}
          onChange={setPercent}
        />
      </View>
    </>
  );
}

function Caption({ label, item, align }: { label: string; item: MediaItem; align: 'left' | 'right' }) {
  return (
    <View>
      <Text variant="label" maxScale={BAR_TEXT_SCALE} style={{ textAlign: align }}>
        {label}
      </Text>
      <Text variant="caption" tone="secondary" maxScale={BAR_TEXT_SCALE}>
        {formatDate(item.filedAt)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  before: { height: '100%', overflow: 'hidden', borderRightWidth: 2, borderColor: overPicture.text },
  controls: {
    width: '100%',
    maxWidth: measure.form,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  captions: { flexDirection: 'row', justifyContent: 'space-between' },
});
