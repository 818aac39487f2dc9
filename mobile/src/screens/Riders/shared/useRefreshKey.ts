import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { MINUTE_MS } from '@dustline/core/time';
import { useNetworkStore } from '../../../stores/networkStore';

/**
 * Changes when a list that the live link does not carry is worth fetching again: on returning to
 * it, when the signal is back, and each minute. It never changes out of sight.
 */
export function useRefreshKey(): number {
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
