import type { SystemSettings } from '@dustline/mobile/src/platform/systemSettings';

export const unhinderedSettings: SystemSettings = {
  read: async () => ({ notifications: 'allowed', batterySaver: false, batteryOptimisation: false }),
  async open() {},
};
