import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AuditCheck } from '../../services/auditor/audit-check';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { Text } from '../../ui/Text';
import { TextGroup } from '../../ui/TextGroup';
import { SPACING } from '../../ui/tokens';
import { UntrustedText } from '../../ui/UntrustedText';
import { AppIcon } from '../shared/AppIcon';
import { CHECK_ICONS } from './check-icons';
import type { AuditActions } from './useAuditor';

const SEVERITY_TONES = { high: 'danger', medium: 'warning', low: 'muted' } as const;

export function IssueCard({
  issue,
  actions,
}: {
  issue: AuditCheck;
  actions: AuditActions;
}): ReactElement {
  const { t } = useTranslation();
  const { code, severity, fix, apps } = issue;
  const title = t(`auditor.checks.${code}.title`);
  const tone = SEVERITY_TONES[severity];
  const ignoreButton = (
    <Button
      variant={fix === null ? 'tonal' : 'text'}
      size="small"
      label={t('auditor.ignore')}
      aria-label={t('auditor.ignoreNamed', { title })}
      onPress={() => actions.ignoreIssue(issue)}
    />
  );

  return (
    <Card>
      <TextGroup style={styles.row}>
        <IconTile icon={CHECK_ICONS[code]} tone={tone} />
        <View style={styles.texts}>
          <Text variant="heading">{title}</Text>
          <Text variant="label" color={tone === 'muted' ? 'secondary' : tone}>
            {t(`auditor.severities.${severity}`)}
          </Text>
        </View>
      </TextGroup>
      <Text>{t(`auditor.checks.${code}.explanation`)}</Text>
      {apps.map(({ packageName, label }) => (
        <View key={packageName} style={styles.row}>
          <AppIcon packageName={packageName} label={label} />
          <UntrustedText variant="row" style={styles.texts}>
            {label}
          </UntrustedText>
        </View>
      ))}
      {fix === null ? (
        ignoreButton
      ) : (
        <ButtonRow
          primary={
            <Button
              variant={severity === 'high' ? 'filled' : 'tonal'}
              size="small"
              label={t('auditor.fix')}
              aria-label={t('auditor.fixNamed', { title })}
              onPress={() => actions.applyFix(fix)}
            />
          }
        >
          {ignoreButton}
        </ButtonRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
