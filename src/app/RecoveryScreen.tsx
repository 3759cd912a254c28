import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageCard } from '../ui/MessageCard';
import { ScrollScreen } from '../ui/screen/ScrollScreen';
import { Wordmark } from '../ui/Wordmark';

interface RecoveryScreenProps {
  title: string;
  message: string;
  footer?: ReactNode;
  onRetry: () => void;
}

/** Replaces the app when it cannot start, or a screen that threw while rendering. */
export function RecoveryScreen({
  title,
  message,
  footer,
  onRetry,
}: RecoveryScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen headerContent={<Wordmark />} footer={footer}>
      <MessageCard
        icon={CircleAlert}
        tone="warning"
        title={title}
        message={message}
        action={{ label: t('common.tryAgain'), onPress: onRetry }}
      />
    </ScrollScreen>
  );
}
