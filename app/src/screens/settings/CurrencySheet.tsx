import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { CURRENCIES } from '../../domain/currencies';
import { useStores } from '../../stores/useStores';
import { ChoiceRow } from '../../ui/ChoiceRow';
import { Section } from '../../ui/Section';
import { Sheet } from '../../ui/Sheet';
import { TextField } from '../../ui/TextField';

const COMMON = ['USD', 'EUR', 'GBP', 'CAD', 'AUD', 'JPY', 'INR'];

export const CurrencySheet = observer(function CurrencySheet({ onClose }: { onClose: () => void }) {
  const { ports, settings } = useStores();
  const [typed, setTyped] = useState('');
  const wanted = typed.trim().toUpperCase();
  const codes = wanted
    ? CURRENCIES.filter((code) => code.startsWith(wanted))
    : [null, ...new Set([settings.currency, ...COMMON])];
  return (
    <Sheet title="Currency" onClose={onClose}>
      <TextField
        label="Currency code"
        placeholder="Such as CHF"
        error={codes.length === 0 ? 'No currency has this code.' : undefined}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
      />
      <Section>
        {codes.map((currency) => (
          <ChoiceRow
            key={currency}
            label={currency ?? `This device's region (${ports.regionCurrency()})`}
            chosen={currency === settings.current.currency}
            onPress={() => {
              settings.change({ currency });
              onClose();
            }}
          />
        ))}
      </Section>
    </Sheet>
  );
});
