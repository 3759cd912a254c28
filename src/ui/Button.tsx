import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { FocusPriority } from './focus/focus-manager';
import { Icon } from './Icon';
import { Text } from './Text';
import { useColors } from './theme';
import { type ColorName, RADII, SIZES, SPACING } from './tokens';
import { Touchable } from './Touchable';

type Variant = 'filled' | 'tonal' | 'text' | 'destructive';

interface VariantColors {
  label: ColorName;
  background?: ColorName;
  border?: ColorName;
}

const VARIANT_COLORS: Record<Variant, VariantColors> = {
  filled: { label: 'onFilled', background: 'filled' },
  tonal: { label: 'text', background: 'track' },
  text: { label: 'text' },
  destructive: { label: 'danger', border: 'danger' },
};

const FOCUS_PRIORITIES: Record<Variant, FocusPriority> = {
  filled: 'main',
  tonal: 'control',
  text: 'secondary',
  destructive: 'fallback',
};

export interface Action {
  label: string;
  onPress: () => void;
  /** Shows a spinner and ignores presses. The button keeps the D-pad focus. */
  isBusy?: boolean;
}

interface ButtonProps extends Action {
  variant?: Variant;
  /** `small` is for buttons inside rows and repeated cards. */
  size?: 'regular' | 'small';
  icon?: LucideIcon;
  isDisabled?: boolean;
  /** Default: set by `variant`. */
  focusPriority?: FocusPriority;
  /** Distinguishes a repeated label for screen readers. It must contain `label`. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  isBusy = false,
  variant = 'filled',
  size = 'regular',
  icon,
  isDisabled = false,
  focusPriority = FOCUS_PRIORITIES[variant],
  'aria-label': ariaLabel = label,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { label: labelColor, background, border } = VARIANT_COLORS[variant];
  const foreground = isDisabled ? 'secondary' : labelColor;
  return (
    <Touchable
      aria-label={ariaLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      focusPriority={focusPriority}
      hasInsetRing={variant === 'text'}
      onPress={isBusy ? undefined : onPress}
      style={[
        styles.button,
        styles[size],
        background && { backgroundColor: colors[isDisabled ? 'track' : background] },
        border && { borderWidth: 1.5, borderColor: colors[border] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && <Icon icon={icon} color={foreground} size={18} />}
      <Text
        variant={size === 'small' ? 'value' : 'button'}
        color={foreground}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
  },
  regular: { minHeight: SIZES.button, paddingHorizontal: SPACING.xl },
  small: { paddingHorizontal: SPACING.lg },
  label: { flexShrink: 1 },
});
