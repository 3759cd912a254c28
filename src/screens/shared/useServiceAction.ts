import { useMutation } from '@tanstack/react-query';

import type { Services } from '../../services/create-services';
import { useServices } from './services-context';

type ServiceAction<Name extends keyof Services> = (service: Services[Name]) => Promise<unknown>;

/**
 * Returns a function that runs an action on the service `name`. A failure is shown as a toast. `onSuccess` is not
 * called if the component has unmounted.
 */
export function useServiceAction<Name extends keyof Services>(
  name: Name,
): (action: ServiceAction<Name>, onSuccess?: () => void) => void {
  const service = useServices()[name];
  const { mutate } = useMutation({ mutationFn: (action: ServiceAction<Name>) => action(service) });
  return (action, onSuccess) => mutate(action, { onSuccess });
}
