import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageCard } from '../MessageCard';
import { ListSkeleton } from '../Skeleton';

/** The part of a TanStack Query result that a screen scaffold reads. */
export interface ScreenQuery {
  status: 'error' | 'pending' | 'success';
  refetch: () => unknown;
}

export interface QueryFallbackProps {
  query: ScreenQuery;
  errorMessage?: string;
  skeleton?: ReactElement;
}

/** Replaces content whose query has failed or is still loading. */
export function QueryFallback({ query, errorMessage, skeleton }: QueryFallbackProps): ReactElement {
  const { t } = useTranslation();
  if (query.status !== 'error') {
    return skeleton ?? <ListSkeleton />;
  }
  return (
    <MessageCard
      icon={CircleAlert}
      tone="warning"
      title={t('common.loadFailed')}
      message={errorMessage}
      action={{ label: t('common.tryAgain'), onPress: () => query.refetch() }}
    />
  );
}
