import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';
import { mapRect } from '../../domain/edit';
import { editDrawing } from '../../domain/editDrawing';
import { scaleToFit, type Point } from '../../domain/geometry';
import { countOf } from '../../domain/wording';
import type { MarkupStore } from '../../stores/MarkupStore';
import { useStores } from '../../stores/useStores';
import { DragArea } from '../../ui/DragArea';
import { measure, space } from '../../ui/theme';
import { useSize } from '../../ui/useSize';
import { DrawingView } from '../shared/DrawingView';
import { useKey } from '../shared/useKey';
import { CropFrame } from './CropFrame';

export const Canvas = observer(function Canvas({ markup }: { markup: MarkupStore }) {
  const { images } = useStores().ports;
  const [stage, onLayout] = useSize();
  const { frame, photo, shown } = markup;

  // The margin leaves room to take hold of a corner that is on the picture's edge.
  const scale = scaleToFit(frame, stage, space.xl);
  const left = (stage.width - frame.width * scale) / 2;
  const top = (stage.height - frame.height * scale) / 2;
  const toFrame = ({ x, y }: Point) => ({ x: (x - left) / scale, y: (y - top) / scale });
  const toStage = ({ x, y }: Point) => ({ x: x * scale + left, y: y * scale + top });

  useKey('ArrowLeft', (shifted) => markup.nudge({ x: -1, y: 0 }, shifted));
  useKey('ArrowRight', (shifted) => markup.nudge({ x: 1, y: 0 }, shifted));
  useKey('ArrowUp', (shifted) => markup.nudge({ x: 0, y: -1 }, shifted));
  useKey('ArrowDown', (shifted) => markup.nudge({ x: 0, y: 1 }, shifted));

  return (
    <DragArea
      style={styles.stage}
      onLayout={onLayout}
      onDrag={(from, to) => markup.drag(toFrame(from), toFrame(to), measure.target / scale)}
      onDragEnd={() => markup.endDrag()}
    >
      <DrawingView
        label={`The photo, with ${countOf(shown.marks.length, 'mark')}`}
        drawing={editDrawing(photo, shown, images.measureText)}
        scale={scale}
        items={[photo]}
      />
      {markup.tool === 'crop' && (
        <CropFrame stage={stage} crop={mapRect(markup.crop, (corner) => toStage(frame.toPixels(corner)))} />
      )}
    </DragArea>
  );
});

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
