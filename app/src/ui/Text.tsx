import { PixelRatio, Platform, Text as NativeText, type TextProps, type TextStyle } from 'react-native';
import { useColors, type Tone } from './theme';

const VARIANTS = {
  largeTitle: { size: 34, line: 41, weight: '700' },
  title: { size: 22, line: 28, weight: '700' },
  heading: { size: 17, line: 22, weight: '600' },
  body: { size: 17, line: 22, weight: '400' },
  secondary: { size: 15, line: 20, weight: '400' },
  label: { size: 15, line: 20, weight: '600' },
  caption: { size: 13, line: 18, weight: '400' },
  badge: { size: 12, line: 16, weight: '600' },
} as const;

export const MAX_TEXT_SCALE = 2;
/** Any larger, and one word would not fit across a small phone. */
const LARGE_TITLE_SCALE = 1.4;

/** Phones scale points by the user's text size. A browser scales only rem. */
function scalable(points: number, maxScale: number) {
  return (Platform.OS === 'web' ? `min(${points / 16}rem, ${points * maxScale}px)` : points) as number;
}

/** A length that grows with the user's text size. */
export function textLength(points: number): number {
  return Platform.OS === 'web'
    ? scalable(points, MAX_TEXT_SCALE)
    : points * Math.min(PixelRatio.getFontScale(), MAX_TEXT_SCALE);
}

export function textStyle(variant: keyof typeof VARIANTS, maxScale = MAX_TEXT_SCALE): TextStyle {
  const { size, line, weight } = VARIANTS[variant];
  return { fontSize: scalable(size, maxScale), lineHeight: scalable(line, maxScale), fontWeight: weight };
}

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
  centered?: boolean;
  /** Fixed-width digits, for timers and counts. */
  digits?: boolean;
  maxScale?: number;
}

export function Text({
  variant = 'body',
  tone = 'text',
  centered,
  digits,
  maxScale = variant === 'largeTitle' ? LARGE_TITLE_SCALE : MAX_TEXT_SCALE,
  style,
  ...props
}: Props) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      style={[
        textStyle(variant, maxScale),
        { color: colors[tone] },
        centered && { textAlign: 'center' },
        digits && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  );
}
