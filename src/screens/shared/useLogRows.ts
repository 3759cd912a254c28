import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { ChangeTopic } from '../../services/change-feed';

const INITIAL_ROW_LIMIT = 100;

interface LogOptions<Row> {
  /** The topic and the filter. A new key starts again with the newest rows. */
  queryKey: readonly [ChangeTopic, ...unknown[]];
  readNewestRows: (rowLimit: number) => Promise<Row[]>;
  isSubscribed?: boolean;
}

export interface LogRows<Row> {
  query: UseQueryResult<Row[]>;
  loadOlderRows: () => void;
}

/** Reads a log's newest rows. Each read starts at the newest one, so the limit doubles to keep the total work linear. */
export function useLogRows<Row>({
  queryKey,
  readNewestRows,
  isSubscribed = true,
}: LogOptions<Row>): LogRows<Row> {
  const keyText = JSON.stringify(queryKey);
  const [extension, setExtension] = useState({ keyText, rowLimit: INITIAL_ROW_LIMIT });
  const rowLimit = extension.keyText === keyText ? extension.rowLimit : INITIAL_ROW_LIMIT;
  const query = useQuery({
    queryKey: [...queryKey, rowLimit],
    queryFn: () => readNewestRows(rowLimit),
    subscribed: isSubscribed,
    placeholderData: keepPreviousData,
  });
  return {
    query,
    loadOlderRows() {
      if (!query.isPlaceholderData && query.data?.length === rowLimit) {
        setExtension({ keyText, rowLimit: 2 * rowLimit });
      }
    },
  };
}
