import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FocusPriority } from './focus/focus-manager';
import { Icon } from './Icon';
import { ReadOnlyRow } from './ReadOnlyRow';
import { Text } from './Text';
import { RADII, SIZES, SPACING } from './tokens';
import { Touchable } from './Touchable';
import { UntrustedText } from './UntrustedText';
import { useLayout } from './useLayout';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Which of the two texts another app chose. */
  untrusted?: 'title' | 'subtitle' | 'both';
  leading?: ReactNode;
  /** A value or badge inside the row's press target. */
  trailing?: ReactNode;
  /** A separate icon-sized control at the end of the row. */
  control?: ReactNode;
  /** A labelled button instead of `control`. It moves below the texts when they need the width. */
  button?: ReactNode;
  onPress?: () => void;
  /** Makes the whole row a checkbox or a switch, whose picture is `trailing`. */
  toggle?: { role: 'checkbox' | 'switch'; isChecked: boolean };
  focusPriority?: FocusPriority;
}

export function ListRow({
  title,
  subtitle,
  untrusted,
  leading,
  trailing,
  control,
  button,
  onPress,
  toggle,
  focusPriority,
}: ListRowProps): ReactElement {
  const { needsFullWidth } = useLayout();
  const Title = untrusted === 'title' || untrusted === 'both' ? UntrustedText : Text;
  const Subtitle = untrusted === 'subtitle' || untrusted === 'both' ? UntrustedText : Text;
  const endControl = control ?? (!needsFullWidth && button);
  const hasControl = Boolean(endControl);
  const contentStyle = [styles.content, hasControl && styles.beforeControl];
  const content = (
    <>
      {!needsFullWidth && leading}
      <View style={styles.texts}>
        <Title variant="row">{title}</Title>
        {subtitle !== undefined && <Subtitle variant="secondary">{subtitle}</Subtitle>}
      </View>
      {trailing}
      {onPress && !toggle && <Icon icon={ChevronRight} color="secondary" size={18} />}
    </>
  );
  return (
    <View>
      <View style={[styles.row, hasControl && styles.withControl]}>
        {onPress ? (
          <Touchable
            role={toggle?.role ?? 'button'}
            aria-checked={toggle?.isChecked}
            hasInsetRing
            focusPriority={focusPriority}
            onPress={onPress}
            style={contentStyle}
          >
            {content}
          </Touchable>
        ) : (
          <ReadOnlyRow style={contentStyle}>{content}</ReadOnlyRow>
        )}
        {endControl}
      </View>
      {needsFullWidth && button ? <View style={styles.buttonLine}>{button}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  withControl: { paddingEnd: SPACING.xs },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.row,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.list,
  },
  beforeControl: { paddingEnd: SPACING.sm },
  buttonLine: { alignItems: 'flex-end', paddingEnd: SPACING.xs, paddingBottom: SPACING.xs },
  texts: { flex: 1, gap: 1 },
});
