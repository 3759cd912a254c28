import { useMutation } from '@tanstack/react-query';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  type AssistantStep,
  getStepTitle,
} from '../../services/locker-detection/assistant-request';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import type { ScreenQuery } from '../../ui/screen/QueryFallback';
import { ScrollScreen } from '../../ui/screen/ScrollScreen';
import { StatusMark } from '../../ui/StatusMark';
import { Text } from '../../ui/Text';
import { SPACING, type Status } from '../../ui/tokens';
import { useLayout } from '../../ui/useLayout';
import { Wordmark } from '../../ui/Wordmark';
import { useServices } from '../shared/services-context';
import { SafeModeCard } from './StepsCard';

interface AssistantFrameProps extends PropsWithChildren {
  step: AssistantStep;
  status: Status;
  message: string;
  footer?: ReactNode;
  query?: ScreenQuery;
}

/** What every step shares: the summary, the Close button and, until the app is uninstalled, the Safe Mode steps. */
export function AssistantFrame({
  step,
  status,
  message,
  footer,
  query,
  children,
}: AssistantFrameProps): ReactElement {
  const { t } = useTranslation();
  const { unlockAssistant } = useServices();
  const { isSpaceLimited } = useLayout();
  const close = useMutation({ mutationFn: unlockAssistant.closeAssistant });
  const safeMode = useMutation({ mutationFn: () => unlockAssistant.requireRemovalAccess(step) });

  if (safeMode.isSuccess) {
    return (
      <ScrollScreen
        title={
          step.type === 'app'
            ? t('common.removeNamed', { name: step.app.label })
            : t('unlockAssistant.title')
        }
        onBack={safeMode.reset}
      >
        <SafeModeCard />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen
      query={query}
      footer={footer}
      headerContent={<Wordmark />}
      headerActions={
        <IconButton icon={X} label={t('common.close')} onPress={() => close.mutate()} />
      }
    >
      <View style={[styles.summary, step.type === 'removed' && !isSpaceLimited && styles.spacious]}>
        {!isSpaceLimited && <StatusMark status={status} />}
        <Text role="heading" aria-live="polite" variant="title" isCentered>
          {getStepTitle(step)}
        </Text>
        <Text isCentered>{message}</Text>
      </View>
      {children}
      {step.type !== 'removed' && (
        <Button
          variant="text"
          icon={LifeBuoy}
          label={t('unlockAssistant.safeMode.row')}
          onPress={() => safeMode.mutate()}
        />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: SPACING.sm, paddingBottom: SPACING.sm },
  spacious: { paddingTop: 3 * SPACING.xxl },
});
