import KeyRound from 'lucide-react-native/icons/key-round';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import RectangleEllipsis from 'lucide-react-native/icons/rectangle-ellipsis';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { maskEmail } from '../../i18n/mask-email';
import type { ParentalStatus } from '../../services/parental-control/parental-control';
import { Footnote } from '../../ui/Footnote';
import { IconTile } from '../../ui/IconTile';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { SwitchRow } from '../../ui/Switch';
import { useStackNavigation } from '../routes';
import { useServices } from '../shared/services-context';
import { useKeyedMutation } from '../shared/useKeyedMutation';
import { useLockableApps } from './useParentalControl';

export function ParentalSettings({ status }: { status: ParentalStatus }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { parentalControl } = useServices();
  const { runOperation } = useKeyedMutation();
  const count = useLockableApps().lockedCount;

  async function openPinChange(): Promise<void> {
    await parentalControl.confirmPin();
    navigation.navigate('ChangePin');
  }

  async function showNewCode(): Promise<void> {
    navigation.navigate('RecoveryCode', { code: await parentalControl.renewRecoveryCode() });
  }

  return (
    <>
      <ListGroup title={t('parentalControl.appsSection')}>
        <ListRow
          leading={<IconTile icon={LayoutGrid} tone="parentalControl" />}
          title={t('parentalControl.lockedApps')}
          subtitle={count === undefined ? '' : t('parentalControl.lockedAppCount', { count })}
          onPress={() => navigation.navigate('LockedApps')}
        />
        <SwitchRow
          leading={<IconTile icon={PackagePlus} tone="muted" />}
          title={t('parentalControl.lockNewApps')}
          subtitle={t('parentalControl.lockNewAppsMessage')}
          isOn={status.knownPackages !== null}
          onChange={(isOn) => runOperation('new', () => parentalControl.setNewAppsLocked(isOn))}
        />
      </ListGroup>
      <ListGroup title={t('parentalControl.settingsSection')}>
        <SwitchRow
          leading={<IconTile icon={ShieldCheck} tone="muted" />}
          title={t('parentalControl.lockSettings')}
          subtitle={t('parentalControl.lockSettingsMessage')}
          isOn={status.areSettingsLocked}
          onChange={(isOn) => runOperation('own', () => parentalControl.setSettingsLocked(isOn))}
        />
        <ListRow
          leading={<IconTile icon={Settings} tone="muted" />}
          title={t('parentalControl.systemTitle')}
          subtitle={t('parentalControl.systemMessage')}
        />
      </ListGroup>
      <ListGroup title={t('parentalControl.pinSection')}>
        <ListRow
          leading={<IconTile icon={RectangleEllipsis} tone="muted" />}
          title={t('parentalControl.changePin')}
          onPress={() => runOperation('pin', openPinChange)}
        />
        <ListRow
          leading={<IconTile icon={KeyRound} tone="muted" />}
          title={t('parentalControl.renewCode')}
          subtitle={t('parentalControl.renewCodeMessage')}
          onPress={() => runOperation('code', showNewCode)}
        />
      </ListGroup>
      <Footnote>
        {status.owner
          ? t('parentalControl.resetAddress', { email: maskEmail(status.owner.email) })
          : t('parentalControl.noResetAddress')}
      </Footnote>
    </>
  );
}
