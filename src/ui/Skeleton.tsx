import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { ListGroup } from './ListGroup';
import { TextGroup } from './TextGroup';
import { useColors } from './theme';
import { DURATIONS_MS, RADII, SIZES, SPACING } from './tokens';

interface SkeletonBlockProps {
  width: DimensionValue;
  height: number;
  radius?: number;
}

export function SkeletonBlock({ radius = RADII.pill, ...size }: SkeletonBlockProps): ReactElement {
  const colors = useColors();
  return <View style={{ ...size, borderRadius: radius, backgroundColor: colors.track }} />;
}

/** Pulses its blocks, and announces them as one loading element. */
export function Skeleton({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: DURATIONS_MS.pulse }), -1, true));
  }, [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <TextGroup role="progressbar" aria-label={t('common.loading')} aria-busy>
      <Animated.View style={pulse}>{children}</Animated.View>
    </TextGroup>
  );
}

export function ListSkeleton(): ReactElement {
  return (
    <Skeleton>
      <ListGroup>
        {(['55%', '70%', '45%'] as const).map((titleWidth) => (
          <View key={titleWidth} style={styles.row}>
            <SkeletonBlock width={SIZES.iconTile} height={SIZES.iconTile} radius={SPACING.md} />
            <View style={styles.texts}>
              <SkeletonBlock width={titleWidth} height={14} />
              <SkeletonBlock width="35%" height={10} />
            </View>
          </View>
        ))}
      </ListGroup>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    height: SIZES.row,
    paddingHorizontal: SPACING.lg,
  },
  texts: { flex: 1, gap: SPACING.sm },
});
