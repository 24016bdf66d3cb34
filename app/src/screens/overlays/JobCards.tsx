import { useKeepAwake } from 'expo-keep-awake';
import X from 'lucide-react-native/icons/x';
import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Job } from '../../stores/Jobs';
import { useStores } from '../../stores/useStores';
import { IconButton } from '../../ui/IconButton';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { measure, radius, space, useColors } from '../../ui/theme';

/** Work that ends sooner than this would only flash. */
const SHOW_AFTER_MS = 250;
/** Clear of the shutter and the camera button. */
const ABOVE_CONTROLS = 248;

export const JobCards = observer(function JobCards() {
  const { jobs } = useStores();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.layer, { bottom: bottom + ABOVE_CONTROLS }]}>
      {jobs.running.map((job) => (
        <JobCard key={job.id} job={job} />
      ))}
    </View>
  );
});

const JobCard = observer(function JobCard({ job }: { job: Job }) {
  const colors = useColors();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const [shown, setShown] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setShown(true), SHOW_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!shown) return null;
  return (
    <View style={[styles.card, { backgroundColor: colors.raised, borderColor: colors.line }]}>
      <View style={styles.status}>
        <View style={styles.words}>
          <Text variant="label" numberOfLines={1} style={styles.title}>
            {job.title}
          </Text>
          <Text variant="secondary" tone="secondary" digits>
            {job.percent}%
          </Text>
        </View>
        <ProgressBar label={job.title} percent={job.percent} />
      </View>
      <IconButton label={`Cancel ${job.title}`} glyph={X} onPress={job.cancel} />
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: space.lg, right: space.lg, gap: space.sm, pointerEvents: 'box-none' },
  card: {
    width: '100%',
    maxWidth: measure.form,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    paddingLeft: space.lg,
    borderWidth: 1,
    borderRadius: radius.md,
    boxShadow: '0 6px 24px rgba(0, 0, 0, 0.2)',
  },
  status: { flex: 1, gap: space.sm },
  words: { flexDirection: 'row', gap: space.sm },
  title: { flex: 1 },
});
