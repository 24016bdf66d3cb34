import { useEffect, useState } from 'react';
import type { PaymentService } from '../../ports/PaymentService';
import { Text } from '../../ui/Text';

export function Price({ payments }: { payments: PaymentService }) {
  const [line, setLine] = useState('Asking the store for the price…');
  useEffect(() => {
    payments.price().then(
      (price) => setLine(`${price}, paid once`),
      () => setLine('The store shows the price before you pay'),
    );
  }, [payments]);

  return (
    <Text variant="heading" centered>
      {line}
    </Text>
  );
}
