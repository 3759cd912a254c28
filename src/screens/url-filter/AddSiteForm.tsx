import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListName } from '../../services/url-filter/filter-settings';
import { parseListText } from '../../services/url-filter/list-text';
import type { AdditionReport } from '../../services/url-filter/site-lists';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { useToast } from '../../ui/toast-store';
import { useStackNavigation } from '../routes';
import { useServices } from '../shared/services-context';
import { AddressField } from './AddressField';
import { describeAdditionError, describeRejection } from './describe-rejection';

export function AddSiteForm({ list }: { list: ListName }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { urlFilter } = useServices();
  const showToast = useToast();
  const [input, setInput] = useState('');
  const addition = useMutation({
    mutationFn: (add: () => Promise<AdditionReport>) => add(),
    onSuccess({ addedHosts: [host] }) {
      if (host !== undefined) {
        setInput('');
        showToast({ message: t('urlFilter.editor.added', { host }) });
      }
    },
    meta: { showsOwnError: true },
  });
  const rejection = addition.data?.rejections[0];
  const movableHost = rejection?.reason === 'on_other_list' ? rejection.host : null;

  function getErrorMessage(): string | undefined {
    if (addition.isError) {
      return describeAdditionError(addition.error);
    }
    if (rejection !== undefined) {
      return describeRejection(rejection, list);
    }
    return addition.data?.addedHosts.length === 0 ? t('urlFilter.import.nothingFound') : undefined;
  }

  function changeInput(text: string): void {
    setInput(text);
    addition.reset();
  }

  function openImport(): void {
    navigation.navigate('SiteImport', { list, text: input });
    changeInput('');
  }

  function submitForm(): void {
    if (parseListText(input).length > 1) {
      openImport();
    } else if (!addition.isPending) {
      addition.mutate(() => urlFilter.addSites(list, input));
    }
  }

  return (
    <>
      <AddressField
        value={input}
        errorMessage={getErrorMessage()}
        onChangeText={changeInput}
        onSubmit={submitForm}
      />
      <ButtonRow
        primary={
          movableHost === null ? (
            <Button label={t('urlFilter.editor.add')} onPress={submitForm} />
          ) : (
            <Button
              label={t(`urlFilter.editor.moveTo.${list}`)}
              onPress={() => addition.mutate(() => urlFilter.moveSite(list, movableHost))}
            />
          )
        }
      >
        <Button variant="text" label={t('urlFilter.editor.addMany')} onPress={openImport} />
      </ButtonRow>
    </>
  );
}
