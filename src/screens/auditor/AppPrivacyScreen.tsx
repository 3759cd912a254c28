import { useMutation } from '@tanstack/react-query';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { i18n } from '../../i18n/i18n';
import { APP_RIGHTS, type AppPrivacy, type AppRight } from '../../services/auditor/app-privacy';
import { ChipGroup } from '../../ui/ChipGroup';
import { ListRow } from '../../ui/ListRow';
import { MessageCard } from '../../ui/MessageCard';
import { ListScreen } from '../../ui/screen/ListScreen';
import { AppIcon } from '../shared/AppIcon';
import { useServices } from '../shared/services-context';
import { useServiceQuery } from '../shared/useServiceQuery';

function describeApp({ app, rights, installerLabel }: AppPrivacy): string {
  const installer =
    installerLabel === null
      ? i18n.t('auditor.privacy.unknownSource')
      : i18n.t('auditor.privacy.installedBy', { installer: installerLabel });
  const source = app.isSystem ? i18n.t('auditor.privacy.preinstalled') : installer;
  return `${rights.map((right) => i18n.t(`auditor.privacy.rights.${right}`)).join(', ')}\n${source}`;
}

export function AppPrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  const { apps } = useServices().platform;
  const [selectedRight, setSelectedRight] = useState<AppRight | null>(null);
  const query = useServiceQuery(['audit', 'privacy'], ({ auditor }) => auditor.listAppPrivacy());
  const { mutate: openAppSettings } = useMutation({
    mutationFn: (packageName: string) => apps.openAppSettings(packageName),
  });
  const items = query.data?.filter(
    ({ rights }) => selectedRight === null || rights.includes(selectedRight),
  );

  return (
    <ListScreen
      title={t('auditor.privacy.title')}
      subtitle={items && t('auditor.privacy.appCount', { count: items.length })}
      query={query}
      items={items}
      getKey={({ app }) => app.packageName}
      beforeItems={
        <ChipGroup
          label={t('auditor.privacy.filter')}
          options={[null, ...APP_RIGHTS].map((value) => ({
            value,
            label: t(`auditor.privacy.rights.${value ?? 'all'}`),
          }))}
          value={selectedRight}
          onChange={setSelectedRight}
        />
      }
      renderItem={(item) => (
        <ListRow
          leading={<AppIcon packageName={item.app.packageName} label={item.app.label} />}
          title={item.app.label}
          subtitle={describeApp(item)}
          untrusted="title"
          onPress={() => openAppSettings(item.app.packageName)}
        />
      )}
      empty={<MessageCard icon={EyeOff} title={t('auditor.privacy.empty')} />}
    />
  );
}
