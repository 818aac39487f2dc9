import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { AppState } from 'react-native';
import type { Display } from '../signals';
import { reportError } from './crashReports';

const holdUpright = (): void => void lockAsync(OrientationLock.PORTRAIT_UP).catch(reportError);

export const nativeDisplay: Display = {
  keepAwake(tag) {
    activateKeepAwakeAsync(tag).catch(reportError);
    return () => void deactivateKeepAwake(tag).catch(reportError);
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
