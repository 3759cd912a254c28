import { type PropsWithChildren, type ReactElement, type ReactNode, use } from 'react';
import { KeyboardAvoidingView, StyleSheet, View, type ViewStyle } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useColors } from '../theme';
import { ToastPill } from '../ToastPill';
import { SIZES, SPACING } from '../tokens';
import { ScreenContext } from './screen-context';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

export interface ScreenFrameProps extends ScreenHeaderProps {
  /** Buttons that stay at the bottom, above the keyboard. */
  footer?: ReactNode;
  maxWidth?: number;
}

/** The padding of a screen's scrolling content. The last item can scroll clear of a toast. */
export const CONTENT_PADDING: ViewStyle = {
  paddingHorizontal: SPACING.lg,
  paddingTop: SPACING.sm,
  paddingBottom: SIZES.row + SPACING.xl,
};

export function ScreenFrame({
  footer,
  maxWidth = SIZES.column,
  children,
  ...headerProps
}: PropsWithChildren<ScreenFrameProps>): ReactElement {
  const colors = useColors();
  const { isFocused } = use(ScreenContext);
  return (
    // An edge-to-edge window is not resized for the keyboard.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.page }]}
    >
      <SafeAreaView style={styles.fill}>
        <View style={[styles.column, { maxWidth }]}>
          <View style={styles.header}>
            <ScreenHeader {...headerProps} />
          </View>
          <View style={styles.fill}>
            {children}
            {isFocused && <ToastPill />}
          </View>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', alignSelf: 'center' },
  header: { paddingHorizontal: SPACING.lg },
  footer: { gap: SPACING.xs, padding: SPACING.lg, paddingTop: SPACING.sm },
});
