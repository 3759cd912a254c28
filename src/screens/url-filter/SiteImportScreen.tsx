import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AdditionReport } from '../../services/url-filter/site-lists';
import { Button } from '../../ui/Button';
import { ScrollScreen } from '../../ui/screen/ScrollScreen';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import type { ScreenProps } from '../routes';
import { DiscardGuard } from '../shared/DiscardGuard';
import { useServices } from '../shared/services-context';
import { describeAdditionError } from './describe-rejection';
import { ImportReportView } from './ImportReportView';

const FIELD_LINE_COUNT = 8;

export function SiteImportScreen({ route, navigation }: ScreenProps<'SiteImport'>): ReactElement {
  const { list } = route.params;
  const { t } = useTranslation();
  const { urlFilter } = useServices();
  const [input, setInput] = useState(route.params.text ?? '');
  const addition = useMutation({
    async mutationFn(source: 'field' | 'file'): Promise<AdditionReport | null> {
      const text = source === 'field' ? input : await urlFilter.pickListText();
      return text === null ? null : urlFilter.addSites(list, text);
    },
    meta: { showsOwnError: true },
  });
  const report = addition.data;
  const hasReport = report ? report.addedHosts.length + report.rejections.length > 0 : false;
  const isInputAdded = hasReport && addition.variables === 'field';

  const emptyMessage = report ? t('urlFilter.import.nothingFound') : undefined;
  const isBusy = (source: string): boolean => addition.isPending && addition.variables === source;
  return (
    <>
      {report && hasReport ? (
        <ImportReportView
          list={list}
          report={report}
          onEdit={input === '' ? undefined : addition.reset}
          onDone={navigation.goBack}
        />
      ) : (
        <ScrollScreen
          isForm
          title={t('urlFilter.import.title')}
          subtitle={t(`urlFilter.lists.${list}`)}
          footer={
            <>
              <Button
                label={t('urlFilter.import.submit')}
                isBusy={isBusy('field')}
                onPress={() => addition.mutate('field')}
              />
              <Button
                variant="text"
                label={t('urlFilter.import.chooseFile')}
                isBusy={isBusy('file')}
                onPress={() => addition.mutate('file')}
              />
            </>
          }
        >
          <Text>{t('urlFilter.import.hint')}</Text>
          <TextField
            multiline
            numberOfLines={FIELD_LINE_COUNT}
            textAlignVertical="top"
            label={t('urlFilter.import.field')}
            placeholder={t('urlFilter.import.placeholder')}
            autoCapitalize="none"
            autoCorrect={false}
            value={input}
            errorMessage={addition.isError ? describeAdditionError(addition.error) : emptyMessage}
            onChangeText={(text) => {
              setInput(text);
              addition.reset();
            }}
          />
        </ScrollScreen>
      )}
      <DiscardGuard
        hasChanges={input.trim() !== '' && !isInputAdded}
        question={t('urlFilter.import.discardQuestion')}
        consequence={t('urlFilter.import.discardConsequence')}
        confirmLabel={t('urlFilter.import.discard')}
      />
    </>
  );
}
