import { useStackNavigation } from '../routes';

/** Returns a function that makes Home the only screen of the stack. */
export function useHomeReset(): () => void {
  const navigation = useStackNavigation();
  return () => navigation.reset({ routes: [{ name: 'Home' }] });
}
