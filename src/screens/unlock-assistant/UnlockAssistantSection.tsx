import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../ui/IconTile';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { useStackNavigation } from '../routes';
import { useIsPermissionDenied } from '../shared/usePermissions';

export function UnlockAssistantSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isOff = useIsPermissionDenied('accessibility');
  return (
    <ListGroup title={t('unlockAssistant.section')}>
      <ListRow
        leading={<IconTile icon={LockOpen} tone={isOff ? 'warning' : 'recovery'} />}
        title={t('unlockAssistant.title')}
        subtitle={t(isOff ? 'permissions.off' : 'unlockAssistant.rowSubtitle')}
        onPress={() => navigation.navigate('UnlockGuide')}
      />
    </ListGroup>
  );
}
