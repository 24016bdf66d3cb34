import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useStores } from '../../stores/useStores';
import { ChoiceRow } from '../../ui/ChoiceRow';
import { FormPage } from '../../ui/FormPage';
import { Header } from '../../ui/Header';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import type { ScreenProps } from '../shared/routes';
import { AccountSection } from './AccountSection';
import { BackupSection } from './BackupSection';
import { CurrencySheet } from './CurrencySheet';
import { StorageSection } from './StorageSection';

export const SettingsScreen = observer(function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { notices, settings, storage } = useStores();
  const [choosingCurrency, setChoosingCurrency] = useState(false);
  const choice = <Key extends 'defaultMode' | 'projectChoice'>(
    key: Key,
    value: (typeof settings.current)[Key],
  ) => ({
    chosen: settings.current[key] === value,
    onPress: () => settings.change({ [key]: value }),
  });
  return (
    <Screen>
      <Header title="Settings" onExit={() => navigation.goBack()} />
      <FormPage>
        <AccountSection />
        <Section title="Default capture mode">
          <ChoiceRow label="Photo" {...choice('defaultMode', 'photo')} />
          <ChoiceRow label="Video" {...choice('defaultMode', 'video')} />
        </Section>
        <Section title="Project for the camera">
          <ChoiceRow label="Last used" {...choice('projectChoice', 'lastUsed')} />
          <ChoiceRow label="Always ask" {...choice('projectChoice', 'ask')} />
        </Section>
        <Section title="Receipts" footnote="For new amounts. Those already entered keep their currency.">
          <Row label="Currency" value={settings.currency} onPress={() => setChoosingCurrency(true)} />
        </Section>
        <StorageSection />
        <BackupSection />
        <Section>
          <Row label="Delete all data" tone="danger" onPress={() => notices.watch(storage.deleteAll())} />
        </Section>
      </FormPage>
      {choosingCurrency && <CurrencySheet onClose={() => setChoosingCurrency(false)} />}
    </Screen>
  );
});
