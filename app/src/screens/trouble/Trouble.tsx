import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { UserError } from '../../domain/errors';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';

interface Props {
  title: string;
  failure: unknown;
  onRetry: () => void;
  children?: ReactNode;
}

export function Trouble({ title, failure, onRetry, children }: Props) {
  const message =
    failure instanceof UserError
      ? failure.message
      : 'Nothing was deleted. Your photos and videos are still on this device.';
  return (
    <Screen>
      <EmptyState glyph={TriangleAlert} title={title} message={message}>
        <Button label="Try again" onPress={onRetry} />
        {children}
      </EmptyState>
    </Screen>
  );
}
