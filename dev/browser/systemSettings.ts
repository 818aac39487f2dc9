import type { Hindrances, SystemSettings } from '@dustline/mobile/src/platform/systemSettings';
import { NO_HINDRANCES } from '../phone/unhinderedSettings';
import { useDeviceStore } from './deviceStore';

export const setHindrances = (changed: Partial<Hindrances>): void =>
  void useDeviceStore.setState(({ hindrances }) => ({ hindrances: { ...hindrances, ...changed } }));

/** The rider always puts right what they were sent to Settings for. */
export const simulatedSettings: SystemSettings = {
  read: async () => useDeviceStore.getState().hindrances,
  open: async (setting) => setHindrances({ [setting]: NO_HINDRANCES[setting] }),
};
