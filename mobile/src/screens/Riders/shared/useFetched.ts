import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { MINUTE_MS } from '@dustline/core/time';
import { useApp } from '../../../hooks/useApp';
import { useLoaded, type Loaded } from '../../../hooks/useLoaded';

function useRefreshKey(): number {
  const navigation = useNavigation();
  const { server } = useApp();
  const [key, setKey] = useState(0);
  useEffect(() => {
    const refresh = (): unknown => navigation.isFocused() && setKey((last) => last + 1);
    const timer = setInterval(refresh, MINUTE_MS);
    const stopListening = navigation.addListener('focus', refresh);
    const stopWatching = server.store.subscribe(({ online }) => online && refresh());
    return () => {
      clearInterval(timer);
      stopListening();
      stopWatching();
    };
  }, [navigation, server]);
  return key;
}

/**
 * Fetches what the live link does not carry, and again while it is in sight: on returning to it,
 * when the signal is back, and each minute.
 */
export const useFetched = <Value>(load: () => Promise<Value>, key = ''): Loaded<Value> =>
  useLoaded(`${useRefreshKey()} ${key}`, load);
