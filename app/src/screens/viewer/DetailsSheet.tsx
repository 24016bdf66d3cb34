import { valibotResolver } from '@hookform/resolvers/valibot';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, type ComponentRef } from 'react';
import { useForm } from 'react-hook-form';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { detailsSchema, detailsText } from '../../domain/details';
import type { MediaItem } from '../../domain/media';
import type { ItemWindow } from '../../stores/browsing/ItemWindow';
import { SAVE_FAILED } from '../../stores/messageOf';
import { useStores } from '../../stores/useStores';
import { FormField } from '../../ui/FormField';
import { Header } from '../../ui/Header';
import { HeaderButton } from '../../ui/HeaderButton';
import { Text, textLength } from '../../ui/Text';
import { radius, space, useColors } from '../../ui/theme';
import { useDiscardGuard, useUnsavedScreen } from '../shared/useDiscardGuard';
import { useDismiss } from '../shared/useDismiss';
import { itemFacts } from './itemFacts';
import type { Place } from './Place';

interface Props {
  item: MediaItem;
  items: ItemWindow;
  place: Place;
  beside: boolean;
  onUnsaved: (unsaved: boolean) => void;
  onClose: () => void;
}

/** Docked and not modal, because a receipt has to stay readable while its amount is typed. */
export function DetailsSheet({ item, items, place, beside, onUnsaved, onClose }: Props) {
  const { library, locks, notices, ports, settings } = useStores();
  const colors = useColors();
  const { top, bottom } = useSafeAreaInsets();
  const { control, formState, getValues, handleSubmit, reset, setFocus } = useForm({
    defaultValues: detailsText(item, settings.currency),
    resolver: valibotResolver(detailsSchema(item, settings.currency, ports.now())),
    reValidateMode: 'onSubmit',
  });
  const { isDirty } = formState;

  // The fields stay mounted from item to item, so that the keyboard stays up.
  const fill = useEffectEvent(() => {
    reset(detailsText(item, settings.currency), { keepFieldsRef: true });
    if (place.draft && place.itemId === item.id)
      reset(place.draft, { keepFieldsRef: true, keepDefaultValues: true });
    return () => {
      place.draft = locks.isClosed(item.projectId) ? getValues() : null;
    };
  });
  useLayoutEffect(() => fill(), [item.id]);

  useEffect(() => {
    onUnsaved(isDirty);
    return () => onUnsaved(false);
  }, [isDirty, onUnsaved]);
  const sheet = useRef<ComponentRef<typeof View>>(null);
  useEffect(() => sheet.current?.focus(), []);
  useUnsavedScreen(isDirty);
  const dismiss = useDiscardGuard(isDirty, onClose);
  useDismiss(dismiss);

  const submit = handleSubmit(async (details) => {
    // Taken first, since a corrected date changes the order.
    const next = await items.next();
    await library.items.annotate(item.id, details);
    if (next && !next.amount && details.amount && !item.amount) {
      items.follow(next.id);
      setFocus('amount');
    } else {
      onClose();
    }
  });
  const save = () => notices.watch(submit(), SAVE_FAILED);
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
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.form, { paddingBottom: bottom + space.lg }]}
      >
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
      </ScrollView>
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
