import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, use, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from './Button';
import { Entrance } from './Entrance';
import { Icon } from './Icon';
import { Text } from './Text';
import { useColors } from './theme';
import { ToastContext } from './toast-store';
import { DURATIONS_MS, FLOATING_SHADOW, RADII, SIZES, SPACING } from './tokens';

/** Floats the current toast at the bottom of its parent. */
export function ToastPill({ bottomInset = 0 }: { bottomInset?: number }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const store = use(ToastContext);
  const toast = useStore(store, (state) => state.toast);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timer = setTimeout(() => store.setState({ toast: null }), DURATIONS_MS.toast);
    return () => clearTimeout(timer);
  }, [store, toast]);

  function undoAction(): void {
    store.setState({ toast: null });
    toast?.onUndo?.();
  }

  // The live region stays mounted: Android announces changes only within an existing one.
  return (
    <View aria-live="polite" style={[styles.region, { bottom: bottomInset + SPACING.lg }]}>
      {toast && (
        <Entrance
          key={toast.message}
          style={[styles.pill, { backgroundColor: colors.floating, borderColor: colors.border }]}
        >
          {toast.isError && <Icon icon={CircleAlert} color="danger" />}
          <Text role={toast.isError ? 'alert' : 'status'} color="text" style={styles.message}>
            {toast.message}
          </Text>
          {toast.onUndo && <Button size="small" label={t('common.undo')} onPress={undoAction} />}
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
  message: { flex: 1, paddingVertical: SPACING.sm, paddingEnd: SPACING.sm },
});
