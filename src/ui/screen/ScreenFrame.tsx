import { type PropsWithChildren, type ReactElement, type ReactNode, use } from 'react';
import { KeyboardAvoidingView, StyleSheet, View, type ViewStyle } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsTv } from '../focus/focus-context';
import { useColors } from '../theme';
import { ToastPill } from '../ToastPill';
import { SIZES, SPACING } from '../tokens';
import { ScreenContext } from './screen-context';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { TvFrame } from './TvFrame';

export interface ScreenFrameProps extends ScreenHeaderProps {
  /** Buttons that stay at the bottom, above the keyboard. */
  footer?: ReactNode;
  maxWidth?: number;
}

/** The padding of a screen's scrolling content. The last item can scroll clear of a toast and the navigation bar. */
const CONTENT_PADDING: ViewStyle = {
  paddingHorizontal: SPACING.lg,
  paddingTop: SPACING.sm,
  paddingBottom: 2 * SIZES.row,
};

const TV_CONTENT_PADDING: ViewStyle = { ...CONTENT_PADDING, paddingBottom: SPACING.sm };

export function useContentPadding(): ViewStyle {
  return useIsTv() ? TV_CONTENT_PADDING : CONTENT_PADDING;
}

function HandheldFrame({
  footer,
  maxWidth = SIZES.column,
  children,
  ...headerProps
}: PropsWithChildren<ScreenFrameProps>): ReactElement {
  const insets = useSafeAreaInsets();
  const { isFocused } = use(ScreenContext);
  return (
    // Without a footer, content scrolls behind the system's navigation bar.
    <SafeAreaView edges={footer ? undefined : ['top', 'left', 'right']} style={styles.fill}>
      <View style={[styles.column, { maxWidth }]}>
        <View style={styles.header}>
          <ScreenHeader {...headerProps} />
        </View>
        <View style={styles.fill}>
          {children}
          {isFocused && <ToastPill bottomInset={footer ? 0 : insets.bottom} />}
        </View>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </SafeAreaView>
  );
}

export function ScreenFrame(props: PropsWithChildren<ScreenFrameProps>): ReactElement {
  const colors = useColors();
  const Frame = useIsTv() ? TvFrame : HandheldFrame;
  return (
    // An edge-to-edge window is not resized for the keyboard.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.page }]}
    >
      <Frame {...props} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', alignSelf: 'center' },
  header: { paddingHorizontal: SPACING.lg },
  footer: { gap: SPACING.xs, padding: SPACING.lg, paddingTop: SPACING.sm },
});
