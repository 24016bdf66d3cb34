import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { useStores } from '../../stores/useStores';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Footer } from '../../ui/Footer';
import { FormPage } from '../../ui/FormPage';
import { haptics } from '../../ui/haptics';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import type { ScreenProps } from '../shared/routes';
import { useErrand } from '../shared/useErrand';
import { BenefitList } from './BenefitList';
import { Checkout } from './Checkout';
import { Pitch } from './Pitch';

const RETURN_AFTER_MS = 1500;

export const UpgradeScreen = observer(function UpgradeScreen({ navigation }: ScreenProps<'Upgrade'>) {
  const { plan } = useStores();
  const [succeeded, setSucceeded] = useState(false);
  const runErrand = useErrand(() => setSucceeded(plan.isPremium));

  useEffect(() => {
    if (!succeeded) return;
    haptics.success();
    const timer = setTimeout(() => navigation.goBack(), RETURN_AFTER_MS);
    return () => clearTimeout(timer);
  }, [navigation, succeeded]);

  return (
    <Screen>
      <Header title="Upgrade" exit="Close" onExit={() => navigation.goBack()} />
      {plan.isPremium ? (
        <EmptyState glyph={BadgeCheck} title="Premium active" message="Thank you. Everything is unlocked.">
          <Button label="Done" onPress={() => navigation.goBack()} />
        </EmptyState>
      ) : (
        <>
          <FormPage>
            <Pitch />
            <BenefitList />
          </FormPage>
          <Footer>
            <Checkout onErrand={runErrand} />
          </Footer>
        </>
      )}
    </Screen>
  );
});
