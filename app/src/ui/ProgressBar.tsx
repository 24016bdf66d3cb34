import { StyleSheet, View } from 'react-native';
import { radius, useColors } from './theme';

export function ProgressBar({ label, percent }: { label: string; percent: number }) {
  const colors = useColors();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.line }]}
    >
      <View style={[styles.track, { width: `${percent}%`, backgroundColor: colors.link }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 4, borderRadius: radius.pill },
});
