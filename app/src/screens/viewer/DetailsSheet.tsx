import { valibotResolver } from '@hookform/resolvers/valibot';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, type ComponentRef } from 'react';
import { useForm } from 'react-hook-form';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { detailsSchema, detailsText, type Details } from '../../domain/details';
import type { MediaItem } from '../../domain/media';
import type { ItemWindow } from '../../stores/browsing/ItemWindow';
import { SAVE_FAILED } from '../../stores/messageOf';
import { useStores } from '../../stores/useStores';
import { FormField } from '../../ui/FormField';
import { FormScroll } from '../../ui/FormScroll';
import { Header } from '../../ui/Header';
import { HeaderButton } from '../../ui/HeaderButton';
import { Text, textLength } from '../../ui/Text';
import { radius, space, useColors } from '../../ui/theme';
import { useDiscardGuard } from '../shared/useDiscardGuard';
import { useDismiss } from '../shared/useDismiss';
import { useSubmit } from '../shared/useSubmit';
import { itemFacts } from './itemFacts';
import type { Place } from './Place';

interface Props {
  item: MediaItem;
  items: ItemWindow;
  place: Place;
  beside: boolean;
  onClose: () => void;
}

/** Docked and not modal, because a receipt has to stay readable while its amount is typed. */
export function DetailsSheet({ item, items, place, beside, onClose }: Props) {
  const { library, locks, notices, ports, settings } = useStores();
  const colors = useColors();
  const { top, bottom } = useSafeAreaInsets();
  const form = useForm({
    defaultValues: detailsText(item, settings.currency),
    resolver: valibotResolver(detailsSchema(item, settings.currency, ports.now())),
    reValidateMode: 'onSubmit',
  });
  const { control, getValues, reset, setFocus } = form;
  const { isDirty } = form.formState;

  // The fields stay mounted from item to item, so that the keyboard stays up.
  const fill = useEffectEvent(() => {
    reset(detailsText(item, settings.currency), { keepFieldsRef: true });
    const draft = place.drafts.get(item.id);
    place.drafts.delete(item.id);
    if (draft) reset(draft, { keepFieldsRef: true, keepDefaultValues: true });
    return () => {
      if (locks.isClosed(item.projectId)) place.drafts.set(item.id, getValues());
      else place.setUnsaved(false);
    };
  });
  useLayoutEffect(() => fill(), [item.id]);

  useEffect(() => place.setUnsaved(isDirty), [isDirty, item.id, place]);
  const sheet = useRef<ComponentRef<typeof View>>(null);
  useEffect(() => sheet.current?.focus(), []);
  const dismiss = useDiscardGuard(isDirty, onClose);
  useDismiss(dismiss);

  async function store(details: Details) {
    const typed = getValues();
    // Taken first, since a corrected date changes the order.
    const next = await items.fetch(items.index + 1);
    const saving = library.items.annotate(item.id, details);
    if (!next || next.amount || item.amount || !details.amount) return saving.then(onClose);
    // Without waiting, or the first digits of the next amount would go into this one.
    items.follow(next.id);
    setFocus('amount');
    saving.catch((failure: unknown) => {
      if (sheet.current && place.unsaved) place.drafts.set(place.itemId, getValues());
      place.drafts.set(item.id, typed);
      items.follow(item.id);
      notices.fail(failure, SAVE_FAILED);
    });
  }
  const save = useSubmit(form, store, SAVE_FAILED);
  // An iPhone's number pads have no minus for a refund, and no Enter.
  const typing = {
    keyboardType: Platform.OS === 'android' ? 'numeric' : 'numbers-and-punctuation',
    autoComplete: 'off',
    autoCorrect: false,
    blurOnSubmit: false,
    onSubmitEditing: save,
  } as const;

  return (
    <View
      ref={sheet}
      tabIndex={-1}
      role="dialog"
      aria-label="Details"
      style={[
        { backgroundColor: colors.card, outlineWidth: 0, outlineStyle: 'solid' },
        beside ? [styles.beside, { paddingTop: top }] : styles.below,
      ]}
    >
      <Header exit="Cancel" title="Details" onExit={dismiss}>
        <HeaderButton label="Save" onPress={save} />
      </Header>
      <FormScroll contentContainerStyle={[styles.form, { paddingBottom: bottom + space.lg }]}>
        <View style={styles.pair}>
          <View style={styles.half}>
            <FormField
              control={control}
              name="amount"
              label="Amount"
              placeholder={settings.currency}
              enterKeyHint="next"
              {...typing}
            />
          </View>
          <View style={styles.half}>
            <FormField
              control={control}
              name="filedAt"
              label="Date"
              placeholder="YYYY-MM-DD"
              enterKeyHint="done"
              {...typing}
            />
          </View>
        </View>
        <FormField control={control} name="note" label="Note" multiline />
        <Text variant="caption" tone="secondary" digits>
          {itemFacts(item).join('\n')}
        </Text>
      </FormScroll>
    </View>
  );
}

const styles = StyleSheet.create({
  below: { maxHeight: '55%', borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  beside: { width: 360 },
  form: { gap: space.md, paddingHorizontal: space.lg },
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  half: { flex: 1, minWidth: textLength(130) },
});
