import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { useColors } from './theme';
import { RADII } from './tokens';
import { Touchable } from './Touchable';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onToggle: () => void;
}

/** The box alone, for a row that is itself the checkbox. */
export function CheckboxMark({ isChecked }: { isChecked: boolean }): ReactElement {
  const colors = useColors();
  const boxColors = isChecked
    ? { borderColor: colors.filled, backgroundColor: colors.filled }
    : { borderColor: colors.outline };
  return (
    <View style={[styles.box, boxColors]}>
      {isChecked && <Icon icon={Check} color="onFilled" size={16} />}
    </View>
  );
}

export function Checkbox({ label, isChecked, onToggle }: CheckboxProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      hasInsetRing
      onPress={onToggle}
      style={styles.target}
    >
      <CheckboxMark isChecked={isChecked} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADII.badge,
  },
});
