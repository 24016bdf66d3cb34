import { observer } from 'mobx-react-lite';
import { useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Errand } from '../../stores/account/PurchaseStore';
import { useStores } from '../../stores/useStores';
import { Button } from '../../ui/Button';
import { BAR_TEXT_SCALE } from '../../ui/Header';
import { Text } from '../../ui/Text';
import { space, useColors } from '../../ui/theme';
import { FormAlert } from '../shared/FormAlert';
import { Price } from './Price';

const CANNOT_BUY = "Premium can't be bought in a browser. Buy it on your phone, then restore it here.";

export const Checkout = observer(function Checkout({ onErrand }: { onErrand: (errand: Errand) => void }) {
  const { ports, purchase } = useStores();
  const colors = useColors();
  const { running, setback } = purchase;
  const { payments, auth } = ports;
  // An earlier visit's setback is no longer news.
  useLayoutEffect(() => purchase.dismiss(), [purchase]);

  if (auth.unavailable) return <FormAlert message={auth.unavailable} />;

  const buttonFor = (errand: Errand, label: string) => ({
    label: setback?.kind === 'failed' && setback.errand === errand ? 'Try again' : label,
    busy: running === errand,
    disabled: running !== null,
    onPress: () => onErrand(errand),
  });

  return (
    <View style={[styles.checkout, { borderColor: colors.line }]}>
      {payments ? (
        <Price payments={payments} />
      ) : (
        <Text variant="secondary" tone="secondary" centered maxScale={BAR_TEXT_SCALE}>
          {CANNOT_BUY}
        </Text>
      )}
      {setback && <FormAlert message={setback.message} waiting={setback.kind === 'waiting'} />}
      {payments && <Button {...buttonFor('buy', 'Buy')} />}
      <Button kind={payments ? 'link' : 'main'} {...buttonFor('restore', 'Restore')} />
    </View>
  );
});

const styles = StyleSheet.create({
  checkout: { gap: space.sm, paddingTop: space.md, borderTopWidth: StyleSheet.hairlineWidth },
});
