import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { ApiError } from '../api/api-error';
import { describeError } from '../screens/shared/describe-error';
import { createSerialJob, type SerialJob } from '../services/background/serial-job';
import type { ChangeTopic } from '../services/change-feed';
import type { Services } from '../services/create-services';
import { SettingsLockedError } from '../services/parental-control/settings-guard';
import type { ToastStore } from '../ui/toast-store';

declare module '@tanstack/react-query' {
  interface Register {
    mutationMeta: {
      /** Without it, a failed mutation is shown as a toast. */
      showsOwnError?: boolean;
      /** No query is refreshed until the mutation ends. For one that changes many rows, one at a time. */
      defersRefresh?: boolean;
    };
  }
}

/** The client follows `services.changes` for as long as the process lives. */
export function createQueryClient(services: Services, toasts: ToastStore): QueryClient {
  const { logger } = services.platform;
  const client = new QueryClient({
    defaultOptions: {
      // The data is on the device, and the services handle network failures themselves.
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always' },
    },
    queryCache: new QueryCache({
      onError: (error, query) => logger.logError(`Query ${query.queryHash} failed`, error),
    }),
    mutationCache: new MutationCache({
      onError(error, _variables, _context, mutation) {
        // Declining the PIN prompt is the user's choice, not a failure.
        const isError = !(error instanceof SettingsLockedError);
        if (isError && !(error instanceof ApiError)) {
          logger.logError('Mutation failed', error);
        }
        if (!mutation.meta?.showsOwnError) {
          toasts.setState({ toast: { message: describeError(error), isError } });
        }
      },
    }),
  });

  // One refresh per topic at a time: if each change cancelled the running reads, none would finish during a burst.
  const refreshJobs = new Map<ChangeTopic, SerialJob>();
  function createRefreshJob(topic: ChangeTopic): SerialJob {
    const filters = { queryKey: [topic] };
    return createSerialJob(logger, `Cannot refresh the queries of topic "${topic}"`, async () => {
      // Invalidation alone does not restart a query's first read, which may predate the change.
      await client.cancelQueries(filters);
      await client.invalidateQueries(filters);
    });
  }

  const changedTopics = new Set<ChangeTopic>();
  function refreshChangedTopics(): void {
    if (client.isMutating({ predicate: ({ meta }) => meta?.defersRefresh === true }) > 0) {
      return;
    }
    for (const topic of changedTopics) {
      const job = refreshJobs.get(topic) ?? createRefreshJob(topic);
      refreshJobs.set(topic, job);
      job.request();
    }
    changedTopics.clear();
  }

  client.getMutationCache().subscribe(refreshChangedTopics);
  services.changes.subscribe((topic) => {
    changedTopics.add(topic);
    refreshChangedTopics();
  });
  return client;
}
