import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { formatMegabytes } from '../../domain/wording';
import { useStores } from '../../stores/useStores';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';

const PERSISTENCE = {
  promised: { value: 'Yes', detail: 'This browser will not clear your library to free space.' },
  refused: { value: 'No', detail: 'This browser may clear your library when space runs low. Keep a backup.' },
};

export const StorageSection = observer(function StorageSection() {
  const { notices, ports, storage } = useStores();
  const [persistent, setPersistent] = useState(false);
  useEffect(() => notices.watch(ports.files.isPersistent().then(setPersistent)), [notices, ports]);
  return (
    <Section
      title="Storage"
      footnote="Photos and videos stay inside this app. They never go to your gallery or to our server."
    >
      <Row label="Storage used" value={formatMegabytes(storage.bytesUsed)} />
      {Platform.OS === 'web' && (
        <Row label="Kept by the browser" {...PERSISTENCE[persistent ? 'promised' : 'refused']} />
      )}
      <Row
        label="Check library"
        detail="Compares every item with its file, and mends what it can"
        tone="link"
        onPress={() => notices.watch(storage.check())}
      />
    </Section>
  );
});
