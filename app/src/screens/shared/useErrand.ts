import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import type { Errand } from '../../stores/account/PurchaseStore';
import { useStores } from '../../stores/useStores';
import { useNavigator } from './useNavigator';

/** Returns a function that buys or restores. A signed-out user signs in first, and it then carries on. */
export function useErrand(onEnded: () => void): (errand: Errand) => void {
  const { account, purchase } = useStores();
  const navigator = useNavigator();
  const afterSignIn = useRef<() => void>(null);

  useFocusEffect(
    useCallback(() => {
      if (account.current) afterSignIn.current?.();
      afterSignIn.current = null;
    }, [account]),
  );

  return (errand) => {
    const run = () => void purchase.run(errand).then(onEnded);
    if (account.current) {
      run();
    } else {
      afterSignIn.current = run;
      navigator.navigate('SignIn');
    }
  };
}
