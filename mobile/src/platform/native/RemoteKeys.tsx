import { useKeyEventListener } from 'expo-key-event';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import type { RemoteKeysProps } from '../phone';

/** The library passes the number pad's keys on as the system's own codes. */
const UNNAMED_KEYS: Record<string, string | undefined> =
  Platform.OS === 'android'
    ? { 157: 'NumpadAdd', 81: 'NumpadAdd', 156: 'NumpadSubtract', 160: 'NumpadEnter', 23: 'Enter' }
    : { 87: 'NumpadAdd', 86: 'NumpadSubtract', 88: 'NumpadEnter' };

export function RemoteKeys({ onKey }: RemoteKeysProps): null {
  const [arrows, setArrows] = useState(0);
  const { startListening, stopListening } = useKeyEventListener(
    ({ key }) => {
      onKey(UNNAMED_KEYS[key] ?? key);
      if (key.startsWith('Arrow')) setArrows(arrows + 1);
    },
    { listenOnMount: false, preventReload: true },
  );
  // Keys are not consumed, so an arrow can move the focus off the view that hears them.
  useEffect(() => {
    startListening();
    return () => stopListening();
  }, [arrows, startListening, stopListening]);
  return null;
}
