import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { measure, useColors, type Tone } from './theme';

/** Import each from `lucide-react-native/icons/<name>`: the package's index bundles them all. */
export type Glyph = LucideIcon;

interface Props {
  glyph: Glyph;
  tone?: Tone;
  size?: number;
}

export function Icon({ glyph: Drawn, tone = 'text', size = measure.icon }: Props) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Drawn color={colors[tone]} size={size} strokeWidth={size > measure.icon ? 1.5 : 2} />
    </View>
  );
}
