import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { radius, space, useColors } from '../../ui/theme';
import { Label } from './Label';

export function ProjectPrompt({ hasProjects, onPress }: { hasProjects: boolean; onPress: () => void }) {
  const verb = hasProjects ? 'Choose' : 'Create';
  return (
    <View style={[styles.card, { backgroundColor: useColors().card }]}>
      <Label variant="body" centered>
        Every shot is filed in a project. {verb} one to start.
      </Label>
      <Button label={`${verb} a project`} onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { maxWidth: 288, gap: space.lg, padding: space.xl, borderRadius: radius.lg },
});
