import { useMutation } from '@tanstack/react-query';
import Layers from 'lucide-react-native/icons/layers';
import Power from 'lucide-react-native/icons/power';
import Volume1 from 'lucide-react-native/icons/volume-1';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/Button';
import { IconTile } from '../../ui/IconTile';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { ScrollScreen } from '../../ui/screen/ScrollScreen';
import { PermissionNotice } from '../shared/PermissionNotice';
import { useServices } from '../shared/services-context';
import { useServiceQuery } from '../shared/useServiceQuery';
import { AppRow } from './AppRow';
import { SafeModeCard } from './StepsCard';

/** What to know before the screen gets locked, and the trusted apps. */
export function UnlockGuideScreen(): ReactElement {
  const { t } = useTranslation();
  const { platform, unlockAssistant } = useServices();
  const { kind } = platform.device;
  const query = useServiceQuery(['unlock-assistant', 'trusted'], unlockAssistant.listTrustedApps);
  const removeTrust = useMutation({ mutationFn: unlockAssistant.removeTrustedApp });
  return (
    <ScrollScreen title={t('unlockAssistant.title')} query={query}>
      <PermissionNotice
        name="accessibility"
        message={t('unlockAssistant.guide.permissionOff')}
        actionLabel={t('unlockAssistant.guide.allow')}
      />
      <ListGroup>
        <ListRow
          leading={<IconTile icon={Layers} tone="recovery" />}
          title={t('unlockAssistant.guide.automaticTitle')}
          subtitle={t('unlockAssistant.guide.automatic')}
        />
        <ListRow
          leading={<IconTile icon={kind === 'tv' ? Power : Volume1} tone="recovery" />}
          title={t('unlockAssistant.guide.gestureTitle')}
          subtitle={t(`unlockAssistant.guide.gesture.${kind}`)}
        />
      </ListGroup>
      <SafeModeCard />
      <ListGroup title={t('unlockAssistant.guide.trusted')}>
        {query.data?.length === 0 && (
          <ListRow
            title={t('unlockAssistant.guide.noTrusted')}
            subtitle={t('unlockAssistant.guide.noTrustedSubtitle')}
          />
        )}
        {query.data?.map((app) => (
          <AppRow
            key={app.packageName}
            app={app}
            button={
              <Button
                size="small"
                variant="tonal"
                label={t('unlockAssistant.guide.untrust')}
                aria-label={t('unlockAssistant.guide.untrustNamed', { name: app.label })}
                onPress={() => removeTrust.mutate(app.packageName)}
              />
            }
          />
        ))}
      </ListGroup>
    </ScrollScreen>
  );
}
