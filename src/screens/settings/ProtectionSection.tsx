import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/Button';
import { IconTile } from '../../ui/IconTile';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { SwitchRow } from '../../ui/Switch';
import { SPACING } from '../../ui/tokens';
import { ExclusionsRow } from '../exclusions/ExclusionsRow';
import { useStackNavigation } from '../routes';
import { useIsPermissionDenied } from '../shared/usePermissions';
import { describeSchedule } from './describe-schedule';
import { useRealtimeFix, useRealtimeState } from './useRealtime';
import { useSettings, useSettingsUpdate } from './useSettings';

export function ProtectionSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { isRealtimeEnabled, schedule } = useSettings();
  const updateSettings = useSettingsUpdate();
  const state = useRealtimeState();
  const fixRealtime = useRealtimeFix();
  const isSilent = useIsPermissionDenied('notifications') && state === 'running';
  const needsFix = state === 'permission_needed' || state === 'stopped';
  return (
    <ListGroup title={t('settings.protection')}>
      <SwitchRow
        leading={<IconTile icon={ShieldCheck} tone={needsFix ? 'warning' : 'scanner'} />}
        title={t('settings.realtime')}
        subtitle={t(`settings.realtimeStates.${isSilent ? 'silent' : state}`)}
        isOn={isRealtimeEnabled}
        onChange={(isOn) => updateSettings({ isRealtimeEnabled: isOn })}
      />
      {needsFix && (
        <View style={styles.fix}>
          <Button
            size="small"
            variant="tonal"
            label={t(`settings.realtimeFixes.${state}`)}
            onPress={fixRealtime}
          />
        </View>
      )}
      <ListRow
        leading={<IconTile icon={CalendarClock} tone="scanner" />}
        title={t('settings.schedule.title')}
        subtitle={describeSchedule(schedule)}
        onPress={() => navigation.navigate('Schedule')}
      />
      <ExclusionsRow />
    </ListGroup>
  );
}

const styles = StyleSheet.create({ fix: { padding: SPACING.lg } });
