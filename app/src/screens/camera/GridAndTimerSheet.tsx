import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import { observer } from 'mobx-react-lite';
import { useStores } from '../../stores/useStores';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Section } from '../../ui/Section';
import { Segmented } from '../../ui/Segmented';
import { Sheet } from '../../ui/Sheet';
import { SwitchRow } from '../../ui/SwitchRow';

const DELAYS = [
  { value: 0, label: 'Off' },
  { value: 3, label: '3 s' },
  { value: 10, label: '10 s' },
];

export const GridAndTimerSheet = observer(function GridAndTimerSheet({ onClose }: { onClose: () => void }) {
  const { capture, settings } = useStores();
  return (
    <Sheet
      title="Grid and timer"
      onClose={onClose}
      actions={
        <ButtonRow>
          <Button label="Done" onPress={onClose} />
        </ButtonRow>
      }
    >
      <Section>
        <SwitchRow
          label="Grid"
          glyph={Grid3x3}
          on={settings.current.cameraGrid}
          onChange={(cameraGrid) => settings.change({ cameraGrid })}
        />
      </Section>
      <Section title="Self-timer">
        <Segmented
          label="Self-timer"
          options={DELAYS}
          value={capture.controls.chosen.timerSec}
          onChange={(timerSec) => capture.controls.choose({ timerSec })}
        />
      </Section>
    </Sheet>
  );
});
