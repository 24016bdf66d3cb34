import pLimit from 'p-limit';
import type { RxCollection } from 'rxdb/plugins/core';
import { BehaviorSubject, map } from 'rxjs';
import type { KeptDocument } from './database/schemas';
import type { Kept } from './Library';

export interface Resettable<T> extends Kept<T> {
  current(): T;
  reset(): Promise<void>;
}

/** Only what was changed is stored, so a field that is added later takes its default. */
export async function openKept<T extends object>(
  collection: RxCollection<KeptDocument>,
  id: string,
  defaults: T,
): Promise<Resettable<T>> {
  const document = await collection.insertIfNotExists({ id, value: {} });
  const value$ = new BehaviorSubject(defaults);
  document.$.pipe(map((latest) => ({ ...defaults, ...latest.toJSON().value }))).subscribe((value) =>
    value$.next(value),
  );

  const inTurn = pLimit(1);
  const write = (change: (value: object) => object) =>
    inTurn(async () => {
      await document.getLatest().modify((stored) => ({ ...stored, value: change(stored.value) }));
    });

  return {
    value$,
    current: () => value$.value,
    update: (changes) => write((value) => ({ ...value, ...changes })),
    reset: () => write(() => ({})),
  };
}
