import type { ReactNode } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useSheetsAside } from './TopLayer';

interface Props {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

export function ModalLayer({ label, onClose, children }: Props) {
  const aside = useSheetsAside();
  // On iOS a Modal is a view controller, and no picker or other sheet can open while one closes.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal={!aside}>
        <View collapsable={false} style={[StyleSheet.absoluteFill, aside && { display: 'none' }]}>
          {children}
        </View>
      </FullWindowOverlay>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
