import type { LocationObject } from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { LOCATION_TASK, toFix } from '../platform/native/location';
import { aboveSeaLevel } from '../platform/native/seaLevel';
import { receiveTrackedFixes } from '../services/boot.service';

// Defined as the bundle loads, since the system may start it with no screens. A call that brings
// an error in place of fixes still ticks, which keeps an SOS retrying.
defineTask<{ locations?: LocationObject[] } | null>(LOCATION_TASK, ({ data }) =>
  receiveTrackedFixes(data?.locations?.map(toFix).map(aboveSeaLevel) ?? []),
);
