import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { EffectiveSettings } from '../../services/url-filter/url-filter';
import { Badge } from '../../ui/Badge';
import { Footnote } from '../../ui/Footnote';
import { IconTile } from '../../ui/IconTile';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { SwitchRow } from '../../ui/Switch';
import { AppIcon } from '../shared/AppIcon';
import { useIsPermissionDenied } from '../shared/usePermissions';
import { useServiceAction } from '../shared/useServiceAction';
import { useServiceQuery } from '../shared/useServiceQuery';

export function BrowsersSection({ settings }: { settings: EffectiveSettings }): ReactElement {
  const { t } = useTranslation();
  const changeFilter = useServiceAction('urlFilter');
  const isDenied = useIsPermissionDenied('accessibility');
  // This topic changes on each return from another app, such as the store.
  const { data: browsers } = useServiceQuery(['permissions', 'unsupported-browsers'], (services) =>
    services.urlFilter.listUnsupportedBrowsers(),
  );
  const switchText = browsers?.length === 0 ? 'lockNone' : 'lock';
  const areLocked = settings.locksUnsupportedBrowsers && settings.isEnabled && !isDenied;
  return (
    <>
      <ListGroup title={t('urlFilter.browsers.title')}>
        {browsers?.map(({ packageName, label }) => (
          <ListRow
            key={packageName}
            leading={<AppIcon packageName={packageName} label={label} />}
            title={label}
            untrusted="title"
            trailing={
              <Badge
                label={t(`urlFilter.browsers.${areLocked ? 'locked' : 'open'}`)}
                status={areLocked ? 'success' : 'warning'}
              />
            }
          />
        ))}
        <SwitchRow
          leading={<IconTile icon={Lock} tone="muted" />}
          title={t(`urlFilter.browsers.${switchText}`)}
          subtitle={t(`urlFilter.browsers.${switchText}Subtitle`)}
          isOn={settings.locksUnsupportedBrowsers}
          onChange={(isOn) => changeFilter((filter) => filter.setUnsupportedBrowsersLocked(isOn))}
        />
      </ListGroup>
      <Footnote>{t('urlFilter.browsers.supported')}</Footnote>
    </>
  );
}
