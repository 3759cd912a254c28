import { useIsFocused, useNavigationState, useRoute } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';

import { useStackNavigation } from '../screens/routes';
import { FocusBoundary } from '../ui/focus/FocusBoundary';
import { ScreenContext } from '../ui/screen/screen-context';
import { RecoveryBoundary } from './RecoveryBoundary';

/** Connects a screen's scaffold to the navigator, and confines a render error to that screen. */
export function ScreenBoundary({ children }: PropsWithChildren): ReactElement {
  const navigation = useStackNavigation();
  const route = useRoute();
  const isFocused = useIsFocused();
  const isFirst = useNavigationState((state) => state.routes[0]?.key === route.key);
  return (
    <ScreenContext value={{ isFocused, goBack: isFirst ? undefined : () => navigation.goBack() }}>
      <FocusBoundary isOpen={isFocused}>
        <RecoveryBoundary name={`Screen "${route.name}"`}>{children}</RecoveryBoundary>
      </FocusBoundary>
    </ScreenContext>
  );
}
