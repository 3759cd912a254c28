import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ChangeTopic } from '../../services/change-feed';
import type { Services } from '../../services/create-services';
import { useServices } from './services-context';

/** Reads from the services, and reads again whenever the topic that starts `queryKey` changes. */
export function useServiceQuery<Data>(
  queryKey: readonly [ChangeTopic, ...(string | null)[]],
  readData: (services: Services) => Promise<Data>,
): UseQueryResult<Data> {
  const services = useServices();
  return useQuery({ queryKey, queryFn: () => readData(services) });
}
