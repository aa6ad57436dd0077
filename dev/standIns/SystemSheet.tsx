import type { ReactElement, ReactNode } from 'react';
import { Modal, StyleSheet, Text, View } from 'react-native';

import { DEBUG_COLORS, debugStyles } from '../debugPanel/debugStyles';

interface SystemSheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** The frame of a stand-in for a sheet that the operating system draws over the app. */
export function SystemSheet({ title, onClose, children }: SystemSheetProps): ReactElement {
  return (
    <Modal transparent aria-label={title} onRequestClose={onClose}>
      <View style={styles.backdrop}>
        <View style={styles.sheet}>
          <Text role='heading' style={debugStyles.heading}>
            {title}
          </Text>
          {children}
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: DEBUG_COLORS.backdrop },
  sheet: { gap: 12, padding: 20, backgroundColor: DEBUG_COLORS.background },
});
