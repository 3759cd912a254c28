import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import { SIZES, SPACING } from '../../ui/tokens';
import { useServiceQuery } from './useServiceQuery';

interface AppIconProps {
  packageName: string;
  /** Shown while the icon loads, and if the app is no longer installed. */
  fallback: ReactElement;
}

export function AppIcon({ packageName, fallback }: AppIconProps): ReactElement {
  const { data: uri } = useServiceQuery(['scans', 'app-icon', packageName], ({ platform }) =>
    platform.apps.getIconUri(packageName),
  );
  return uri ? <Image aria-hidden source={{ uri }} style={styles.icon} /> : fallback;
}

const styles = StyleSheet.create({
  icon: { width: SIZES.iconTile, height: SIZES.iconTile, borderRadius: SPACING.md },
});
