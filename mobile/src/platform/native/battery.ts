import { getBatteryLevelAsync } from 'expo-battery';
import type { Battery } from '../safety';

export const nativeBattery: Battery = {
  async levelPct() {
    const level = await getBatteryLevelAsync();
    return level < 0 ? undefined : Math.round(level * 100);
  },
};
