import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect } from 'react';

import { useServices } from '../screens/shared/services-context';
import { FONT_ASSETS } from '../ui/font-assets';

export const STARTUP_QUERY_KEY = ['startup'];

/** Starts the services and loads the fonts. Returns null until both have ended, and then the result of `readData`. */
export function useStartup<Data>(readData: () => Promise<Data>): UseQueryResult<Data> | null {
  const services = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const query = useQuery({
    queryKey: STARTUP_QUERY_KEY,
    queryFn: () => services.start().then(readData),
    // The process can outlive its Activity, and a new Activity must not reuse the old answer.
    gcTime: 0,
  });

  useEffect(() => {
    if (fontError) {
      services.platform.logger.logError('Cannot load the fonts', fontError);
    }
  }, [fontError, services]);

  // If the fonts fail to load, the system font replaces them.
  return (areFontsLoaded || fontError !== null) && query.isFetched ? query : null;
}
