import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, use, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from './Button';
import { Entrance } from './Entrance';
import { useIsTv } from './focus/focus-context';
import { Icon } from './Icon';
import { Text } from './Text';
import { useColors } from './theme';
import { type Toast, ToastContext } from './toast-store';
import { DURATIONS_MS, FLOATING_SHADOW, RADII, SIZES, SPACING } from './tokens';
import { useLayout } from './useLayout';

interface ToastPillProps {
  bottomInset?: number;
  /** Puts Undo below the message, for a TV's side pane. */
  isStacked?: boolean;
}

/** Floats the current toast at the bottom of its parent. It stays while Undo has the focus. */
export function ToastPill({ bottomInset = 0, isStacked }: ToastPillProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { needsFullWidth } = useLayout();
  const isColumn = isStacked || needsFullWidth;
  const store = use(ToastContext);
  const toast = useStore(store, (state) => state.toast);
  const durationMs = useIsTv() ? DURATIONS_MS.tvToast : DURATIONS_MS.toast;
  const [focusedToast, setFocusedToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast || toast === focusedToast) {
      return undefined;
    }
    const timer = setTimeout(() => store.setState({ toast: null }), durationMs);
    return () => clearTimeout(timer);
  }, [store, toast, focusedToast, durationMs]);

  function undoAction(): void {
    store.setState({ toast: null });
    toast?.onUndo?.();
  }

  // The live region stays mounted: Android announces changes only within an existing one.
  return (
    <View
      aria-live="polite"
      onFocus={() => setFocusedToast(toast)}
      onBlur={() => setFocusedToast(null)}
      style={
        isStacked ? styles.stackedRegion : [styles.region, { bottom: bottomInset + SPACING.lg }]
      }
    >
      {toast && (
        <Entrance
          key={toast.message}
          style={[
            styles.pill,
            isColumn && styles.stackedPill,
            { backgroundColor: colors.floating, borderColor: colors.border },
          ]}
        >
          {toast.isError && <Icon icon={CircleAlert} color="danger" />}
          <Text
            role={toast.isError ? 'alert' : 'status'}
            color="text"
            style={!isColumn && styles.message}
          >
            {toast.message}
          </Text>
          {toast.onUndo && (
            <Button
              size="small"
              focusPriority="readOnly"
              label={t('common.undo')}
              onPress={undoAction}
            />
          )}
        </Entrance>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  region: {
    position: 'absolute',
    start: SPACING.lg,
    end: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    width: '100%',
    maxWidth: 520,
    minHeight: SIZES.button,
    padding: 6,
    paddingStart: SPACING.lg + SPACING.xs,
    borderWidth: SIZES.divider,
    borderRadius: RADII.sheet,
    boxShadow: FLOATING_SHADOW,
  },
  stackedRegion: { marginTop: 'auto' },
  stackedPill: {
    flexDirection: 'column',
    alignItems: 'stretch',
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingStart: SPACING.lg,
  },
  message: { flex: 1, minWidth: 0, paddingVertical: SPACING.sm, paddingEnd: SPACING.sm },
});
