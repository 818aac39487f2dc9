import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { AppState } from 'react-native';
import { createQueue } from '@dustline/core/queue';
import type { Display } from '../signals';
import { reportError } from './crashReports';

const holdUpright = (): void => void lockAsync(OrientationLock.PORTRAIT_UP).catch(reportError);

const AWAKE_TAG = 'dustline';
const keepingAwake = new Set<string>();
const enqueue = createQueue();

/**
 * Android keeps a tag whose window was destroyed, and then takes the new window to be awake already,
 * so there is one tag, dropped before each use. With no window both calls fail, until the next return.
 */
const syncAwake = (): void =>
  void enqueue(async () => {
    await deactivateKeepAwake(AWAKE_TAG);
    if (keepingAwake.size > 0) await activateKeepAwakeAsync(AWAKE_TAG);
  }).catch((error) => AppState.currentState === 'active' && reportError(error));

AppState.addEventListener('change', (state) => state === 'active' && syncAwake());

export const nativeDisplay: Display = {
  keepAwake(tag) {
    keepingAwake.add(tag);
    syncAwake();
    return () => {
      keepingAwake.delete(tag);
      syncAwake();
    };
  },
  allowLandscape() {
    lockAsync(OrientationLock.DEFAULT).catch(reportError);
    return holdUpright;
  },
  onVisibility(listener) {
    if (AppState.currentState === 'background') listener(false);
    AppState.addEventListener('change', (state) => {
      if (state === 'active' || state === 'background') listener(state === 'active');
    });
  },
};
