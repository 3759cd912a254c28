import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { replaceControlCharacters } from '../../i18n/control-characters';
import { SIZES } from '../../ui/tokens';
import { AppIcon } from '../shared/AppIcon';
import type { OverlayScreenProps } from '../shared/overlay-screen';
import { useServices } from '../shared/services-context';
import { useCoverAction } from '../shared/useCoverAction';
import { useServiceQuery } from '../shared/useServiceQuery';
import { PICTURE_SIZE } from './PinEntry';
import { PinPrompt } from './PinPrompt';

/** The PIN prompt over a locked app. */
export function AppLockScreen({ request }: OverlayScreenProps): ReactElement {
  const { t } = useTranslation();
  const { parentalControl, platform } = useServices();
  const packageName = request.packageName ?? '';
  const { data: app } = useServiceQuery(['parental-control', 'app', packageName], () =>
    platform.apps.findApp(packageName),
  );
  const coverAction = useCoverAction(request);
  return (
    <PinPrompt
      picture={
        app && (
          <View style={styles.picture}>
            <AppIcon packageName={packageName} label={app.label} />
          </View>
        )
      }
      title={
        app
          ? t('parentalControl.prompt.appTitle', { name: replaceControlCharacters(app.label) })
          : request.cover.title
      }
      message={t('parentalControl.prompt.appMessage')}
      close={coverAction}
      verifyPin={(pin) => parentalControl.unlockApp(packageName, pin)}
    />
  );
}

const styles = StyleSheet.create({
  picture: {
    margin: (PICTURE_SIZE - SIZES.iconTile) / 2,
    transform: [{ scale: PICTURE_SIZE / SIZES.iconTile }],
  },
});
