import { useQueryClient } from '@tanstack/react-query';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { useServices } from '../screens/shared/services-context';
import { RecoveryScreen } from './RecoveryScreen';
import { STARTUP_QUERY_KEY } from './useStartup';

interface RecoveryBoundaryProps extends PropsWithChildren {
  /** Names the failed part in the log. */
  name: string;
  message?: string;
  footer?: ReactNode;
}

/** Replaces `children` with the recovery screen if they throw. The services run outside React, and keep running. */
export function RecoveryBoundary({
  name,
  message,
  footer,
  children,
}: RecoveryBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const { logger } = useServices().platform;
  const queryClient = useQueryClient();
  return (
    <ErrorBoundary
      onError={(error) => logger.logError(`${name} failed to render`, error)}
      // Cached data that caused the error would be rendered again before its query is repeated.
      onReset={() =>
        void queryClient.resetQueries({
          predicate: ({ queryKey }) => queryKey[0] !== STARTUP_QUERY_KEY[0],
        })
      }
      fallbackRender={({ resetErrorBoundary }) => (
        <RecoveryScreen
          title={t('errors.screenFailed')}
          message={message ?? t('errors.screenFailedMessage')}
          footer={footer}
          onRetry={() => resetErrorBoundary()}
        />
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
