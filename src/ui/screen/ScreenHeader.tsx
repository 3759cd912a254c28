import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { type ReactElement, type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { SIZES, SPACING } from '../tokens';
import { ScreenContext } from './screen-context';

export interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** Replaces the title. */
  headerContent?: ReactNode;
  headerActions?: ReactNode;
  /** Replaces the navigator's back action, for a screen with steps of its own. */
  onBack?: () => void;
}

export function ScreenHeader(props: ScreenHeaderProps & { isStacked?: boolean }): ReactElement {
  const { t } = useTranslation();
  const screen = use(ScreenContext);
  const goBack = props.onBack ?? screen.goBack;
  const lineCount = props.isStacked ? 3 : 2;
  return (
    <View style={props.isStacked ? styles.stacked : styles.header}>
      {goBack && (
        <View style={styles.back}>
          <IconButton icon={ChevronLeft} iconSize={26} label={t('common.back')} onPress={goBack} />
        </View>
      )}
      <View style={props.isStacked ? styles.stackedContent : styles.content}>
        {props.headerContent}
        {props.title !== undefined && (
          <Text
            role="heading"
            aria-live="polite"
            variant={props.isStacked ? 'display' : 'title'}
            numberOfLines={lineCount}
          >
            {props.title}
          </Text>
        )}
        {props.subtitle !== undefined && (
          <Text variant={props.isStacked ? 'lead' : 'secondary'} numberOfLines={lineCount}>
            {props.subtitle}
          </Text>
        )}
      </View>
      {props.headerActions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.row + SPACING.xs,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  // Aligns the glyph, not its touch target, with the gutter.
  back: { marginStart: -SPACING.md, marginEnd: -SPACING.sm },
  content: { flex: 1 },
  stacked: { alignItems: 'flex-start', gap: SPACING.sm },
  stackedContent: { alignSelf: 'stretch', gap: SPACING.sm },
});
