import { useEffect, useRef } from 'react';
import type { PressableProps } from 'react-native';
import { SOS_HOLD_MS } from '@dustline/core/live/sos';
import { SECOND_MS } from '@dustline/core/time';
import { useSession, type Session } from '../../../hooks/useSession';

const FRAME_MS = SECOND_MS / 30;

/** Runs the ring and the haptics, and returns what to call when the finger lifts. */
function beginHold(session: Session): () => void {
  const since = performance.now();
  let pulses = 0;
  let over = false;
  const stop = (): void => {
    over = true;
    clearInterval(timer);
    session.sosPrompt.store.setState({ holdProgress: undefined });
  };
  const advance = (): void => {
    const heldMs = performance.now() - since;
    if (heldMs >= SOS_HOLD_MS) {
      stop();
      session.phone.signals.haptic('success');
      session.sos.raiseSos().catch(session.phone.reportError);
      return;
    }
    if (heldMs >= pulses * SECOND_MS) {
      pulses++;
      session.phone.signals.haptic('heavy');
    }
    session.sosPrompt.store.setState({ holdProgress: heldMs / SOS_HOLD_MS });
  };
  const timer = setInterval(advance, FRAME_MS);
  return () => {
    // A busy phone may have missed the frame in which the time ran out.
    if (!over) advance();
    stop();
  };
}

/** The hold is timed here, because the system's long press gives up when a shaking hand slips. */
export function useSosHold(): PressableProps {
  const session = useSession();
  const release = useRef<() => void>(undefined);
  useEffect(() => () => release.current?.(), []);
  return {
    onPressIn() {
      release.current?.();
      release.current = beginHold(session);
    },
    onPressOut: () => release.current?.(),
    // Claiming the long press keeps a hold from also counting as a tap.
    onLongPress() {},
  };
}
