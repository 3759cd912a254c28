import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { useInputFocusTarget } from './focus/useFocusTarget';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useColors } from './theme';
import { FONTS, RADII, SIZES, SPACING } from './tokens';

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { isFocused, inputProps } = useInputFocusTarget('secondary');
  const borderColor = isFocused ? colors.text : colors.card;
  return (
    <View style={[styles.field, { backgroundColor: colors.card, borderColor }]}>
      <Icon icon={Search} color="secondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondary}
        cursorColor={colors.text}
        value={value}
        onChangeText={onChangeText}
        {...inputProps}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, { color: colors.text }]}
      />
      {value !== '' && (
        <IconButton icon={X} label={t('common.clearSearch')} onPress={() => onChangeText('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingStart: SPACING.lg,
    borderWidth: 2,
    borderRadius: RADII.pill,
  },
  // The field's border shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget,
    padding: 0,
    fontFamily: FONTS.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
