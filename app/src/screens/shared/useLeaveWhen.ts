import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useNavigator } from './useNavigator';

export function useLeaveWhen(nothingToShow: boolean) {
  const navigator = useNavigator();
  const leave = useIsFocused() && nothingToShow;
  useEffect(() => {
    if (leave) navigator.goBack();
  }, [leave, navigator]);
}
