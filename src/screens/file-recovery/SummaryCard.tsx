import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import FolderClock from 'lucide-react-native/icons/folder-clock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { i18n } from '../../i18n/i18n';
import type { RecoveryStatus } from '../../services/file-recovery/file-recovery';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { ProgressBar } from '../../ui/ProgressBar';
import { useStackNavigation } from '../routes';
import { describeAttack } from './AttackCard';
import { getRecoveryPhase, type RecoveryPhase } from './recovery-phase';

const PLAIN_PHASES = {
  off: { icon: FolderClock, tone: 'recovery' },
  paused: { icon: CirclePause, tone: 'warning' },
  checking: { icon: RefreshCw, tone: 'muted' },
  empty: { icon: FolderClock, tone: 'muted' },
} as const;

const NEXT_STEPS = {
  attack: { route: 'FileAttack', label: 'fileRecovery.alert.review' },
  damaged: { route: 'Restore', label: 'fileRecovery.summary.showFiles' },
  uncovered: { route: 'UncoveredFiles', label: 'fileRecovery.summary.showFiles' },
} as const;

function describePhase(
  phase: RecoveryPhase,
  status: RecoveryStatus,
): ComponentProps<typeof Notice> {
  const { t } = i18n;
  const { copiedCount, pendingCount, damagedCount, uncoveredCount } = status;
  const message = t('fileRecovery.summary.coveredMessage', { count: copiedCount });
  switch (phase) {
    case 'attack':
      return { icon: TriangleAlert, ...describeAttack(damagedCount) };
    case 'damaged':
      return {
        icon: TriangleAlert,
        title: t('fileRecovery.summary.damagedTitle', { count: damagedCount }),
        message: t('fileRecovery.summary.damagedMessage'),
      };
    case 'uncovered': {
      const title = t('fileRecovery.summary.uncoveredTitle', { count: uncoveredCount });
      return { icon: TriangleAlert, title, message };
    }
    case 'copying':
      return {
        icon: RefreshCw,
        tone: 'muted',
        title: t('fileRecovery.summary.copyingTitle'),
        message: t('fileRecovery.summary.copyingMessage', {
          done: copiedCount,
          total: copiedCount + pendingCount,
        }),
      };
    case 'covered': {
      const title = t('fileRecovery.summary.coveredTitle');
      return { icon: CircleCheck, tone: 'success', title, message };
    }
    default:
      return {
        ...PLAIN_PHASES[phase],
        title: t(`fileRecovery.summary.${phase}Title`),
        message: t(`fileRecovery.summary.${phase}Message`),
      };
  }
}

export function SummaryCard({ status }: { status: RecoveryStatus }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const phase = getRecoveryPhase(status);
  const notice = describePhase(phase, status);
  const hasNextStep = phase === 'attack' || phase === 'damaged' || phase === 'uncovered';
  return (
    <Notice {...notice}>
      {phase === 'copying' && (
        <ProgressBar
          label={notice.title}
          fraction={status.copiedCount / (status.copiedCount + status.pendingCount)}
        />
      )}
      {hasNextStep && (
        <Button
          label={t(NEXT_STEPS[phase].label)}
          onPress={() => navigation.navigate(NEXT_STEPS[phase].route)}
        />
      )}
    </Notice>
  );
}
