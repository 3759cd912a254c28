import { useIsFocused, useNavigationState, useRoute } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { useStackNavigation } from '../screens/routes';
import { useServices } from '../screens/shared/services-context';
import { FocusBoundary } from '../ui/focus/FocusBoundary';
import { ScreenContext } from '../ui/screen/screen-context';
import { RecoveryScreen } from './RecoveryScreen';

/** Connects a screen's scaffold to the navigator, and confines a render error to that screen. */
export function ScreenBoundary({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const { logger } = useServices().platform;
  const navigation = useStackNavigation();
  const route = useRoute();
  const isFocused = useIsFocused();
  const isFirst = useNavigationState((state) => state.routes[0]?.key === route.key);
  return (
    <ScreenContext value={{ isFocused, goBack: isFirst ? undefined : () => navigation.goBack() }}>
      <FocusBoundary isOpen={isFocused}>
        <ErrorBoundary
          onError={(error) => logger.logError(`Screen "${route.name}" failed to render`, error)}
          fallbackRender={({ resetErrorBoundary }) => (
            <RecoveryScreen
              title={t('errors.screenFailed')}
              message={t('errors.screenFailedMessage')}
              onRetry={() => resetErrorBoundary()}
            />
          )}
        >
          {children}
        </ErrorBoundary>
      </FocusBoundary>
    </ScreenContext>
  );
}
