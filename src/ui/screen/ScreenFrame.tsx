import { type PropsWithChildren, type ReactElement, type ReactNode, use } from 'react';
import {
  KeyboardAvoidingView,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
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

/**
 * The padding of a screen's scrolling content. It centers the column, so that a tablet's margins scroll too, and lets
 * the last item scroll clear of a toast and the navigation bar.
 */
export function useContentPadding(maxWidth: number = SIZES.column): ViewStyle {
  const isTv = useIsTv();
  const { left, right } = useSafeAreaInsets();
  const freeWidth = useWindowDimensions().width - left - right - maxWidth;
  return {
    paddingHorizontal: SPACING.lg + (isTv ? 0 : Math.max(0, freeWidth / 2)),
    paddingTop: SPACING.sm,
    paddingBottom: isTv ? SPACING.sm : 2 * SIZES.row,
  };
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
      <View style={[styles.column, styles.header, { maxWidth }]}>
        <ScreenHeader {...headerProps} />
      </View>
      <View style={styles.fill}>
        {children}
        {isFocused && <ToastPill bottomInset={footer ? 0 : insets.bottom} />}
      </View>
      {footer ? <View style={[styles.column, styles.footer, { maxWidth }]}>{footer}</View> : null}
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
  column: { width: '100%', alignSelf: 'center' },
  header: { paddingHorizontal: SPACING.lg },
  footer: { gap: SPACING.xs, padding: SPACING.lg, paddingTop: SPACING.sm },
});
