import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { useStackNavigation } from '../routes';
import type { Purchase } from './usePurchase';

interface PurchaseOptionsProps {
  purchase: Purchase;
  /** A revocation also invalidates the store's purchase, so restoring it is not the main action. */
  isRevoked: boolean;
}

/** The ways to get a license. The desktop key works whatever the state of the store. */
export function PurchaseOptions({ purchase, isRevoked }: PurchaseOptionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { store, startPurchase, runningKind, errorMessage } = purchase;
  const isRestoreMain = store?.type === 'active' && !isRevoked;
  const isKeyMain = store !== undefined && store.type !== 'none' && !isRestoreMain;
  return (
    <View style={styles.buttons}>
      {errorMessage !== undefined && (
        <Text role="alert" aria-live="polite" color="danger" isCentered>
          {errorMessage}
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
        variant={isKeyMain ? 'filled' : 'tonal'}
        label={t('license.enterKey')}
        onPress={() => navigation.navigate('DesktopKey')}
      />
      {store?.type === 'unavailable' ? (
        <Text variant="secondary" isCentered>
          {t('license.storeUnavailable')}
        </Text>
      ) : (
        <Button
          variant={isRestoreMain ? 'filled' : 'text'}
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
