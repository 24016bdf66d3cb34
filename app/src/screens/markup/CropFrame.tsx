import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { cornersOf } from '../../domain/crop';
import { rectPath } from '../../domain/drawing';
import type { Rect, Size } from '../../domain/geometry';
import { overPicture } from '../../ui/theme';

export function CropFrame({ stage, crop }: { stage: Size; crop: Rect }) {
  const { x, y, width, height } = crop;
  const thirds = [1 / 3, 2 / 3].map(
    (third) => `M${x + width * third} ${y}v${height}M${x} ${y + height * third}h${width}`,
  );
  return (
    <Svg {...stage} style={styles.frame}>
      <Path
        d={rectPath({ x: 0, y: 0, ...stage }) + rectPath(crop)}
        fill={overPicture.scrim}
        fillRule="evenodd"
      />
      <Path d={thirds.join('')} stroke={overPicture.text} strokeOpacity={0.4} />
      <Path d={rectPath(crop)} fill="none" stroke={overPicture.text} strokeWidth={2} />
      {cornersOf(crop).map((corner, index) => (
        <Circle
          key={index}
          cx={corner.x}
          cy={corner.y}
          r={9}
          fill={overPicture.text}
          stroke={overPicture.scrim}
        />
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', pointerEvents: 'none' },
});
