import Lock from 'lucide-react-native/icons/lock';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import type { Action } from '../../ui/Button';
import { useIsTv } from '../../ui/focus/focus-context';
import { IconButton } from '../../ui/IconButton';
import { IconTile } from '../../ui/IconTile';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { SIZES, SPACING, TV_MARGINS, TYPOGRAPHY } from '../../ui/tokens';
import { PinDots } from './PinDots';
import { PinPad } from './PinPad';
import { type PinHandler, usePinInput } from './usePinInput';

export const PICTURE_SIZE = 64;
const MAX_KEY_SIZE = 76;
const PICTURE_MIN_HEIGHT = 720;

interface PinEntryProps {
  /** Default: a padlock. */
  picture?: ReactNode;
  title: string;
  message: string;
  /** Disables the keys, and replaces the last error. */
  disabledMessage?: string;
  /** Shown while there is no error. */
  warning?: string;
  footer?: ReactNode;
  close: Action;
  onSubmit: PinHandler;
}

/** A whole screen that asks for one PIN. It has its own keypad, which a keyboard app cannot record. */
export function PinEntry(props: PinEntryProps): ReactElement {
  const colors = useColors();
  const { width, height } = useWindowDimensions();
  const isTv = useIsTv();
  const input = usePinInput(props.onSubmit);
  const isSideBySide = width > height && height < PICTURE_MIN_HEIGHT;
  const keySize = Math.min(MAX_KEY_SIZE, height * (isSideBySide ? 0.14 : 0.092));
  const errorMessage = props.disabledMessage ?? (input.errorMessage || undefined);
  const picture = props.picture ?? (
    <IconTile icon={Lock} tone="parentalControl" size={PICTURE_SIZE} />
  );

  return (
    <SafeAreaView style={[styles.fill, { backgroundColor: colors.page }]}>
      <ScrollView contentContainerStyle={[styles.content, isSideBySide && styles.sideBySide]}>
        {/* Takes a keyboard's initial focus, so that a repeated Enter does not type a digit. */}
        <View focusable={!isTv} style={styles.question}>
          {(isSideBySide || height >= PICTURE_MIN_HEIGHT) && (
            <View style={styles.picture}>{picture}</View>
          )}
          <Text role="heading" aria-live="polite" variant="title" numberOfLines={2} isCentered>
            {props.title}
          </Text>
          <Text isCentered>{props.message}</Text>
          <PinDots digitCount={input.digitCount} rejectionCount={input.rejectionCount} />
          {/* A countdown is not announced each second. */}
          <Text
            aria-live={props.disabledMessage === undefined ? 'assertive' : 'off'}
            color={errorMessage === undefined ? 'warning' : 'danger'}
            isCentered
            isTabular={props.disabledMessage !== undefined}
            style={styles.status}
          >
            {errorMessage ?? props.warning}
          </Text>
        </View>
        <View style={styles.keys}>
          <PinPad
            keySize={Math.max(SIZES.touchTarget, keySize)}
            isBusy={input.isBusy}
            isDisabled={props.disabledMessage !== undefined}
            onDigit={input.appendDigit}
            onDelete={input.deleteDigit}
            onSubmit={input.submitPin}
          />
          <View style={styles.footer}>{props.footer}</View>
        </View>
        <View style={[styles.close, isTv && styles.tvClose]}>
          <IconButton icon={X} iconSize={24} {...props.close} />
        </View>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xxl + SPACING.sm,
  },
  sideBySide: { flexDirection: 'row', gap: 2 * SPACING.xxl, paddingTop: SPACING.lg },
  question: { alignItems: 'center', gap: SPACING.xs, flexShrink: 1, width: '100%', maxWidth: 360 },
  picture: { marginBottom: SPACING.md },
  // Reserved, so that the keys do not move when an error appears.
  status: { minHeight: 2 * TYPOGRAPHY.body.lineHeight },
  keys: { alignItems: 'center', gap: SPACING.md },
  footer: { minHeight: SIZES.button },
  tvClose: { top: TV_MARGINS.vertical, start: TV_MARGINS.horizontal },
  close: { position: 'absolute', top: SPACING.xs, start: SPACING.xs },
});
