import { AppState } from 'react-native';
import { Observable } from 'rxjs';

/** Fires each time the app comes back to the front. */
export const returns$ = new Observable<void>((to) => {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') to.next();
  });
  return () => subscription.remove();
});
