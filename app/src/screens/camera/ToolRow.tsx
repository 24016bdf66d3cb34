import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { clamp } from '../../domain/geometry';
import { useStores } from '../../stores/useStores';
import { space } from '../../ui/theme';
import { useNavigator } from '../shared/useNavigator';
import { Tool, toolSurface, type ToolProps } from './Tool';

const FLASHES = {
  off: { next: 'on', look: { glyph: ZapOff, hint: 'Off' } },
  on: { next: 'auto', look: { glyph: Zap, hint: 'On', active: true } },
  auto: { next: 'off', look: { glyph: Zap, hint: 'Automatic', text: 'Auto' } },
} as const;
const ZOOM_STOPS = [0.5, 1, 2, 4];

interface Props {
  manualOpen: boolean;
  onToggleManual: () => void;
}

export const ToolRow = observer(function ToolRow({ manualOpen, onToggleManual }: Props) {
  const { clip, controls } = useStores().capture;
  const { abilities } = controls;
  return (
    <View style={styles.row}>
      <FlashTool />
      {controls.mode === 'photo' ? <HdrTool /> : <ResolutionTool />}
      <ZoomTool />
      <PremiumTool
        label="Manual"
        glyph={SlidersHorizontal}
        aria-expanded={manualOpen}
        active={controls.exposure !== null}
        lack={abilities?.evBias === null && !abilities.manual && 'This camera has no manual controls.'}
        disabled={clip.busy}
        onPress={onToggleManual}
      />
    </View>
  );
});

/** On the free plan it wears a lock and opens Upgrade. */
const PremiumTool = observer(function PremiumTool(props: ToolProps) {
  const { plan } = useStores();
  const navigator = useNavigator();
  if (plan.isPremium) return <Tool {...props} />;
  const { label, glyph, text, disabled, style } = props;
  return (
    <Tool
      {...{ label, glyph, text, disabled, style }}
      locked
      hint="Locked. Opens Upgrade."
      onPress={() => navigator.navigate('Upgrade')}
    />
  );
});

/** For video, the flash is a steady light. */
const FlashTool = observer(function FlashTool() {
  const { controls } = useStores().capture;
  const { abilities, flash, torch } = controls;
  const isPhoto = controls.mode === 'photo';
  const { look, next } = FLASHES[isPhoto ? flash : torch ? 'on' : 'off'];
  return (
    <Tool
      label="Flash"
      {...look}
      lack={abilities?.[isPhoto ? 'flash' : 'torch'] === false && 'This camera has no flash.'}
      onPress={() => controls.choose(isPhoto ? { flash: next } : { torch: !torch })}
    />
  );
});

const HdrTool = observer(function HdrTool() {
  const { committed, controls } = useStores().capture;
  const { abilities, hdr } = controls;
  const name = abilities?.hdr === 'auto' ? 'HDR Auto' : 'HDR';
  return (
    <PremiumTool
      role="switch"
      label={name}
      text={name.replace(' ', '\n')}
      aria-checked={hdr}
      active={hdr}
      lack={
        abilities?.hdr === null && "HDR is off, because this camera can't take the exposures that it needs."
      }
      disabled={committed}
      onPress={() => controls.choose({ hdr: !hdr })}
    />
  );
});

const ResolutionTool = observer(function ResolutionTool() {
  const { committed, controls } = useStores().capture;
  const option = (label: string, uhd: boolean): ToolProps => ({
    role: 'radio',
    label,
    text: label,
    'aria-checked': controls.uhd === uhd,
    active: controls.uhd === uhd,
    disabled: committed,
    onPress: () => controls.choose({ uhd }),
    style: styles.option,
  });
  return (
    <View role="radiogroup" aria-label="Resolution" style={[toolSurface, styles.options]}>
      <Tool {...option('1080p', false)} />
      {controls.abilities?.uhd && <PremiumTool {...option('4K', true)} />}
    </View>
  );
});

/** The pinch's button: each press goes to the next round figure. */
const ZoomTool = observer(function ZoomTool() {
  const { controls } = useStores().capture;
  const range = controls.abilities?.zoom;
  if (!range) return null;
  const stops = ZOOM_STOPS.map((stop) => clamp(stop, range.min, range.max));
  const text = `${Number(controls.zoom.toFixed(1))}×`;
  return (
    <Tool
      label="Zoom"
      text={text}
      hint={text}
      active={controls.zoom !== 1}
      onPress={() => controls.choose({ zoom: stops.find((stop) => stop > controls.zoom) ?? stops[0] ?? 1 })}
    />
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: space.md, pointerEvents: 'box-none' },
  options: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs },
  option: { borderWidth: 0, backgroundColor: 'transparent' },
});
