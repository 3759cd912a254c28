import { type PropsWithChildren, type ReactElement, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { DashboardContext } from './dashboard-context';
import { Skeleton, SkeletonBlock } from './Skeleton';
import { StatusBanner } from './StatusBanner';
import { StatusMark } from './StatusMark';
import { Text } from './Text';
import { RADII, SIZES, SPACING, type Status } from './tokens';
import { useLayout } from './useLayout';

const MARK_SIZE = 112;
const SPACIOUS_MARK_SIZE = 168;

interface StatusCardProps extends PropsWithChildren {
  status: Status;
  title: string;
  message: string;
}

export function StatusCard({ status, title, message, children }: StatusCardProps): ReactElement {
  const { isSpacious } = useLayout();
  if (use(DashboardContext)) {
    return (
      <StatusBanner status={status} title={title} message={message}>
        {children}
      </StatusBanner>
    );
  }
  return (
    <Card style={[styles.card, isSpacious && styles.spacious]}>
      <View style={styles.summary}>
        <StatusMark status={status} size={isSpacious ? SPACIOUS_MARK_SIZE : MARK_SIZE} />
        <View aria-live="polite" style={styles.texts}>
          <Text role="heading" variant="title" isCentered>
            {title}
          </Text>
          <Text isCentered>{message}</Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

export function StatusCardSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Card style={[styles.card, styles.summary]}>
        <SkeletonBlock width={MARK_SIZE} height={MARK_SIZE} />
        <SkeletonBlock width="45%" height={28} />
        <SkeletonBlock width="75%" height={16} />
        <SkeletonBlock width="100%" height={SIZES.button} />
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, borderRadius: RADII.sheet },
  spacious: { gap: SPACING.xl, padding: SPACING.xxl },
  summary: { alignItems: 'center', gap: SPACING.sm },
  texts: { alignSelf: 'stretch', gap: 2 },
});
