import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import type { Source } from '../../services/threat-db/sources';
import { ListRow } from '../../ui/ListRow';

const WEB_SCHEME_PATTERN = /^https?:\/\//;

export function SourceRow({ source: { title, license, url } }: { source: Source }): ReactElement {
  const { t } = useTranslation();
  const { mutate: openUrl } = useMutation({
    mutationFn: (address: string) => Linking.openURL(address),
  });
  const lines = [t('about.license', { license }), url?.replace(WEB_SCHEME_PATTERN, '')];
  return (
    <ListRow
      title={title}
      subtitle={lines.filter(Boolean).join('\n')}
      onPress={url && WEB_SCHEME_PATTERN.test(url) ? () => openUrl(url) : undefined}
    />
  );
}
