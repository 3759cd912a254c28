import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import Files from 'lucide-react-native/icons/files';
import FolderSearch from 'lucide-react-native/icons/folder-search';
import Image from 'lucide-react-native/icons/image';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatPercent } from '../../i18n/format';
import type { ScanProgress, SectionProgress } from '../../services/scanner/scan-progress';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { ProgressRing } from '../../ui/ProgressRing';
import { ScrollScreen } from '../../ui/screen/ScrollScreen';
import { Text } from '../../ui/Text';
import { RADII, SPACING } from '../../ui/tokens';
import { UntrustedText } from '../../ui/UntrustedText';
import { useServices } from '../shared/services-context';
import { usePathFormatter } from '../shared/useVolumes';
import { describeFileProgress, describePhase, getProgressFraction } from './describe-progress';

const SECTION_ICONS = {
  apps: LayoutGrid,
  downloads: Download,
  media: Image,
  other: Files,
  selection: FolderSearch,
};

/** What the section `other` holds in each type of scan. */
const OTHER_SECTION_NAMES = { quick: 'media', full: 'other', custom: 'selection' } as const;

function SectionStatus({ state, threatsFound }: SectionProgress): ReactElement {
  const { t } = useTranslation();
  if (threatsFound > 0) {
    return <Badge status="danger" label={t('common.threatCount', { count: threatsFound })} />;
  }
  const label = t(`scan.sectionStates.${state}`);
  return state === 'done' ? (
    <View role="img" aria-label={label}>
      <Icon icon={Check} color="success" />
    </View>
  ) : (
    <Text variant="secondary">{label}</Text>
  );
}

export function ScanProgressView({ progress }: { progress: ScanProgress }): ReactElement {
  const { t } = useTranslation();
  const { scanner } = useServices();
  const formatPath = usePathFormatter();
  const fraction = getProgressFraction(progress);
  return (
    <ScrollScreen
      title={t(`scanner.types.${progress.type}`)}
      subtitle={describePhase(progress)}
      footer={
        <Button
          variant="tonal"
          label={t('common.cancel')}
          isBusy={progress.phase === 'cancelling'}
          onPress={() => scanner.cancelScan()}
        />
      }
    >
      <Card style={styles.card}>
        <ProgressRing label={t('scan.progressLabel')} fraction={fraction}>
          <Text variant="hero" isTabular>
            {formatPercent(fraction)}
          </Text>
          <Text variant="secondary" maxFontSizeMultiplier={1.5} isCentered isTabular>
            {describeFileProgress(progress)}
          </Text>
        </ProgressRing>
        {progress.pauseReason === null ? (
          <UntrustedText variant="secondary" isCentered>
            {/* The no-break space keeps the line's height before the first file. */}
            {progress.currentPath === null ? '\u00A0' : formatPath(progress.currentPath)}
          </UntrustedText>
        ) : (
          <Text color="warning" aria-live="polite" isCentered>
            {t(`scan.pauseRemedies.${progress.pauseReason}`)}
          </Text>
        )}
      </Card>
      <ListGroup>
        {progress.sections.map((section) => {
          const name = section.name === 'other' ? OTHER_SECTION_NAMES[progress.type] : section.name;
          return (
            <ListRow
              key={name}
              leading={<IconTile icon={SECTION_ICONS[name]} tone="scanner" />}
              title={t(`scan.sections.${name}`)}
              subtitle={t('scan.sectionChecked', { count: section.filesChecked })}
              trailing={<SectionStatus {...section} />}
            />
          );
        })}
      </ListGroup>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, paddingTop: SPACING.xl + SPACING.xs, borderRadius: RADII.sheet },
});
