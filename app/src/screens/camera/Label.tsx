import type { ComponentProps } from 'react';
import { Text } from '../../ui/Text';
import { overPicture } from '../../ui/theme';

/** Text over the preview. It grows less than other text, so that the picture stays in view. */
export function Label({ active, style, ...props }: ComponentProps<typeof Text> & { active?: boolean }) {
  const color = active ? overPicture.active : overPicture.text;
  return <Text variant="label" maxScale={1.3} selectable={false} style={[{ color }, style]} {...props} />;
}
