import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { countTrialDaysLeft } from '../../services/license/license-state';
import { Notice } from '../../ui/Notice';
import { useStackNavigation } from '../routes';
import { LICENSE_PICTURES } from './LicenseCard';
import { useLicense } from './useLicense';

const TRIAL_WARNING_DAY_COUNT = 5;

/** Says that updates have stopped, or that the trial ends soon. */
export function LicenseNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const summary = useLicense();
  if (summary === null || summary.state === 'active') {
    return null;
  }
  const { state, check, now } = summary;
  const count = countTrialDaysLeft(check, now);
  const isTrial = state === 'trial';
  if (isTrial && count > TRIAL_WARNING_DAY_COUNT) {
    return null;
  }
  return (
    <Notice
      {...LICENSE_PICTURES[state]}
      title={isTrial ? t('license.trialEndingTitle', { count }) : t(`license.titles.${state}`)}
      message={isTrial ? t('license.trialEndingMessage') : t(`license.messages.${state}`)}
      action={{
        label: t(state === 'unverified' ? 'license.view' : 'license.getLicense'),
        onPress: () => navigation.navigate('License'),
      }}
    />
  );
}
