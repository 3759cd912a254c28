import { useMutation } from '@tanstack/react-query';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import type { Decision } from '../../services/url-filter/decide-access';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { ScrollScreen } from '../../ui/screen/ScrollScreen';
import { Text } from '../../ui/Text';
import { useServices } from '../shared/services-context';
import { useIsPermissionDenied } from '../shared/usePermissions';
import { AddressField } from './AddressField';
import { useFilterSettings } from './useUrlFilter';

function DecisionNotice({ decision }: { decision: Decision }): ReactElement {
  const { t } = useTranslation();
  const { isAllowed, host, reason } = decision;
  // Green would claim that the site is safe, which only the user's own entry supports.
  const allowedTone = reason === 'allowlist' ? 'success' : 'muted';
  return (
    <Notice
      icon={isAllowed ? Check : Ban}
      tone={isAllowed ? allowedTone : 'danger'}
      title={t(`urlFilter.check.${isAllowed ? 'allowed' : 'blocked'}`, { host })}
      message={t(`urlFilter.check.rules.${reason}`, {
        entry: 'entry' in decision ? decision.entry : '',
        category: 'category' in decision ? t(`urlFilter.categories.${decision.category}`) : '',
      })}
    />
  );
}

export function LinkCheckScreen(): ReactElement {
  const { t } = useTranslation();
  const { urlFilter } = useServices();
  const isDenied = useIsPermissionDenied('accessibility');
  const isOff = useFilterSettings().data?.isEnabled === false || isDenied;
  const [input, setInput] = useState('');
  const check = useMutation({ mutationFn: () => urlFilter.checkAddress(input) });
  const decision = check.data;

  function submitForm(): void {
    Keyboard.dismiss();
    check.mutate();
  }

  return (
    <ScrollScreen title={t('urlFilter.check.title')} subtitle={t('urlFilter.check.subtitle')}>
      <AddressField
        value={input}
        errorMessage={decision === null ? t('urlFilter.rejections.not_a_site') : undefined}
        onChangeText={(text) => {
          setInput(text);
          check.reset();
        }}
        onSubmit={submitForm}
      />
      <Button label={t('urlFilter.check.submit')} onPress={submitForm} />
      <View aria-live="polite">{decision && <DecisionNotice decision={decision} />}</View>
      {isOff && decision?.isAllowed === false && (
        <Text color="warning" isCentered>
          {t('urlFilter.check.filterOff')}
        </Text>
      )}
    </ScrollScreen>
  );
}
