import Database from 'lucide-react-native/icons/database';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatAge, formatDay, joinFacts } from '../../i18n/format';
import type { PermissionState } from '../../services/permissions/permission-service';
import type { ThreatDbStatus } from '../../services/threat-db/updater';
import { Button } from '../../ui/Button';
import { IconTile } from '../../ui/IconTile';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { useStackNavigation } from '../routes';
import { PERMISSION_ICONS } from '../shared/permission-icons';
import { useCurrentTime } from '../shared/useCurrentTime';
import { usePermissionRequest } from '../shared/usePermissions';
import { useSession } from '../shared/useSession';
import { UpdateStatus } from '../updates/UpdateStatus';
import { useUpdateAction } from '../updates/useThreatDb';

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const session = useSession();
  const icon = <IconTile icon={User} tone="neutral" />;
  return (
    <ListGroup title={t('settings.account')}>
      {session.status === 'signed_in' ? (
        <ListRow
          leading={icon}
          title={session.email}
          untrusted="title"
          subtitle={t('settings.signedIn')}
        />
      ) : (
        <ListRow
          leading={icon}
          title={t('signIn.submit')}
          subtitle={
            session.status === 'expired'
              ? t('settings.sessionExpired', { email: session.email })
              : t('settings.signInSummary')
          }
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
    </ListGroup>
  );
}

export function DatabaseSection({ info, lastCheckedAt }: ThreatDbStatus): ReactElement {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const updateAction = useUpdateAction();
  const isSignedIn = useSession().status === 'signed_in';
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

export function PermissionsSection({ states }: { states: PermissionState[] }): ReactElement {
  const { t } = useTranslation();
  const requestPermission = usePermissionRequest();
  return (
    <ListGroup title={t('settings.permissions')}>
      {states.map(({ name, status }) => {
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
            control={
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

const styles = StyleSheet.create({ update: { gap: SPACING.md, padding: SPACING.lg } });
