import { type PropsWithChildren, type ReactElement, use, useLayoutEffect, useState } from 'react';

import { FocusManagerContext, FocusScopeContext } from './focus-context';
import { FocusScope } from './focus-manager';

interface FocusBoundaryProps extends PropsWithChildren {
  /** False while another screen covers this one. */
  isOpen?: boolean;
  isModal?: boolean;
}

/** On a TV, gives a screen or the content of a `Modal` its own initial and remembered focus. */
export function FocusBoundary({
  isOpen = true,
  isModal = false,
  children,
}: FocusBoundaryProps): ReactElement {
  const manager = use(FocusManagerContext);
  const [scope] = useState(() => new FocusScope());
  useLayoutEffect(
    () => (isOpen ? manager?.openScope(scope, isModal) : undefined),
    [manager, scope, isOpen, isModal],
  );
  return <FocusScopeContext value={scope}>{children}</FocusScopeContext>;
}
