import { useMutation } from '@tanstack/react-query';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type AssistantStep, readStep } from '../../services/locker-detection/assistant-request';
import { Button } from '../../ui/Button';
import { ListGroup } from '../../ui/ListGroup';
import { MessageCard } from '../../ui/MessageCard';
import type { OverlayScreenProps } from '../shared/overlay-screen';
import { useServices } from '../shared/services-context';
import { useServiceQuery } from '../shared/useServiceQuery';
import { AppRow } from './AppRow';
import { AssistantFrame } from './AssistantFrame';
import { SuspectView } from './SuspectView';

interface StepProps<Type> {
  step: Extract<AssistantStep, { type: Type }>;
}

function CandidatesView({ step }: StepProps<'list'>): ReactElement {
  const { t } = useTranslation();
  const { unlockAssistant } = useServices();
  const { frontPackage } = step;
  const query = useServiceQuery(['unlock-assistant', 'candidates', frontPackage], () =>
    unlockAssistant.listCandidates(frontPackage),
  );
  const select = useMutation({ mutationFn: unlockAssistant.showStep });
  return (
    <AssistantFrame
      step={step}
      status="warning"
      message={t('unlockAssistant.messages.list')}
      query={query}
    >
      {query.data?.length ? (
        <ListGroup title={t('unlockAssistant.candidates.title')}>
          {query.data.map((app) => (
            <AppRow
              key={app.packageName}
              app={app}
              subtitle={
                app.packageName === frontPackage
                  ? t('unlockAssistant.candidates.inFront')
                  : undefined
              }
              onPress={() => select.mutate({ type: 'app', app, evidence: null, hasFailed: false })}
            />
          ))}
        </ListGroup>
      ) : (
        <MessageCard
          icon={ShieldCheck}
          title={t('unlockAssistant.candidates.emptyTitle')}
          message={t('unlockAssistant.candidates.emptyMessage')}
        />
      )}
    </AssistantFrame>
  );
}

function RemovedView({ step }: StepProps<'removed'>): ReactElement {
  const { t } = useTranslation();
  const close = useMutation({ mutationFn: useServices().unlockAssistant.closeAssistant });
  return (
    <AssistantFrame
      step={step}
      status="success"
      message={t('unlockAssistant.messages.removed', { name: step.label })}
      footer={<Button label={t('unlockAssistant.done')} onPress={() => close.mutate()} />}
    />
  );
}

export function UnlockAssistantScreen({ request }: OverlayScreenProps): ReactElement {
  const step = readStep(request);
  if (step.type === 'app') {
    return <SuspectView step={step} />;
  }
  return step.type === 'list' ? <CandidatesView step={step} /> : <RemovedView step={step} />;
}
