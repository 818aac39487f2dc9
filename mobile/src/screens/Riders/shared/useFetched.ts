import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { MINUTE_MS } from '@dustline/core/time';
import { useLoaded, type Loaded } from '../../../hooks/useLoaded';
import { requireServer } from '../../../services/offline/reach.service';
import { useNetworkStore } from '../../../stores/networkStore';

function useRefreshKey(): number {
  const navigation = useNavigation();
  const [key, setKey] = useState(0);
  useEffect(() => {
    const refresh = (): unknown => navigation.isFocused() && setKey((last) => last + 1);
    const timer = setInterval(refresh, MINUTE_MS);
    const stopListening = navigation.addListener('focus', refresh);
    const stopWatching = useNetworkStore.subscribe(
      ({ online }, before) => online && !before.online && refresh(),
    );
    return () => {
      clearInterval(timer);
      stopListening();
      stopWatching();
    };
  }, [navigation]);
  return key;
}

/**
 * Fetches what the live link does not carry, and again while it is in sight: on returning to it,
 * when the signal is back, and each minute.
 */
export const useFetched = <Value>(fetch: () => Promise<Value>, key = ''): Loaded<Value> =>
  useLoaded(`${useRefreshKey()} ${key}`, () => requireServer().then(fetch));
