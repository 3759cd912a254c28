import File from 'lucide-react-native/icons/file';
import Folder from 'lucide-react-native/icons/folder';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Tv from 'lucide-react-native/icons/tv';
import Usb from 'lucide-react-native/icons/usb';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDay, formatSize, joinFacts } from '../../i18n/format';
import { Checkbox, CheckboxMark } from '../../ui/Checkbox';
import { useIsTv } from '../../ui/focus/focus-context';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import type { Entry } from './useFileBrowser';

interface EntryRowProps {
  entry: Entry;
  now: number;
  isSelected: boolean;
  onToggle: () => void;
  onOpen: () => void;
}

export function EntryRow({
  entry,
  now,
  isSelected,
  onToggle,
  onOpen,
}: EntryRowProps): ReactElement {
  const { t } = useTranslation();
  const deviceIcon = useIsTv() ? Tv : Smartphone;
  if (entry.type === 'file') {
    return (
      <ListRow
        leading={<IconTile icon={File} tone="muted" />}
        title={entry.name}
        untrusted="title"
        subtitle={joinFacts(formatSize(entry.sizeBytes), formatDay(entry.modifiedAt, now))}
        trailing={<CheckboxMark isChecked={isSelected} />}
        toggle={{ role: 'checkbox', isChecked: isSelected }}
        onPress={onToggle}
      />
    );
  }
  const volumeIcon = entry.type === 'volume' && entry.isRemovable ? Usb : deviceIcon;
  return (
    <ListRow
      leading={<IconTile icon={entry.type === 'volume' ? volumeIcon : Folder} tone="scanner" />}
      title={entry.name}
      untrusted="title"
      onPress={onOpen}
      control={
        <Checkbox
          label={t('fileBrowser.select', { name: entry.name })}
          isChecked={isSelected}
          onToggle={onToggle}
        />
      }
    />
  );
}
