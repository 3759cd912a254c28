import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/Button';
import { Hero } from '../../ui/Hero';
import { Icon } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { ScrollScreen } from '../../ui/screen/ScrollScreen';
import { Text } from '../../ui/Text';
import type { ScreenProps } from '../routes';
import { PERMISSION_ICONS } from '../shared/permission-icons';
import { PERMISSION_FEATURES } from './permission-features';
import { StepIndicator } from './StepIndicator';
import { useOnboarding } from './useOnboarding';

export function OnboardingScreen({ route }: ScreenProps<'Onboarding'>): ReactElement {
  const { t } = useTranslation();
  const stepIndex = route.params?.stepIndex ?? 0;
  const onboarding = useOnboarding(stepIndex);
  const { permission, goToNextStep } = onboarding;
  const skipButton = <Button variant="text" label={t('onboarding.skip')} onPress={goToNextStep} />;
  if (permission === undefined) {
    // Until the steps are known, Skip would end onboarding and not only this step.
    const canSkip = onboarding.query.status !== 'pending';
    return <ScrollScreen query={onboarding.query} footer={canSkip && skipButton} />;
  }

  const { name } = permission;
  const isGranted = permission.status === 'granted';
  const isRefused = onboarding.wasRefused && !isGranted;
  const footer = isGranted ? (
    <Button label={t('onboarding.continue')} onPress={goToNextStep} />
  ) : (
    <>
      {isRefused && (
        <Text role="alert" aria-live="polite" color="warning" isCentered>
          {t('permissions.stillOff')}
        </Text>
      )}
      <Button
        label={t(`onboarding.steps.${name}.action`)}
        isBusy={onboarding.isRequesting}
        onPress={() => onboarding.requestPermission(name)}
      />
      {skipButton}
    </>
  );

  return (
    <ScrollScreen
      headerContent={<StepIndicator stepIndex={stepIndex} stepCount={onboarding.stepCount} />}
      footer={footer}
    >
      <Hero
        picture={<IconTile {...PERMISSION_ICONS[name]} size={72} />}
        title={t(`onboarding.steps.${name}.title`)}
        message={t(`onboarding.steps.${name}.message`)}
      />
      {isRefused && name === 'accessibility' && (
        <Notice
          icon={Info}
          title={t('permissions.restrictedTitle')}
          message={t('permissions.restrictedMessage')}
        />
      )}
      <ListGroup title={t(isGranted ? 'onboarding.isOn' : 'onboarding.turnsOn')}>
        {PERMISSION_FEATURES[name].map((feature) => (
          <ListRow
            key={feature.name}
            leading={<IconTile icon={feature.icon} tone={feature.hue} />}
            title={t(`onboarding.features.${feature.name}.title`)}
            subtitle={t(`onboarding.features.${feature.name}.summary`)}
            trailing={isGranted && <Icon icon={Check} color="success" />}
          />
        ))}
      </ListGroup>
    </ScrollScreen>
  );
}
