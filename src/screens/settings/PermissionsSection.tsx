import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/Button';
import { IconTile } from '../../ui/IconTile';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { QueryFallback } from '../../ui/screen/QueryFallback';
import { Text } from '../../ui/Text';
import { PERMISSION_ICONS } from '../shared/permission-icons';
import { usePermissionRequest, usePermissions } from '../shared/usePermissions';

export function PermissionsSection(): ReactElement {
  const { t } = useTranslation();
  const requestPermission = usePermissionRequest();
  const query = usePermissions();
  if (!query.isSuccess) {
    return <QueryFallback query={query} />;
  }
  return (
    <ListGroup title={t('settings.permissions')}>
      {query.data.map(({ name, status }) => {
        const title = t(`permissions.names.${name}`);
        const icon = <IconTile {...PERMISSION_ICONS[name]} />;
        return status === 'granted' ? (
          <ListRow
            key={name}
            leading={icon}
            title={title}
            trailing={<Text color="secondary">{t('permissions.on')}</Text>}
          />
        ) : (
          <ListRow
            key={name}
            leading={icon}
            title={title}
            subtitle={t('permissions.off')}
            button={
              <Button
                size="small"
                variant="text"
                label={t('permissions.turnOn')}
                aria-label={t('permissions.turnOnNamed', { name: title })}
                onPress={() => requestPermission(name)}
              />
            }
          />
        );
      })}
    </ListGroup>
  );
}
