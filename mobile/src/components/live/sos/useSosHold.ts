import { useEffect, useRef } from 'react';
import type { PressableProps } from 'react-native';
import { SOS_HOLD_MS } from '@dustline/core/live/sos';
import { SECOND_MS } from '@dustline/core/time';
import { phone } from '../../../platform/phone';
import { raiseSos } from '../../../services/live/sos.service';
import { useSosPromptStore } from '../../../stores/sosStore';

const FRAME_MS = SECOND_MS / 30;

/** Runs the ring and the haptics, and returns what to call when the finger lifts. */
function beginHold(): () => void {
  const since = performance.now();
  let pulses = 0;
  let over = false;
  const stop = (): void => {
    over = true;
    clearInterval(timer);
    useSosPromptStore.setState({ holdProgress: undefined });
  };
  const advance = (): void => {
    const heldMs = performance.now() - since;
    if (heldMs >= SOS_HOLD_MS) {
      stop();
      phone().signals.haptic('success');
      raiseSos().catch(phone().reportError);
      return;
    }
    if (heldMs >= pulses * SECOND_MS) {
      pulses++;
      phone().signals.haptic('heavy');
    }
    useSosPromptStore.setState({ holdProgress: heldMs / SOS_HOLD_MS });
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
  const release = useRef<() => void>(undefined);
  useEffect(() => () => release.current?.(), []);
  return {
    onPressIn() {
      release.current?.();
      release.current = beginHold();
    },
    onPressOut: () => release.current?.(),
    // Claiming the long press keeps a hold from also counting as a tap.
    onLongPress() {},
  };
}
