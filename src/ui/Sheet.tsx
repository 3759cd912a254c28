import type { PropsWithChildren, ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Entrance } from './Entrance';
import { Text } from './Text';
import { useColors } from './theme';
import { RADII, SPACING } from './tokens';

interface SheetProps extends PropsWithChildren {
  title: string;
  /** Called for the hardware Back button and for a tap outside the sheet. */
  onClose: () => void;
}

/** A bottom sheet, open while it is mounted. Its content must include a button that closes it. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <Entrance offset={0} style={StyleSheet.absoluteFill}>
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
          style={[styles.scrim, { backgroundColor: colors.scrim }]}
        />
      </Entrance>
      <Entrance offset={64} style={[styles.sheet, { backgroundColor: colors.sheet }]}>
        <ScrollView
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
        >
          {/* Takes the initial focus, so that a repeated Select key cannot confirm by accident. */}
          <View focusable>
            <Text role="heading" variant="section">
              {title}
            </Text>
          </View>
          {children}
        </ScrollView>
      </Entrance>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  sheet: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 560,
    maxHeight: '88%',
    marginTop: 'auto',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    overflow: 'hidden',
  },
  content: { gap: SPACING.md, padding: SPACING.xl },
});
