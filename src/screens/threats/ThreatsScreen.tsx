import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageCard } from '../../ui/MessageCard';
import { useServiceQuery } from '../shared/useServiceQuery';
import { ThreatListScreen } from './ThreatListScreen';

export function ThreatsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useServiceQuery(['detections', 'pending'], ({ detections }) =>
    detections.listPendingDetections(),
  );
  const count = query.data?.length;
  return (
    <ThreatListScreen
      title={t('threats.title')}
      subtitle={count ? t('threats.waiting', { count }) : undefined}
      query={query}
      items={query.data}
      empty={
        <MessageCard
          icon={CircleCheck}
          tone="success"
          title={t('threats.emptyTitle')}
          message={t('threats.emptyMessage')}
        />
      }
    />
  );
}
