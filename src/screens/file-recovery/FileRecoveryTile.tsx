import FolderClock from 'lucide-react-native/icons/folder-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { i18n } from '../../i18n/i18n';
import type { RecoveryStatus } from '../../services/file-recovery/file-recovery';
import { Tile } from '../../ui/Tile';
import { useStackNavigation } from '../routes';
import { getRecoveryPhase } from './recovery-phase';
import { useRecoveryStatus } from './useFileRecovery';

interface TileSummary {
  value: string;
  caption: string;
  needsAttention?: boolean;
}

function describeStatus(status: RecoveryStatus): TileSummary {
  const { t } = i18n;
  const value = t('common.fileCount', { count: status.copiedCount });
  const needsAttention = true;
  switch (getRecoveryPhase(status)) {
    case 'attack': {
      const caption = t('fileRecovery.tile.attackCaption');
      return { value: t('fileRecovery.tile.attack'), caption, needsAttention };
    }
    case 'off':
      return { value: t('fileRecovery.tile.off'), caption: t('fileRecovery.tile.offCaption') };
    case 'paused':
      return { value, caption: t('fileRecovery.summary.pausedTitle'), needsAttention };
    case 'damaged': {
      const caption = t('fileRecovery.tile.damaged', { count: status.damagedCount });
      return { value, caption, needsAttention };
    }
    case 'uncovered': {
      const caption = t('fileRecovery.tile.uncovered', { count: status.uncoveredCount });
      return { value, caption, needsAttention };
    }
    case 'copying':
    case 'checking':
      return { value, caption: t('fileRecovery.summary.copyingTitle') };
    case 'empty':
      return { value, caption: t('fileRecovery.summary.emptyTitle') };
    case 'covered':
      return { value, caption: t('fileRecovery.tile.covered') };
  }
}

export function FileRecoveryTile(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const status = useRecoveryStatus().data;
  const summary = status && describeStatus(status);
  return (
    <Tile
      icon={FolderClock}
      hue="recovery"
      title={t('fileRecovery.title')}
      value={summary?.value}
      caption={summary?.caption}
      needsAttention={summary?.needsAttention}
      onPress={() => navigation.navigate('FileRecovery')}
    />
  );
}
