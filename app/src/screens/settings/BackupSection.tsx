import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { auditTime, startWith, switchMap } from 'rxjs';
import { countOf, formatDateTime } from '../../domain/wording';
import { useStores } from '../../stores/useStores';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { BackupSheet } from './BackupSheet';
import { PassphraseSheet } from './PassphraseSheet';

const WHY =
  'Your photos are kept out of cloud backups, so a backup made here is what survives a lost phone. Keep the file somewhere else.';

/** A restore changes the count with every item. */
const RECOUNT_MS = 500;

/** Null until it is known. */
function useCountAddedSince(time: string | null): number | null {
  const { library, notices } = useStores();
  const [count, setCount] = useState<number | null>(null);
  useEffect(() => {
    const counting = library.items.changed$
      .pipe(
        auditTime(RECOUNT_MS),
        startWith(undefined),
        switchMap(() => library.items.countAddedSince(time)),
      )
      .subscribe({ next: setCount, error: (failure: unknown) => notices.fail(failure) });
    return () => counting.unsubscribe();
  }, [library, notices, time]);
  return count;
}

function describeNewer(count: number | null, hasBackup: boolean): string | undefined {
  if (count) return `${countOf(count, hasBackup ? 'newer item' : 'item')} not backed up`;
  return hasBackup && count === 0 ? 'No newer items' : undefined;
}

export const BackupSection = observer(function BackupSection() {
  const { backups, projects, settings } = useStores();
  const { lastBackupAt } = settings.current;
  const newer = useCountAddedSince(lastBackupAt);
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Section title="Backup" footnote={WHY}>
        <Row
          label="Last backup"
          value={lastBackupAt ? formatDateTime(lastBackupAt) : 'Never'}
          detail={describeNewer(newer, lastBackupAt !== null)}
        />
        <Row
          label="Back up"
          tone="link"
          disabled={backups.busy || projects.count === 0}
          onPress={() => setAsking(true)}
        />
        <Row label="Restore backup" tone="link" disabled={backups.busy} onPress={() => backups.restore()} />
      </Section>
      {asking && <BackupSheet onClose={() => setAsking(false)} />}
      {backups.prompt && <PassphraseSheet prompt={backups.prompt} />}
    </>
  );
});
