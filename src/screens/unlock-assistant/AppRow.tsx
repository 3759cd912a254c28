import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDayAndTime } from '../../i18n/format';
import type { InstalledApp } from '../../platform/installed-apps';
import { ListRow, type ListRowProps } from '../../ui/ListRow';
import { AppIcon } from '../shared/AppIcon';
import { useCurrentTime } from '../shared/useCurrentTime';

interface AppRowProps extends Pick<ListRowProps, 'button' | 'onPress' | 'subtitle'> {
  app: InstalledApp;
}

/** The default `subtitle` is the install time. */
export function AppRow({ app, subtitle, ...rowProps }: AppRowProps): ReactElement {
  const { t } = useTranslation();
  const now = useCurrentTime();
  return (
    <ListRow
      leading={<AppIcon packageName={app.packageName} label={app.label} />}
      title={app.label}
      subtitle={
        subtitle ?? t('unlockAssistant.installed', { time: formatDayAndTime(app.installedAt, now) })
      }
      untrusted="title"
      {...rowProps}
    />
  );
}
