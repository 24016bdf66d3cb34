import { Platform, StyleSheet, View } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';
import type { Drawing, PictureLayer } from '../../domain/drawing';
import type { MediaItem } from '../../domain/media';
import { MediaImage } from './MediaImage';

const SYSTEM_FONT = Platform.select({ web: 'system-ui' });

interface Props {
  drawing: Drawing;
  /** Layout units to one of the drawing's pixels. */
  scale: number;
  /** The items whose files the drawing names. */
  items: MediaItem[];
  label: string;
}

function placement({ width, height, transform: [a, b, , , e, f] }: PictureLayer, scale: number) {
  return {
    position: 'absolute',
    left: e * scale,
    top: f * scale,
    width: width * scale,
    height: height * scale,
    transformOrigin: 'top left',
    transform: [{ rotate: `${Math.atan2(b, a)}rad` }],
  } as const;
}

/** Shows a drawing whose pictures lie under its other layers, as `Images.paint` would save it. */
export function DrawingView({ drawing: { width, height, layers }, scale, items, label }: Props) {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.sheet, { width: width * scale, height: height * scale }]}
    >
      {layers.map((layer, index) => {
        if (layer.kind !== 'picture') return null;
        const item = items.find(({ filePath, edited }) => [filePath, edited?.filePath].includes(layer.path));
        return (
          <View key={index} style={placement(layer, scale)}>
            {item && (
              <MediaImage
                item={item}
                file={item.filePath === layer.path ? 'original' : 'shown'}
                contentFit="fill"
              />
            )}
          </View>
        );
      })}
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`} style={StyleSheet.absoluteFill}>
        {layers.map((layer, index) => {
          if (layer.kind === 'picture') return null;
          if (layer.kind === 'text') {
            return (
              <Text
                key={index}
                transform={`translate(${layer.x} ${layer.y})`}
                fill={layer.color}
                fontFamily={SYSTEM_FONT}
                fontSize={layer.size}
                fontWeight={layer.bold ? 700 : 400}
              >
                {layer.text}
              </Text>
            );
          }
          return layer.strokeWidth === null ? (
            <Path key={index} d={layer.d} fill={layer.color} />
          ) : (
            <Path
              key={index}
              d={layer.d}
              fill="none"
              stroke={layer.color}
              strokeWidth={layer.strokeWidth}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          );
        })}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { backgroundColor: '#FFFFFF', overflow: 'hidden', pointerEvents: 'none' },
});
