import { useWindowDimensions } from 'react-native';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Panel, type PanelProps } from './Panel';
import { measure, space } from './theme';
import { TopLayerHost } from './TopLayer';

/** Open while mounted: from the bottom on a phone, centred in a wide window. */
export function Sheet({ actions, ...props }: PanelProps) {
  const { width } = useWindowDimensions();
  const cancel = (
    <ButtonRow>
      <Button kind="plain" label="Cancel" onPress={props.onClose} />
    </ButtonRow>
  );
  return (
    <Panel
      centered={width > measure.form + space.huge}
      maxWidth={measure.form}
      actions={actions ?? cancel}
      above={<TopLayerHost inSheet />}
      {...props}
    />
  );
}
