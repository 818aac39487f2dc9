import { useEffect } from 'react';
import type { RemoteKeysProps } from '@dustline/mobile/src/platform/phone';

/** The browser's keyboard as a handlebar remote. */
export function RemoteKeys({ onKey }: RemoteKeysProps): null {
  useEffect(() => {
    const press = (event: KeyboardEvent): void => {
      const isTyping = event.target instanceof HTMLInputElement || event.ctrlKey || event.metaKey;
      if (isTyping || !onKey(event.code)) return;
      event.preventDefault();
      event.stopPropagation();
    };
    addEventListener('keydown', press, true);
    return () => removeEventListener('keydown', press, true);
  }, [onKey]);
  return null;
}
