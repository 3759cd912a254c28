import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import { LetterTile } from '../../ui/LetterTile';
import { SIZES, SPACING } from '../../ui/tokens';
import { useServiceQuery } from './useServiceQuery';

interface AppIconProps {
  packageName: string;
  label: string;
}

/** Shows the first letter of `label` while the icon loads, and if the app is no longer installed. */
export function AppIcon({ packageName, label }: AppIconProps): ReactElement {
  const { data: uri } = useServiceQuery(['scans', 'app-icon', packageName], ({ platform }) =>
    platform.apps.getIconUri(packageName),
  );
  return uri ? (
    <Image aria-hidden source={{ uri }} style={styles.icon} />
  ) : (
    <LetterTile name={label} />
  );
}

const styles = StyleSheet.create({
  icon: { width: SIZES.iconTile, height: SIZES.iconTile, borderRadius: SPACING.md },
});
