import FileArchive from 'lucide-react-native/icons/file-archive';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { reasonAgainst, type ExportOptions } from '../../domain/exportOptions';
import type { Selection } from '../../domain/media';
import { countOf } from '../../domain/wording';
import { useStores } from '../../stores/useStores';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { ChoiceRow } from '../../ui/ChoiceRow';
import { Section } from '../../ui/Section';
import { Segmented } from '../../ui/Segmented';
import { Sheet } from '../../ui/Sheet';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';

const FORMATS = [
  { format: 'zip', label: 'ZIP', glyph: FileArchive, detail: 'Photos and videos at full size' },
  { format: 'pdf', label: 'PDF report', glyph: FileText, detail: 'Photos with times, notes and totals' },
  { format: 'csv', label: 'CSV', glyph: FileSpreadsheet, detail: 'Notes and amounts for a spreadsheet' },
] as const;

const LAYOUTS = ([1, 2, 4] as const).map((value) => ({ value, label: String(value) }));

export function ExportSheet({ selection, onClose }: { selection: Selection; onClose: () => void }) {
  const { exports } = useStores();
  const [format, setFormat] = useState<ExportOptions['format']>('zip');
  const [photosPerPage, setPhotosPerPage] = useState<ExportOptions['photosPerPage']>(2);
  const [stamp, setStamp] = useState(false);
  const [withCsv, setWithCsv] = useState(false);
  // A ZIP is usually too large to send, and the others are made to be sent.
  const [saves = format === 'zip', setSaves] = useState<boolean>();
  const refusal = reasonAgainst(format, selection);

  const start = () => {
    onClose();
    const delivery = saves ? 'save' : 'share';
    void exports.export(selection, { format, delivery, photosPerPage, stamp, withCsv });
  };

  return (
    <Sheet
      title={`Export ${countOf(selection.ids.length, 'item')}`}
      onClose={onClose}
      actions={
        <ButtonRow>
          <Button kind="plain" label="Cancel" onPress={onClose} />
          <Button label="Export" disabled={refusal !== null} onPress={start} />
        </ButtonRow>
      }
    >
      <Section>
        {FORMATS.map(({ format: offered, ...row }) => (
          <ChoiceRow key={offered} {...row} chosen={offered === format} onPress={() => setFormat(offered)} />
        ))}
      </Section>
      {refusal && (
        <Text role="alert" variant="secondary" tone="danger" style={styles.inset}>
          {refusal}
        </Text>
      )}
      {format === 'pdf' && (
        <View style={styles.labelled}>
          <Text aria-hidden variant="label" tone="secondary" style={styles.inset}>
            Photos per page
          </Text>
          <Segmented
            label="Photos per page"
            options={LAYOUTS}
            value={photosPerPage}
            onChange={setPhotosPerPage}
          />
        </View>
      )}
      <Section
        footnote={
          format === 'csv' ? 'Each row names its file in the ZIP.' : 'Copies leave without their location.'
        }
      >
        {format !== 'csv' && (
          <SwitchRow
            label="Stamp photos"
            detail="Prints the project and time on each"
            on={stamp}
            onChange={setStamp}
          />
        )}
        {format === 'zip' && (
          <SwitchRow
            label="Include notes and amounts"
            detail="Adds the CSV to the ZIP"
            on={withCsv}
            onChange={setWithCsv}
          />
        )}
        <SwitchRow
          label="Choose where to save"
          detail="Instead of sharing it"
          on={saves}
          onChange={setSaves}
        />
      </Section>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  labelled: { gap: space.sm },
  inset: { paddingHorizontal: space.lg },
});
