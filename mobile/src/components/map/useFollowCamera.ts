import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { Fix } from '@dustline/core/geo/fix';
import { useApp } from '../../hooks/useApp';
import { useSession } from '../../hooks/useSession';
import type { SceneCamera } from '../../platform/mapScene';
import { CLOSE_ZOOM, closeUp } from './cameras';

export interface FollowCamera {
  /** Absent until there is something to look at; the map then shows the region. */
  camera?: SceneCamera;
  following: boolean;
  follow: () => void;
  /** Stops following and leaves the map where it is. */
  release: () => void;
  look: (camera: SceneCamera) => void;
}

/** A camera that stays on the rider until they pan or it is sent elsewhere. */
export function useFollowCamera(initial?: SceneCamera): FollowCamera {
  const session = useSession();
  const [camera, setCamera] = useState(initial);
  const [following, setFollowing] = useState(!initial);
  const inFront = useStore(useApp().store, (state) => state.inFront);
  const inSight = useIsFocused() && inFront;

  useEffect(() => {
    if (!following || !inSight) return;
    let arrived = false;
    const centreOn = (fix: Fix | undefined): void => {
      // The zoom is the rider's own once the map has come close.
      arrived ||= (session.map.store.getState().viewport?.zoom ?? 0) > CLOSE_ZOOM - 1;
      if (fix) setCamera(arrived ? { centre: fix } : closeUp(fix));
    };
    centreOn(session.position.store.getState().fix);
    return session.position.store.subscribe(({ fix }) => centreOn(fix));
  }, [following, inSight, session]);

  return {
    camera,
    following,
    follow: useCallback(() => setFollowing(true), []),
    release: useCallback(() => setFollowing(false), []),
    look: useCallback((next: SceneCamera) => {
      setFollowing(false);
      setCamera(next);
    }, []),
  };
}
