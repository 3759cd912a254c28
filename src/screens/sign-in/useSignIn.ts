import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { isApiError } from '../../api/api-error';
import type { SignInResult } from '../../services/account/sign-in';
import { parseCode, parseEmail } from '../../services/account/sign-in-input';
import { useToast } from '../../ui/toast-store';
import { useStackNavigation } from '../routes';
import { describeError } from '../shared/describe-error';
import { useServices } from '../shared/services-context';
import { type FieldForm, useFieldForm } from '../shared/useFieldForm';
import { useHomeReset } from '../shared/useHomeReset';

export function useEmailForm(initialEmail: string): FieldForm {
  const { t } = useTranslation();
  const { signIn } = useServices();
  const navigation = useStackNavigation();
  return useFieldForm({
    initialInput: initialEmail,
    parseInput: parseEmail,
    invalidMessage: t('signIn.emailInvalid'),
    submitValue: (email) => signIn.requestCode(email),
    onSuccess: (_result, email) => navigation.navigate('SignInCode', { email }),
    describeFailure: (error) =>
      isApiError(error, 'invalid_request') ? t('signIn.emailInvalid') : describeError(error),
  });
}

function useSignInResultHandler(): (result: SignInResult) => void {
  const navigation = useStackNavigation();
  const resetToHome = useHomeReset();
  return (result) =>
    result.type === 'signed_in'
      ? resetToHome()
      : navigation.navigate('DeviceLimit', { devices: result.devices });
}

export function useCodeForm(
  email: string,
): FieldForm & { resendCode: () => void; isResending: boolean } {
  const { t } = useTranslation();
  const { signIn } = useServices();
  const showToast = useToast();
  const handleResult = useSignInResultHandler();
  const form = useFieldForm({
    initialInput: '',
    parseInput: parseCode,
    invalidMessage: t('signIn.codeMalformed'),
    submitValue: (code) => signIn.verifyCode(email, code),
    onSuccess: handleResult,
    describeFailure: (error) =>
      isApiError(error, 'invalid_code') ? t('signIn.codeRefused') : describeError(error),
  });
  const resend = useMutation({
    mutationFn: () => signIn.requestCode(email),
    onSuccess() {
      form.setInput('');
      showToast({ message: t('signIn.resent') });
    },
  });
  return { ...form, resendCode: () => resend.mutate(), isResending: resend.isPending };
}

interface DeviceReplacement {
  replaceDevice: (deviceId: string) => void;
  /** The device whose removal is in progress. */
  busyDeviceId: string | undefined;
}

export function useDeviceReplacement(): DeviceReplacement {
  const { signIn } = useServices();
  const navigation = useStackNavigation();
  const handleResult = useSignInResultHandler();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (deviceId: string) => signIn.replaceDevice(deviceId),
    onSuccess: handleResult,
    onError(error) {
      if (isApiError(error, 'unauthorized')) {
        navigation.popTo('SignIn');
      }
    },
  });
  return { replaceDevice: mutate, busyDeviceId: isPending ? variables : undefined };
}
