import File from 'lucide-react-native/icons/file';
import Folder from 'lucide-react-native/icons/folder';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/Button';
import { IconTile } from '../../ui/IconTile';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { ScrollScreen } from '../../ui/screen/ScrollScreen';
import { TextField } from '../../ui/TextField';
import { StoragePermissionNotice } from '../shared/PermissionNotice';
import { useExclusionForm, usePathSuggestions } from './useExclusions';

export function AddExclusionScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useExclusionForm();
  const suggestions = usePathSuggestions(form.input);
  return (
    <ScrollScreen title={t('exclusions.add')} subtitle={t('exclusions.addSubtitle')}>
      <StoragePermissionNotice />
      <TextField
        label={t('exclusions.pathLabel')}
        placeholder={t('exclusions.pathExample')}
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="url"
        returnKeyType="done"
        value={form.input}
        errorMessage={form.errorMessage}
        onChangeText={form.setInput}
        onSubmitEditing={form.submitForm}
      />
      <Button
        label={t('exclusions.exclude')}
        isBusy={form.isSubmitting}
        onPress={form.submitForm}
      />
      {suggestions.length > 0 && (
        <ListGroup title={t('exclusions.suggestions')}>
          {suggestions.map(({ name, isDirectory, text }) => (
            <ListRow
              key={name}
              leading={<IconTile icon={isDirectory ? Folder : File} tone="muted" />}
              title={name}
              untrusted="title"
              onPress={() => form.setInput(text)}
            />
          ))}
        </ListGroup>
      )}
    </ScrollScreen>
  );
}
