import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { useColors } from './theme';
import { RADII } from './tokens';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  /** `card` stands out against the page. */
  variant?: 'plain' | 'card';
  iconSize?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  iconSize,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      focusPriority="fallback"
      hasInsetRing={variant === 'plain'}
      onPress={onPress}
      style={[styles.button, variant === 'card' && { backgroundColor: colors.card }]}
    >
      <Icon icon={icon} size={iconSize} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
