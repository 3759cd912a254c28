import type { ScreenQuery } from './QueryFallback';

/** Fails if one of `queries` has failed, and is pending while one is. */
export function combineQueries(...queries: ScreenQuery[]): ScreenQuery {
  const unfinished =
    queries.find(({ status }) => status === 'error') ??
    queries.find(({ status }) => status === 'pending');
  return {
    status: unfinished?.status ?? 'success',
    refetch: () => queries.forEach((query) => query.refetch()),
  };
}
