import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../ui/Notice';
import { useUnreadableBrowsers } from './useUrlFilter';

export function UnreadableBrowserNotices(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {useUnreadableBrowsers().map(({ packageName, label: name }) => (
        <Notice
          key={packageName}
          icon={EyeOff}
          title={t('urlFilter.browsers.unreadableTitle', { name })}
          message={t('urlFilter.browsers.unreadableMessage', { name })}
        />
      ))}
    </>
  );
}
