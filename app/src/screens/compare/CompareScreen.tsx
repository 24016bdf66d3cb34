import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Drawing } from '../../domain/drawing';
import { scaleToFit } from '../../domain/geometry';
import { pairDrawing, pairOf, type Pair } from '../../domain/pairDrawing';
import { useStores } from '../../stores/useStores';
import { Footer } from '../../ui/Footer';
import { Header } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { Segmented } from '../../ui/Segmented';
import { space } from '../../ui/theme';
import { useSize } from '../../ui/useSize';
import { DrawingView } from '../shared/DrawingView';
import { LockGate } from '../shared/LockGate';
import { PhotoGate } from '../shared/PhotoGate';
import type { ScreenProps } from '../shared/routes';
import { useKey } from '../shared/useKey';
import { useNavigator } from '../shared/useNavigator';
import { OtherPhotoPicker } from './OtherPhotoPicker';
import { Wipe } from './Wipe';

const VIEWS = [
  { value: 'wipe', label: 'Slider' },
  { value: 'pair', label: 'Side by side' },
] as const;

export function CompareScreen({ navigation, route }: ScreenProps<'Compare'>) {
  const { projectId, mediaId, otherProjectId = projectId, otherId } = route.params;
  useKey('Escape', () => navigation.goBack());
  return (
    <PhotoGate projectId={projectId} mediaId={mediaId}>
      {(photo) => (
        <LockGate projectId={otherProjectId}>
          {(otherProject) =>
            otherId ? (
              <PhotoGate projectId={otherProjectId} mediaId={otherId}>
                {(other) => <Comparison {...pairOf(photo, other)} />}
              </PhotoGate>
            ) : (
              <OtherPhotoPicker
                key={otherProjectId}
                project={otherProject}
                firstId={mediaId}
                onPick={(choice) => navigation.setParams(choice)}
              />
            )
          }
        </LockGate>
      )}
    </PhotoGate>
  );
}

function Comparison(pair: Pair) {
  const { exports, ports, projects } = useStores();
  const navigator = useNavigator();
  const [view, setView] = useState<'wipe' | 'pair'>('wipe');
  const drawing = pairDrawing(pair, ports.images.measureText);
  const share = () =>
    exports.shareDrawing(drawing, `${projects.find(pair.after.projectId)?.name ?? ''} before and after`, [
      pair.before.projectId,
      pair.after.projectId,
    ]);
  return (
    <Screen>
      <Header exit="Close" title="Before and after" onExit={() => navigator.goBack()}>
        <IconButton label="Share" glyph={Share} onPress={() => void share()} />
      </Header>
      {view === 'wipe' ? <Wipe {...pair} /> : <SideBySide drawing={drawing} {...pair} />}
      <Footer>
        <Segmented label="View" options={VIEWS} value={view} onChange={setView} />
      </Footer>
    </Screen>
  );
}

function SideBySide({ drawing, before, after }: Pair & { drawing: Drawing }) {
  const [stage, onLayout] = useSize();
  return (
    <View style={styles.stage} onLayout={onLayout}>
      <DrawingView
        label="Before and after, side by side"
        drawing={drawing}
        scale={scaleToFit(drawing, stage, space.sm)}
        items={[before, after]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
