import { useMutation } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDayAndTime } from '../../i18n/format';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ConfirmationSheet } from '../../ui/ConfirmationSheet';
import { MessageCard } from '../../ui/MessageCard';
import { Notice } from '../../ui/Notice';
import { ScrollScreen } from '../../ui/screen/ScrollScreen';
import { SectionTitle } from '../../ui/SectionTitle';
import { Text } from '../../ui/Text';
import { useStackNavigation } from '../routes';
import { useServices } from '../shared/services-context';
import { useCurrentTime } from '../shared/useCurrentTime';
import { describeAttack } from './AttackCard';
import { LikelyApps } from './LikelyApps';
import { useRecoveryStatus, useRestoreStart, useVersions } from './useFileRecovery';

function RestoreStep(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const versions = useVersions('damaged').data;
  const startRestore = useRestoreStart();
  return (
    <>
      <SectionTitle>{t('fileRecovery.alert.restoreStep')}</SectionTitle>
      <Card>
        <Text>{t('fileRecovery.alert.restoreHint')}</Text>
        {versions !== undefined && versions.length > 0 && (
          <Button
            label={t('fileRecovery.restore.all', { count: versions.length })}
            onPress={() => startRestore(versions)}
          />
        )}
        <Button
          variant="tonal"
          size="small"
          label={t('fileRecovery.alert.chooseFiles')}
          onPress={() => navigation.navigate('Restore')}
        />
      </Card>
    </>
  );
}

function ResumeStep({ isRestored }: { isRestored: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { fileRecovery } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  // Not `useRecoveryAction`: its callback is dropped when this step unmounts with the alert.
  const dismissal = useMutation({
    mutationFn: () => fileRecovery.dismissAlert(),
    onSuccess: () => navigation.goBack(),
  });
  return (
    <>
      <SectionTitle>{t('fileRecovery.alert.resumeStep')}</SectionTitle>
      <Card>
        <Text>{t('fileRecovery.alert.resumeHint')}</Text>
        <Button
          variant={isRestored ? 'filled' : 'tonal'}
          size="small"
          label={t('fileRecovery.alert.dismiss')}
          onPress={() => (isRestored ? dismissal.mutate() : setIsConfirming(true))}
        />
      </Card>
      {isConfirming && (
        <ConfirmationSheet
          question={t('fileRecovery.alert.dismissQuestion')}
          consequence={t('fileRecovery.alert.dismissConsequence')}
          confirmLabel={t('fileRecovery.alert.confirmDismissal')}
          onConfirm={() => dismissal.mutate()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function AttackScreen(): ReactElement {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const query = useRecoveryStatus();
  const { alertRaisedAt = null, damagedCount = 0 } = query.data ?? {};
  const title = t('fileRecovery.alert.screenTitle');
  if (alertRaisedAt === null) {
    return (
      <ScrollScreen title={title} query={query}>
        <MessageCard icon={CircleCheck} title={t('fileRecovery.alert.noneTitle')} />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen title={title} subtitle={formatDayAndTime(alertRaisedAt, now)}>
      <Notice icon={TriangleAlert} {...describeAttack(damagedCount)} />
      <LikelyApps />
      <RestoreStep />
      <ResumeStep isRestored={damagedCount === 0} />
    </ScrollScreen>
  );
}
