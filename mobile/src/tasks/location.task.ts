import type { LocationObject } from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { runDueTimers } from '../platform/native/clock';
import { LOCATION_TASK, toFix } from '../platform/native/location';
import { aboveSeaLevel } from '../platform/native/seaLevel';
import type { App } from '../services/session/app.service';

/**
 * Call this as the bundle loads, since the system may start the task with no screens. A call that
 * brings an error in place of fixes still ticks, which keeps an SOS retrying.
 */
export const defineLocationTask = (app: App): void =>
  defineTask<{ locations?: LocationObject[] } | null>(LOCATION_TASK, ({ data }) => {
    const fixes = data?.locations?.map(toFix).map(aboveSeaLevel) ?? [];
    app.receiveFixes(fixes).catch(app.phone.reportError);
    runDueTimers();
    // Android runs each call as a job, and allows jobs only minutes a day, so this waits for
    // nothing once the app has started.
    return app.start();
  });
