import type { LucideIcon } from 'lucide-react-native';
import BadgeAlert from 'lucide-react-native/icons/badge-alert';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatAge, formatDate, joinFacts } from '../../i18n/format';
import {
  countTrialDaysLeft,
  type LicenseState,
  TRIAL_DAY_COUNT,
} from '../../services/license/license-state';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { IconTile, type Tone } from '../../ui/IconTile';
import { ProgressBar } from '../../ui/ProgressBar';
import { StatRow } from '../../ui/StatRow';
import { Text } from '../../ui/Text';
import { RADII, SPACING } from '../../ui/tokens';
import { PurchaseOptions } from './PurchaseOptions';
import { type LicenseSummary, useCheckAction } from './useLicense';
import { usePurchase } from './usePurchase';

export const LICENSE_PICTURES: Record<LicenseState, { icon: LucideIcon; tone: Tone }> = {
  trial: { icon: CalendarClock, tone: 'muted' },
  active: { icon: BadgeCheck, tone: 'success' },
  trial_ended: { icon: CalendarClock, tone: 'warning' },
  revoked: { icon: BadgeAlert, tone: 'warning' },
  unverified: { icon: CloudOff, tone: 'warning' },
};

function TrialProgress({ check, now }: LicenseSummary): ReactElement {
  const { t } = useTranslation();
  const dayCount = countTrialDaysLeft(check, now);
  const label = t('license.daysLeft', { count: dayCount });
  return (
    <View style={styles.progress}>
      <ProgressBar label={label} fraction={dayCount / TRIAL_DAY_COUNT} />
      <Text variant="secondary" isCentered>
        {joinFacts(label, t('license.trialEnds', { date: formatDate(check.trialEndsAt, now) }))}
      </Text>
    </View>
  );
}

function LicenseFacts({ check, now }: LicenseSummary): ReactElement {
  const { t } = useTranslation();
  const { source, purchasedAt, checkedAt } = check;
  const purchaseFacts =
    source === null || purchasedAt === null
      ? []
      : [
          { label: t('license.source'), value: t(`license.sources.${source}`) },
          { label: t('license.since'), value: formatDate(purchasedAt, now) },
        ];
  const lastCheck = { label: t('license.lastChecked'), value: formatAge(checkedAt, now) };
  return (
    <>
      <Divider />
      <StatRow stats={[...purchaseFacts, lastCheck]} />
    </>
  );
}

interface CardFrameProps extends PropsWithChildren {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message: string;
}

function CardFrame({ icon, tone, title, message, children }: CardFrameProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <IconTile icon={icon} tone={tone} size={56} />
        <View aria-live="polite" style={styles.texts}>
          <Text role="heading" variant="section" isCentered>
            {title}
          </Text>
          <Text isCentered>{message}</Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

export function LicenseCard({ summary }: { summary: LicenseSummary }): ReactElement {
  const { t } = useTranslation();
  const checkAction = useCheckAction();
  const purchase = usePurchase();
  const { state, check, isPurchasePending } = summary;
  const isPaid = purchase.store?.type === 'active' && purchase.runningKind === undefined;
  if (isPurchasePending && isPaid && state !== 'active') {
    return (
      <CardFrame
        icon={Hourglass}
        tone="muted"
        title={t('license.pendingTitle')}
        message={t('license.pendingMessage')}
      >
        <Button {...checkAction} />
      </CardFrame>
    );
  }
  return (
    <CardFrame
      {...LICENSE_PICTURES[state]}
      title={t(`license.titles.${state}`)}
      message={t(`license.messages.${state}`, { maxDevices: check.maxDevices })}
    >
      {state === 'trial' && <TrialProgress {...summary} />}
      {state === 'unverified' && <Button {...checkAction} />}
      {state === 'active' || state === 'unverified' ? (
        <LicenseFacts {...summary} />
      ) : (
        <PurchaseOptions purchase={purchase} isRevoked={state === 'revoked'} />
      )}
    </CardFrame>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, paddingTop: SPACING.xl, borderRadius: RADII.sheet },
  summary: { alignItems: 'center', gap: SPACING.md },
  texts: { gap: SPACING.xs, maxWidth: 400 },
  progress: { gap: SPACING.sm },
});
