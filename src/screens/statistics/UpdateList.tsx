import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDayAndTime, formatSize, joinFacts } from '../../i18n/format';
import type { UpdateRecord } from '../../services/threat-db/update-history';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';

const PAGE_ROW_COUNT = 5;

export function UpdateList({
  updates,
  now,
}: {
  updates: UpdateRecord[];
  now: number;
}): ReactElement {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(PAGE_ROW_COUNT);
  return (
    <ListGroup title={t('statistics.updates')}>
      {updates.slice(0, rowCount).map(({ version, installedAt, signatureCount, sizeBytes }) => (
        <ListRow
          key={`${version}-${installedAt}`}
          title={t('statistics.version', { version })}
          subtitle={joinFacts(
            formatDayAndTime(installedAt, now),
            t('statistics.signatureCount', { count: signatureCount }),
          )}
          trailing={<Text variant="secondary">{formatSize(sizeBytes)}</Text>}
        />
      ))}
      {updates.length === 0 && (
        <ListRow title={t('statistics.noUpdates')} subtitle={t('statistics.noUpdatesHint')} />
      )}
      {updates.length > rowCount && (
        <ListRow
          title={t('statistics.earlierUpdates')}
          onPress={() => setRowCount(rowCount + 4 * PAGE_ROW_COUNT)}
        />
      )}
    </ListGroup>
  );
}
