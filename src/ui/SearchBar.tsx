import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { SearchField } from './SearchField';
import { SPACING } from './tokens';

interface SearchBarProps extends ComponentProps<typeof SearchField> {
  button: ComponentProps<typeof IconButton>;
}

export function SearchBar({ button, ...fieldProps }: SearchBarProps): ReactElement {
  return (
    <View style={styles.searchBar}>
      <View style={styles.search}>
        <SearchField {...fieldProps} />
      </View>
      <IconButton variant="card" {...button} />
    </View>
  );
}

const styles = StyleSheet.create({
  searchBar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  search: { flex: 1 },
});
