import { observable, runInAction } from 'mobx';
import type { Observable } from 'rxjs';

/** Lets MobX observers read one of the library's states. It follows until the library closes. */
export function mirror<T>(state$: Observable<T>): { get(): T } {
  const box = observable.box<T>(undefined as T, { deep: false });
  state$.subscribe((value) => runInAction(() => box.set(value)));
  return box;
}
