import Lock from 'lucide-react-native/icons/lock';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStores } from '../../stores/useStores';
import { Icon } from '../../ui/Icon';
import { useColors } from '../../ui/theme';
import { TopLayer } from '../../ui/TopLayer';
import { useClosingGuard } from '../shared/useClosingGuard';
import { DialogView } from './DialogView';
import { JobCards } from './JobCards';
import { Toasts } from './Toasts';
import { useNoticeClock } from './useNoticeClock';

export const WithOverlays = observer(function WithOverlays({ children }: { children: ReactNode }) {
  return (
    <TopLayer content={<Overlays />} systemUiShown={useStores().locks.systemUiShown}>
      {children}
      <Watcher />
    </TopLayer>
  );
});

/** Apart, so that what it follows redraws nothing. */
const Watcher = observer(function Watcher() {
  const { capture, jobs } = useStores();
  useClosingGuard(capture.hasUnsaved || jobs.running.length > 0);
  useNoticeClock();
  return null;
});

/** What lies above every screen and sheet. */
const Overlays = observer(function Overlays() {
  const { dialogs, locks } = useStores();
  const colors = useColors();
  const [dialog] = dialogs.waiting;
  if (locks.covered) {
    return (
      <View
        accessible
        role="img"
        aria-label="Locked content is hidden"
        style={[styles.cover, { backgroundColor: colors.page }]}
      >
        <Icon glyph={Lock} size={48} tone="secondary" />
      </View>
    );
  }
  return (
    <>
      <JobCards />
      <Toasts />
      {dialog && <DialogView key={dialog.id} dialog={dialog} />}
    </>
  );
});

const styles = StyleSheet.create({
  cover: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
