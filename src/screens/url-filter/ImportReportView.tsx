import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { joinFacts } from '../../i18n/format';
import type { ListName } from '../../services/url-filter/filter-settings';
import type { AdditionReport, Rejection } from '../../services/url-filter/site-lists';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { ListScreen } from '../../ui/screen/ListScreen';
import { useToast } from '../../ui/toast-store';
import { useServiceAction } from '../shared/useServiceAction';
import { describeRejection } from './describe-rejection';
import { useFilterSettings } from './useUrlFilter';

interface ImportReportViewProps {
  list: ListName;
  report: AdditionReport;
  /** Undefined if there is no typed text to return to. */
  onEdit: (() => void) | undefined;
  onDone: () => void;
}

function RejectionRow({ list, rejection }: { list: ListName; rejection: Rejection }): ReactElement {
  const { t } = useTranslation();
  const changeFilter = useServiceAction('urlFilter');
  const showToast = useToast();
  const { host, lineNumber, reason, text } = rejection;

  function moveSite(movedHost: string): void {
    changeFilter(async (filter) => {
      const [refusal] = (await filter.moveSite(list, movedHost)).rejections;
      if (refusal !== undefined) {
        showToast({ message: describeRejection(refusal, list), isError: true });
      }
    });
  }

  return (
    <ListRow
      title={text}
      untrusted="title"
      subtitle={joinFacts(
        t('urlFilter.import.line', { lineNumber }),
        describeRejection(rejection, list),
      )}
      button={
        reason === 'on_other_list' &&
        host !== null && (
          <Button
            size="small"
            variant="text"
            label={t('urlFilter.editor.move')}
            aria-label={t('urlFilter.editor.moveNamed', { host })}
            onPress={() => moveSite(host)}
          />
        )
      }
    />
  );
}

export function ImportReportView({
  list,
  report,
  onEdit,
  onDone,
}: ImportReportViewProps): ReactElement {
  const { t } = useTranslation();
  const query = useFilterSettings();
  const listedHosts = new Set<string | null>(query.data?.lists[list]);
  const rows = report.rejections
    .map((rejection, index) => ({ rejection, key: String(index) }))
    .filter(
      ({ rejection }) => rejection.reason !== 'on_other_list' || !listedHosts.has(rejection.host),
    );
  const movedCount = report.rejections.length - rows.length;
  return (
    <ListScreen
      title={t('urlFilter.import.title')}
      subtitle={t(`urlFilter.lists.${list}`)}
      query={query}
      items={rows}
      getKey={({ key }) => key}
      renderItem={({ rejection }) => <RejectionRow list={list} rejection={rejection} />}
      beforeItems={
        <Notice
          icon={rows.length === 0 ? Check : TriangleAlert}
          tone={rows.length === 0 ? 'success' : 'warning'}
          title={t('urlFilter.import.added', { count: report.addedHosts.length + movedCount })}
          message={t('urlFilter.import.rejected', { count: rows.length })}
        />
      }
      empty={null}
      footer={
        <>
          <Button label={t('urlFilter.import.done')} onPress={onDone} />
          {onEdit && rows.length > 0 && (
            <Button variant="text" label={t('urlFilter.import.edit')} onPress={onEdit} />
          )}
        </>
      }
    />
  );
}
