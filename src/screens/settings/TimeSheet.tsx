import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { ChoiceGrid } from './ChoiceGrid';
import { formatTimeOfDay } from './describe-schedule';

const HOUR_OPTIONS = Array.from({ length: 24 }, (_, hour) => ({
  value: hour,
  label: String(hour).padStart(2, '0'),
}));
const MINUTE_OPTIONS = [0, 15, 30, 45].map((minute) => ({
  value: minute,
  label: `:${String(minute).padStart(2, '0')}`,
}));

interface TimeSheetProps {
  minuteOfDay: number;
  onSave: (minuteOfDay: number) => void;
  onClose: () => void;
}

export function TimeSheet({ minuteOfDay, onSave, onClose }: TimeSheetProps): ReactElement {
  const { t } = useTranslation();
  const [hour, setHour] = useState(Math.floor(minuteOfDay / 60));
  const [minute, setMinute] = useState(minuteOfDay % 60);
  const selection = hour * 60 + minute;

  function saveAndClose(): void {
    onSave(selection);
    onClose();
  }

  return (
    <Sheet
      title={t('settings.schedule.startAt', { time: formatTimeOfDay(selection) })}
      onClose={onClose}
    >
      <ChoiceGrid
        label={t('settings.schedule.hour')}
        columnCount={6}
        options={HOUR_OPTIONS}
        value={hour}
        onChange={setHour}
      />
      <ChoiceGrid
        label={t('settings.schedule.minute')}
        columnCount={4}
        options={MINUTE_OPTIONS}
        value={minute}
        onChange={setMinute}
      />
      <Button label={t('settings.schedule.save')} onPress={saveAndClose} />
      <Button variant="text" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
