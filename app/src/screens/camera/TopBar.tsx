import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Lock from 'lucide-react-native/icons/lock';
import Timer from 'lucide-react-native/icons/timer';
import X from 'lucide-react-native/icons/x';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStores } from '../../stores/useStores';
import { Dot } from '../../ui/Dot';
import { Icon } from '../../ui/Icon';
import { Tappable } from '../../ui/Tappable';
import { measure, radius, space, useColors } from '../../ui/theme';
import { useNavigator } from '../shared/useNavigator';
import { GridAndTimerSheet } from './GridAndTimerSheet';
import { Label } from './Label';
import { Tool } from './Tool';

export const TOP_BAR_HEIGHT = 64;

export const TopBar = observer(function TopBar({ onChooseProject }: { onChooseProject: () => void }) {
  const { committed, controls } = useStores().capture;
  const { timerSec } = controls.chosen;
  const navigator = useNavigator();
  const [adjusting, setAdjusting] = useState(false);
  return (
    <View style={styles.bar}>
      <Tool label="Close camera" glyph={X} onPress={() => navigator.goBack()} />
      <ProjectChip onPress={onChooseProject} />
      <Tool
        label="Grid and timer"
        glyph={Ellipsis}
        {...(timerSec > 0 && {
          glyph: Timer,
          text: `${timerSec} s`,
          active: true,
          hint: `${timerSec} seconds`,
        })}
        disabled={committed}
        onPress={() => setAdjusting(true)}
      />
      {adjusting && <GridAndTimerSheet onClose={() => setAdjusting(false)} />}
    </View>
  );
});

const ProjectChip = observer(function ProjectChip({ onPress }: { onPress: () => void }) {
  const { project, committed } = useStores().capture;
  const style = [styles.chip, { backgroundColor: useColors().card }];
  const face = (
    <>
      {project && <Dot color={project.color} />}
      <Label numberOfLines={1} style={styles.name}>
        {project?.name ?? 'No project'}
      </Label>
      {project?.locked && <Icon glyph={Lock} size={14} tone="secondary" />}
    </>
  );
  // Not a dimmed button, because where the clip is going should stay plain to see.
  if (committed) return <View style={style}>{face}</View>;
  return (
    <Tappable
      label={project ? `Project: ${project.name}` : 'No project chosen'}
      onPress={onPress}
      style={style}
    >
      {face}
      <Icon glyph={ChevronDown} size={16} tone="secondary" />
    </Tappable>
  );
});

const styles = StyleSheet.create({
  bar: {
    height: TOP_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    paddingHorizontal: space.md,
    pointerEvents: 'box-none',
  },
  chip: {
    height: measure.target,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
  },
  name: { flexShrink: 1 },
});
