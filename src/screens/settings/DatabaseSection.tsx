import Database from 'lucide-react-native/icons/database';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatAge, formatDay, joinFacts } from '../../i18n/format';
import { Button } from '../../ui/Button';
import { IconTile } from '../../ui/IconTile';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { QueryFallback } from '../../ui/screen/QueryFallback';
import { SwitchRow } from '../../ui/Switch';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { useCurrentTime } from '../shared/useCurrentTime';
import { useSession } from '../shared/useSession';
import { UpdateStatus } from '../updates/UpdateStatus';
import { useThreatDbStatus, useUpdateAction } from '../updates/useThreatDb';
import { useSettings, useSettingsUpdate } from './useSettings';

export function DatabaseSection(): ReactElement {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const updateAction = useUpdateAction();
  const isSignedIn = useSession().status === 'signed_in';
  const { isWifiOnly } = useSettings();
  const updateSettings = useSettingsUpdate();
  const query = useThreatDbStatus();
  if (!query.isSuccess) {
    return <QueryFallback query={query} />;
  }
  const { info, lastCheckedAt } = query.data;
  const facts =
    info &&
    joinFacts(
      formatDay(info.releasedAt, now),
      t('settings.signatureCount', { count: info.signatureCount }),
    );
  return (
    <ListGroup title={t('settings.database')}>
      <ListRow
        leading={<IconTile icon={Database} tone="scanner" />}
        title={
          info ? t('settings.databaseVersion', { version: info.version }) : t('settings.noDatabase')
        }
        subtitle={facts ?? undefined}
      />
      <SwitchRow
        leading={<IconTile icon={Wifi} tone="scanner" />}
        title={t('settings.wifiOnly')}
        subtitle={t('settings.wifiOnlyHint')}
        isOn={isWifiOnly}
        onChange={(isOn) => updateSettings({ isWifiOnly: isOn })}
      />
      {isSignedIn && (
        <View style={styles.update}>
          <UpdateStatus isCentered />
          <Button size="small" variant="tonal" {...updateAction} />
          {lastCheckedAt !== null && (
            <Text variant="secondary" isCentered>
              {t('settings.lastChecked', { age: formatAge(lastCheckedAt, now) })}
            </Text>
          )}
        </View>
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({ update: { gap: SPACING.md, padding: SPACING.lg } });
