import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  FREQUENCIES,
  type ScanSchedule,
  SCHEDULED_SCAN_TYPES,
} from '../../services/schedule/scan-schedule';
import { Footnote } from '../../ui/Footnote';
import { IconTile } from '../../ui/IconTile';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { MessageCard } from '../../ui/MessageCard';
import { ScrollScreen } from '../../ui/screen/ScrollScreen';
import { SectionTitle } from '../../ui/SectionTitle';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SwitchRow } from '../../ui/Switch';
import { Text } from '../../ui/Text';
import { StoragePermissionNotice } from '../shared/PermissionNotice';
import { useServices } from '../shared/services-context';
import { ChoiceGrid } from './ChoiceGrid';
import { describeSchedule, formatTimeOfDay, formatWeekday } from './describe-schedule';
import { TimeSheet } from './TimeSheet';
import { useSettings, useSettingsUpdate } from './useSettings';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

interface ScheduleFieldsProps {
  schedule: ScanSchedule;
  onChange: (change: Partial<ScanSchedule>) => void;
}

function ScheduleFields({ schedule, onChange }: ScheduleFieldsProps): ReactElement {
  const { t } = useTranslation();
  const hasBattery = useServices().platform.device.kind !== 'tv';
  const [isEditingTime, setIsEditingTime] = useState(false);
  return (
    <>
      {schedule.frequency === 'weekly' && (
        <ChoiceGrid
          label={t('settings.schedule.day')}
          columnCount={7}
          options={WEEKDAYS.map((value) => ({ value, label: formatWeekday(value, 'EEE') }))}
          value={schedule.weekday}
          onChange={(weekday) => onChange({ weekday })}
        />
      )}
      <ListGroup>
        <ListRow
          leading={<IconTile icon={Clock} tone="scanner" />}
          title={t('settings.schedule.time')}
          trailing={<Text color="secondary">{formatTimeOfDay(schedule.minuteOfDay)}</Text>}
          onPress={() => setIsEditingTime(true)}
        />
        {hasBattery && (
          <SwitchRow
            leading={<IconTile icon={BatteryCharging} tone="scanner" />}
            title={t('settings.schedule.requiresCharging')}
            subtitle={t('settings.schedule.requiresChargingHint')}
            isOn={schedule.requiresCharging}
            onChange={(requiresCharging) => onChange({ requiresCharging })}
          />
        )}
      </ListGroup>
      <SectionTitle>{t('settings.schedule.type')}</SectionTitle>
      <SegmentedControl
        label={t('settings.schedule.type')}
        options={SCHEDULED_SCAN_TYPES.map((value) => ({
          value,
          label: t(`scanner.types.${value}`),
        }))}
        value={schedule.scanType}
        onChange={(scanType) => onChange({ scanType })}
      />
      <Footnote>{t('settings.schedule.note')}</Footnote>
      <StoragePermissionNotice />
      {isEditingTime && (
        <TimeSheet
          minuteOfDay={schedule.minuteOfDay}
          onSave={(minuteOfDay) => onChange({ minuteOfDay })}
          onClose={() => setIsEditingTime(false)}
        />
      )}
    </>
  );
}

export function ScheduleScreen(): ReactElement {
  const { t } = useTranslation();
  const { schedule } = useSettings();
  const updateSettings = useSettingsUpdate();
  const updateSchedule = (change: Partial<ScanSchedule>): void =>
    updateSettings({ schedule: change });
  return (
    <ScrollScreen title={t('settings.schedule.title')} subtitle={describeSchedule(schedule)}>
      <SegmentedControl
        label={t('settings.schedule.frequency')}
        options={FREQUENCIES.map((value) => ({
          value,
          label: t(`settings.schedule.frequencies.${value}`),
        }))}
        value={schedule.frequency}
        onChange={(frequency) => updateSchedule({ frequency })}
      />
      {schedule.frequency === 'off' ? (
        <MessageCard
          icon={CalendarClock}
          title={t('settings.schedule.offTitle')}
          message={t('settings.schedule.offMessage')}
        />
      ) : (
        <ScheduleFields schedule={schedule} onChange={updateSchedule} />
      )}
    </ScrollScreen>
  );
}
