import ScanSearch from 'lucide-react-native/icons/scan-search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDay, joinFacts } from '../../i18n/format';
import { isFromStore } from '../../services/heuristics/app-stores';
import { Button } from '../../ui/Button';
import { Footnote } from '../../ui/Footnote';
import { IconTile } from '../../ui/IconTile';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { useStackNavigation } from '../routes';
import { AppIcon } from '../shared/AppIcon';
import { useCurrentTime } from '../shared/useCurrentTime';
import { useServiceAction } from '../shared/useServiceAction';
import { useServiceQuery } from '../shared/useServiceQuery';

export function LikelyApps(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const now = useCurrentTime();
  const runAction = useServiceAction('fileRecovery');
  const { data: apps } = useServiceQuery(['file-recovery', 'likely-apps'], ({ fileRecovery }) =>
    fileRecovery.listLikelyApps(),
  );
  return (
    <>
      <ListGroup title={t('fileRecovery.alert.removeStep')}>
        {apps?.map((app) => (
          <ListRow
            key={app.packageName}
            leading={<AppIcon packageName={app.packageName} label={app.label} />}
            title={app.label}
            untrusted="title"
            subtitle={joinFacts(
              !isFromStore(app) && t('fileRecovery.alert.sideloaded'),
              formatDay(app.installedAt, now),
            )}
            button={
              <Button
                variant="text"
                size="small"
                label={t('fileRecovery.alert.uninstall')}
                aria-label={t('fileRecovery.alert.uninstallNamed', { name: app.label })}
                onPress={() => runAction((recovery) => recovery.uninstallApp(app.packageName))}
              />
            }
          />
        ))}
        <ListRow
          leading={<IconTile icon={ScanSearch} tone="scanner" />}
          title={t('fileRecovery.alert.openScanner')}
          onPress={() => navigation.navigate('Scanner')}
        />
      </ListGroup>
      {apps && (
        <Footnote>
          {t(apps.length > 0 ? 'fileRecovery.alert.removeHint' : 'fileRecovery.alert.noApps')}
        </Footnote>
      )}
    </>
  );
}
