import Check from 'lucide-react-native/icons/check';
import { Icon } from './Icon';
import { Row, type RowProps } from './Row';

export function ChoiceRow({ chosen, ...props }: RowProps & { chosen: boolean }) {
  return (
    <Row
      role="radio"
      aria-checked={chosen}
      trailing={chosen && <Icon glyph={Check} tone="link" />}
      {...props}
    />
  );
}
