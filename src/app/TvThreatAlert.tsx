import type { NavigationContainerRef } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ParameterList } from '../screens/routes';
import { useServices } from '../screens/shared/services-context';
import { createThreatNotification } from '../services/notifications/threat-content';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { UntrustedText } from '../ui/UntrustedText';

/** These screens show a new threat by themselves. */
const ROUTES_WITH_THREATS = new Set(['Home', 'Threats']);

interface TvThreatAlertProps {
  container: NavigationContainerRef<ParameterList>;
}

/** Reports a threat that real-time protection finds, since a TV shows no notifications. */
export function TvThreatAlert({ container }: TvThreatAlertProps): ReactElement | null {
  const { t } = useTranslation();
  const { detections } = useServices();
  const [content, setContent] = useState<{ title: string; text: string } | null>(null);

  useEffect(
    () =>
      detections.onNewDetections(([detection], origin) => {
        const isShown = ROUTES_WITH_THREATS.has(container.getCurrentRoute()?.name ?? '');
        if (detection && origin !== 'scan' && !isShown) {
          setContent(createThreatNotification(detection));
        }
      }),
    [container, detections],
  );

  if (content === null) {
    return null;
  }
  const closeAlert = (): void => setContent(null);
  return (
    <Sheet title={content.title} onClose={closeAlert}>
      <UntrustedText numberOfLines={3}>{content.text}</UntrustedText>
      <Button
        label={t('home.reviewThreats')}
        onPress={() => {
          closeAlert();
          container.navigate('Threats');
        }}
      />
      <Button variant="text" label={t('signIn.notNow')} onPress={closeAlert} />
    </Sheet>
  );
}
