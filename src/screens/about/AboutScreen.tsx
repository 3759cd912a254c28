import Database from 'lucide-react-native/icons/database';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { listSources } from '../../services/threat-db/sources';
import { Card } from '../../ui/Card';
import { ListGroup } from '../../ui/ListGroup';
import { MessageCard } from '../../ui/MessageCard';
import { ScrollScreen } from '../../ui/screen/ScrollScreen';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { Wordmark } from '../../ui/Wordmark';
import { useServices } from '../shared/services-context';
import { useServiceQuery } from '../shared/useServiceQuery';
import { SourceRow } from './SourceRow';

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const { appVersion } = useServices().platform.configuration;
  const query = useServiceQuery(['threat-db', 'sources'], ({ threatDb }) => listSources(threatDb));
  return (
    <ScrollScreen title={t('about.title')} query={query}>
      <Card style={styles.card}>
        <Wordmark />
        <Text variant="secondary">{t('about.version', { version: appVersion })}</Text>
        <Text>{t('about.summary')}</Text>
      </Card>
      {query.data?.length ? (
        <ListGroup title={t('about.sources')}>
          {query.data.map((source) => (
            <SourceRow key={source.id} source={source} />
          ))}
        </ListGroup>
      ) : (
        <MessageCard
          icon={Database}
          title={t('about.emptyTitle')}
          message={t('about.emptyMessage')}
        />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.sm } });
