import type { PropsWithChildren, ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Entrance } from './Entrance';
import { useIsTv } from './focus/focus-context';
import { FocusBoundary } from './focus/FocusBoundary';
import { Text } from './Text';
import { useColors } from './theme';
import { RADII, SPACING } from './tokens';

interface SheetProps extends PropsWithChildren {
  title: string;
  /** Called for the hardware Back button and for a tap outside the sheet. */
  onClose: () => void;
}

/** A bottom sheet, or a centered dialog on a TV, open while it is mounted. Its content must include a button that closes it. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isTv = useIsTv();
  const paddingBottom = isTv ? SPACING.xl : insets.bottom + SPACING.lg;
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
      <Entrance
        offset={64}
        style={[styles.sheet, isTv && styles.dialog, { backgroundColor: colors.sheet }]}
      >
        <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
          {/* Takes a keyboard's initial focus, so that a repeated Enter cannot confirm by accident. */}
          <View focusable={!isTv}>
            <Text role="heading" variant="section">
              {title}
            </Text>
          </View>
          <FocusBoundary isModal>{children}</FocusBoundary>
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
  dialog: { marginBottom: 'auto', borderRadius: RADII.sheet },
  content: { gap: SPACING.md, padding: SPACING.xl },
});
