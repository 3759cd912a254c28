import { useMutation } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Download from 'lucide-react-native/icons/download';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isFromStore } from '../../services/heuristics/app-stores';
import type { AppStep } from '../../services/locker-detection/assistant-request';
import { isLockerBehavior } from '../../services/locker-detection/find-suspect';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { IconTile } from '../../ui/IconTile';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { useServices } from '../shared/services-context';
import { useServiceQuery } from '../shared/useServiceQuery';
import { AppRow } from './AppRow';
import { AssistantFrame } from './AssistantFrame';
import { StepsCard } from './StepsCard';

export function SuspectView({ step }: { step: AppStep }): ReactElement {
  const { t } = useTranslation();
  const { unlockAssistant } = useServices();
  const { app, evidence, hasFailed } = step;
  // If the rights cannot be read, Remove is offered: Android's dialog then explains them.
  const { data: isAdmin = false } = useServiceQuery(
    ['unlock-assistant', 'admin', app.packageName],
    () => unlockAssistant.isDeviceAdmin(app.packageName),
  );
  const removal = useMutation({
    mutationFn: () =>
      isAdmin ? unlockAssistant.openAdminSettings(step) : unlockAssistant.removeApp(step),
  });
  const refusal = useMutation({
    mutationFn: () =>
      evidence === null
        ? unlockAssistant.showStep({ type: 'list', frontPackage: null })
        : unlockAssistant.trustApp(app),
  });
  const isLocker = isLockerBehavior(evidence);
  const status = isLocker ? 'danger' : 'warning';
  return (
    <AssistantFrame
      step={step}
      status={status}
      message={t(`unlockAssistant.messages.${isLocker ? 'locker' : 'suspect'}`)}
      footer={
        <ButtonRow
          primary={
            <Button
              label={t(isAdmin ? 'unlockAssistant.admin.open' : 'unlockAssistant.removeApp')}
              isBusy={removal.isPending}
              onPress={() => removal.mutate()}
            />
          }
        >
          <Button
            variant="text"
            label={t(evidence === null ? 'common.back' : 'unlockAssistant.trustApp')}
            isBusy={refusal.isPending}
            onPress={() => refusal.mutate()}
          />
        </ButtonRow>
      }
    >
      {hasFailed && (
        <Notice
          icon={CircleAlert}
          title={t('unlockAssistant.failed.title')}
          message={t('unlockAssistant.failed.message')}
        />
      )}
      <ListGroup>
        <AppRow app={app} />
        {evidence !== null && (
          <ListRow
            leading={<IconTile icon={Layers} tone={status} />}
            title={t(`unlockAssistant.evidence.${evidence}`)}
          />
        )}
        {!isAdmin && (
          <ListRow
            leading={<IconTile icon={Download} tone="muted" />}
            title={t(`unlockAssistant.sources.${isFromStore(app) ? 'store' : 'other'}`)}
            subtitle={app.packageName}
            untrusted="subtitle"
          />
        )}
      </ListGroup>
      {isAdmin && (
        <StepsCard
          title={t('unlockAssistant.admin.title')}
          steps={t('unlockAssistant.admin.steps', { returnObjects: true })}
        />
      )}
    </AssistantFrame>
  );
}
