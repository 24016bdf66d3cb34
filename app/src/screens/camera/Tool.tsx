import Lock from 'lucide-react-native/icons/lock';
import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStores } from '../../stores/useStores';
import { Icon, type Glyph } from '../../ui/Icon';
import { Tappable, type TappableProps } from '../../ui/Tappable';
import { measure, overPicture, radius, space } from '../../ui/theme';
import { Label } from './Label';
import { Upright } from './Upright';

export interface ToolProps extends Omit<TappableProps, 'children'> {
  glyph?: Glyph;
  text?: string;
  active?: boolean;
  /** Why this camera cannot do it. A press then says so. */
  lack?: string | false;
  locked?: boolean;
  /** Read out after the name. */
  hint?: string;
}

/** A round control over the preview. */
export function Tool({ glyph, text, active, lack, locked, hint, onPress, style, ...props }: ToolProps) {
  const { notices } = useStores();
  const description = lack || hint;
  const hintId = useId();
  return (
    <Tappable
      accessibilityHint={description}
      aria-describedby={description && hintId}
      onPress={lack ? () => notices.info(lack) : onPress}
      style={[toolSurface, styles.tool, style]}
      {...props}
    >
      <Upright>
        <View style={[styles.face, !!lack && styles.lacking]}>
          {glyph && <Icon glyph={glyph} size={text ? 16 : 22} tone={active ? 'warning' : 'text'} />}
          {text && (
            <Label variant="badge" digits centered active={active}>
              {text}
            </Label>
          )}
        </View>
      </Upright>
      {locked && (
        <View style={styles.badge}>
          <Icon glyph={Lock} size={11} tone="page" />
        </View>
      )}
      {description && (
        <Label id={hintId} style={styles.unseen}>
          {description}
        </Label>
      )}
    </Tappable>
  );
}

export const toolSurface = {
  height: measure.target,
  borderRadius: radius.pill,
  borderWidth: 1,
  borderColor: 'rgba(255, 255, 255, 0.18)',
  backgroundColor: overPicture.scrim,
};

const styles = StyleSheet.create({
  tool: {
    minWidth: measure.target,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
  },
  face: { alignItems: 'center' },
  lacking: { opacity: 0.55 },
  badge: {
    position: 'absolute',
    top: -3,
    right: -3,
    padding: 3.5,
    borderRadius: radius.pill,
    backgroundColor: overPicture.text,
  },
  unseen: { display: 'none' },
});
