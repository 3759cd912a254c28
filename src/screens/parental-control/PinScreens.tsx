import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../ui/toast-store';
import type { ScreenProps } from '../routes';
import { useServices } from '../shared/services-context';
import { NewPinForm } from './NewPinForm';
import { RecoveryCodeView } from './RecoveryCodeView';

export function SetPinScreen({ navigation }: ScreenProps<'SetPin'>): ReactElement {
  const { parentalControl } = useServices();
  async function turnOn(pin: string): Promise<void> {
    navigation.replace('RecoveryCode', { code: await parentalControl.turnOn(pin) });
  }
  return <NewPinForm onChoose={turnOn} onCancel={() => navigation.goBack()} />;
}

export function ChangePinScreen({ navigation }: ScreenProps<'ChangePin'>): ReactElement {
  const { t } = useTranslation();
  const { parentalControl } = useServices();
  const showToast = useToast();
  async function changePin(pin: string): Promise<void> {
    await parentalControl.changePin(pin);
    showToast({ message: t('parentalControl.pinChanged') });
    navigation.goBack();
  }
  return <NewPinForm onChoose={changePin} onCancel={() => navigation.goBack()} />;
}

export function RecoveryCodeScreen({
  navigation,
  route,
}: ScreenProps<'RecoveryCode'>): ReactElement {
  return <RecoveryCodeView code={route.params.code} onDone={() => navigation.goBack()} />;
}
