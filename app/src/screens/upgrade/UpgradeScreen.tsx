import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useStores } from '../../stores/useStores';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { FormPage } from '../../ui/FormPage';
import { haptics } from '../../ui/haptics';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import type { ScreenProps } from '../shared/routes';
import { useErrand } from '../shared/useErrand';
import { BenefitList } from './BenefitList';
import { Checkout } from './Checkout';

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
        <FormPage>
          <View style={{ gap: space.xs }}>
            <Text role="heading" aria-level={2} variant="largeTitle">
              Premium
            </Text>
            <Text tone="secondary">A project for every job. No subscription.</Text>
          </View>
          <BenefitList />
          <Checkout onErrand={runErrand} />
        </FormPage>
      )}
    </Screen>
  );
});
