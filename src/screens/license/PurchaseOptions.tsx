import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/Button';
import { Divider } from '../../ui/Divider';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { useStackNavigation } from '../routes';
import { useServiceQuery } from '../shared/useServiceQuery';
import { useCheckAction } from './useLicense';
import { usePurchase } from './usePurchase';

function PendingPurchase(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.buttons}>
      <Divider />
      <ListRow
        leading={<IconTile icon={Hourglass} tone="muted" />}
        title={t('license.pendingTitle')}
        subtitle={t('license.pendingMessage')}
      />
      <Button {...useCheckAction()} />
    </View>
  );
}

/** The ways to get a license. The desktop key works whatever the state of the store. */
export function PurchaseOptions({
  isPurchasePending,
}: {
  isPurchasePending: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { startPurchase, runningKind, errorMessage } = usePurchase();
  const { data: store, isError } = useServiceQuery(['license', 'billing'], ({ license }) =>
    license.getBillingStatus(),
  );
  if (isPurchasePending && store?.type === 'active' && runningKind === undefined) {
    return <PendingPurchase />;
  }
  const isStoreUnavailable = store?.type === 'unavailable';
  const alertMessage = errorMessage ?? (isError ? t('license.storeFailed') : undefined);
  return (
    <View style={styles.buttons}>
      {alertMessage !== undefined && (
        <Text role="alert" aria-live="polite" color="danger" isCentered>
          {alertMessage}
        </Text>
      )}
      {store?.type === 'none' && (
        <Button
          label={t('license.buy', { price: store.price })}
          isBusy={runningKind === 'buy'}
          isDisabled={runningKind === 'restore'}
          onPress={() => startPurchase('buy')}
        />
      )}
      <Button
        variant={isStoreUnavailable ? 'filled' : 'tonal'}
        label={t('license.enterKey')}
        onPress={() => navigation.navigate('DesktopKey')}
      />
      {isStoreUnavailable ? (
        <Text variant="secondary" isCentered>
          {t('license.storeUnavailable')}
        </Text>
      ) : (
        <Button
          variant={store?.type === 'active' ? 'filled' : 'text'}
          label={t('license.restore')}
          isBusy={runningKind === 'restore'}
          isDisabled={runningKind === 'buy'}
          onPress={() => startPurchase('restore')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { gap: SPACING.sm } });
