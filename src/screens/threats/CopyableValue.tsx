import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { replaceControlCharacters } from '../../i18n/control-characters';
import { joinFacts } from '../../i18n/format';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { useServices } from '../shared/services-context';

interface CopyableValueProps {
  label: string;
  copyLabel: string;
  value: string;
}

/** Reports the outcome in its label, because a toast would lie behind the sheet. */
export function CopyableValue({ label, copyLabel, value }: CopyableValueProps): ReactElement {
  const { t } = useTranslation();
  const { clipboard } = useServices().platform;
  const { mutate, isSuccess, isError } = useMutation({
    mutationFn: () => clipboard.copyText(value),
    meta: { showsOwnError: true },
  });
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text variant="label" aria-live="polite" color={isError ? 'danger' : 'secondary'}>
          {joinFacts(
            label,
            isSuccess && t('threats.details.copied'),
            isError && t('threats.details.copyFailed'),
          )}
        </Text>
        <Text color="text">{replaceControlCharacters(value)}</Text>
      </View>
      <IconButton icon={isSuccess ? Check : Copy} label={copyLabel} onPress={() => mutate()} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.md,
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.xs,
  },
  texts: { flex: 1, gap: 2 },
});
