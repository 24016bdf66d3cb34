import type { Glyph } from './Icon';
import { Row } from './Row';
import { Section } from './Section';
import { Sheet } from './Sheet';
import type { Tone } from './theme';

interface MenuItem {
  label: string;
  detail?: string;
  glyph: Glyph;
  tone?: Tone;
  disabled?: boolean;
  onPress: () => void;
}

interface Props {
  title: string;
  items: (MenuItem | false)[];
  onClose: () => void;
}

export function Menu({ title, items, onClose }: Props) {
  return (
    <Sheet title={title} onClose={onClose}>
      <Section>
        {items
          .filter((item) => item !== false)
          .map((item) => (
            <Row
              key={item.label}
              {...item}
              onPress={() => {
                onClose();
                item.onPress();
              }}
            />
          ))}
      </Section>
    </Sheet>
  );
}
