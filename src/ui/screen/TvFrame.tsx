import { type PropsWithChildren, type ReactElement, use, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFocusScope } from '../focus/focus-context';
import { getFocusRing } from '../focus/focus-ring';
import { useColors } from '../theme';
import { ToastPill } from '../ToastPill';
import { RADII, SPACING, TV_MARGINS } from '../tokens';
import { ScreenContext } from './screen-context';
import type { ScreenFrameProps } from './ScreenFrame';
import { ScreenHeader } from './ScreenHeader';

const SIDE_PANE_WIDTH = 264;

/** Android focuses the scroll view itself where it has no control, and the arrow keys then scroll it. */
function ContentPane({ children }: PropsWithChildren): ReactElement {
  const colors = useColors();
  const scope = useFocusScope();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      // Both events bubble, so a control has reported its focus by now.
      onFocus={() => setIsFocused(!scope?.hasFocusedTarget())}
      onBlur={() => setIsFocused(false)}
      style={[styles.content, isFocused && getFocusRing(colors.outline, false)]}
    >
      {children}
    </View>
  );
}

/**
 * A screen with a title has it in a side pane, with its actions. A screen without one, such as
 * an onboarding step, has its actions after the content, like Android TV's guided steps.
 */
export function TvFrame({
  footer,
  children,
  ...headerProps
}: PropsWithChildren<ScreenFrameProps>): ReactElement {
  const { isFocused } = use(ScreenContext);
  const actions = footer ? <View style={styles.actions}>{footer}</View> : null;

  if (headerProps.title !== undefined) {
    return (
      <View style={styles.frame}>
        <View style={styles.sidePane}>
          <ScreenHeader {...headerProps} isStacked />
          {actions}
          {isFocused && <ToastPill isStacked />}
        </View>
        <ContentPane>{children}</ContentPane>
      </View>
    );
  }
  return (
    <View style={styles.frame}>
      <View style={styles.fill}>
        <View style={styles.header}>
          <ScreenHeader {...headerProps} />
        </View>
        <ContentPane>{children}</ContentPane>
        {isFocused && <ToastPill />}
      </View>
      {actions && <View style={[styles.sidePane, styles.centered]}>{actions}</View>}
    </View>
  );
}

// Each part adds a gutter of `SPACING.lg`, inside which a scroll view does not clip a focus ring.
const styles = StyleSheet.create({
  fill: { flex: 1 },
  frame: {
    flexDirection: 'row',
    flex: 1,
    paddingHorizontal: TV_MARGINS.horizontal - SPACING.lg,
    paddingVertical: TV_MARGINS.vertical,
  },
  header: { marginTop: -SPACING.md, paddingHorizontal: SPACING.lg },
  sidePane: { width: SIDE_PANE_WIDTH, gap: SPACING.xl, marginHorizontal: SPACING.lg },
  centered: { justifyContent: 'center' },
  actions: { gap: SPACING.md },
  content: { flex: 1, borderRadius: RADII.tile },
});
