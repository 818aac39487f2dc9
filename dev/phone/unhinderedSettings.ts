import type { Hindrances, SystemSettings } from '@dustline/mobile/src/platform/systemSettings';

export const NO_HINDRANCES: Hindrances = {
  notifications: 'allowed',
  batterySaver: false,
  batteryOptimisation: false,
};

export const unhinderedSettings: SystemSettings = {
  read: async () => NO_HINDRANCES,
  async open() {},
};
