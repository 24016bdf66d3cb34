import Expand from 'lucide-react-native/icons/expand';
import Plus from 'lucide-react-native/icons/plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Shrink from 'lucide-react-native/icons/shrink';
import Square from 'lucide-react-native/icons/square';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MARK_COLORS } from '../../domain/edit';
import type { MarkupStore, Tool } from '../../stores/MarkupStore';
import { ACTION_BAR_HEIGHT, ActionBar } from '../../ui/ActionBar';
import { ActionButton } from '../../ui/ActionButton';
import { Footer } from '../../ui/Footer';
import { Segmented } from '../../ui/Segmented';
import { Swatches } from '../../ui/Swatches';
import { TextSheet } from './TextSheet';

const CROP_STEP = 0.9;

const TOOLS = [
  { value: 'crop', label: 'Crop' },
  { value: 'arrow', label: 'Arrow' },
  { value: 'circle', label: 'Circle' },
  { value: 'text', label: 'Text' },
] as const;

export const Tools = observer(function Tools({ markup }: { markup: MarkupStore }) {
  const [typing, setTyping] = useState(false);
  const { tool } = markup;

  function choose(chosen: Tool) {
    markup.chooseTool(chosen);
    setTyping(chosen === 'text' && !markup.edit.marks.some(({ kind }) => kind === 'text'));
  }

  return (
    <Footer>
      {tool === 'crop' ? (
        <ActionBar
          actions={[
            { label: 'Rotate', glyph: RotateCw, onPress: () => markup.rotate() },
            { label: 'Square', glyph: Square, on: markup.square, onPress: () => markup.toggleSquare() },
            { label: 'Tighter', glyph: Shrink, onPress: () => markup.scaleCrop(CROP_STEP) },
            { label: 'Wider', glyph: Expand, onPress: () => markup.scaleCrop(1 / CROP_STEP) },
          ]}
        />
      ) : (
        <View style={styles.marking}>
          <Swatches
            choices={Object.entries(MARK_COLORS)}
            value={markup.color}
            onChange={(color) => markup.chooseColor(color)}
          />
          <ActionButton
            label="Add"
            glyph={Plus}
            onPress={() => (tool === 'text' ? setTyping(true) : markup.addShape(tool))}
          />
        </View>
      )}
      <Segmented label="Tool" options={TOOLS} value={tool} onChange={choose} />
      {typing && <TextSheet onAdd={(text) => markup.addText(text)} onClose={() => setTyping(false)} />}
    </Footer>
  );
});

const styles = StyleSheet.create({
  marking: { minHeight: ACTION_BAR_HEIGHT, flexDirection: 'row', alignItems: 'center' },
});
