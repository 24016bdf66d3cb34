import AppWindow from 'lucide-react-native/icons/app-window';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';

export function OpenElsewhere() {
  return (
    <Screen>
      <EmptyState
        glyph={AppWindow}
        title="Open in another tab"
        message="Photo Organizer works in one tab at a time. Close the other tab and this one will carry on."
      />
    </Screen>
  );
}
