import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { LocationAccess } from '@dustline/mobile/src/platform/location';
import type { Hindrances } from '@dustline/mobile/src/platform/systemSettings';
import type { UntimedFix } from '../phone/rideFixes';
import { NO_HINDRANCES } from '../phone/unhinderedSettings';
import { portsFrom } from '../ports';

interface DeviceState {
  access: LocationAccess;
  hindrances: Hindrances;
  tracking: boolean;
  position?: UntimedFix;
  /** The last fix's time. Fast-forwarding puts it ahead of the clock. */
  gpsTime: number;
  connected: boolean;
  wifi: boolean;
  freeBytes: number;
}

/** The state of the simulated phone, which outlives a reload as a real one outlives the app. */
export const useDeviceStore = create<DeviceState>()(
  persist(
    (): DeviceState => ({
      access: 'precise',
      hindrances: NO_HINDRANCES,
      tracking: false,
      gpsTime: 0,
      connected: true,
      wifi: true,
      freeBytes: 8e9,
    }),
    {
      name: 'dev-device',
    },
  ),
);

const ports = portsFrom(Number(location.port) - 1);
const urlOf = (port: number): string => `${location.protocol}//${location.hostname}:${port}`;

const ownServer = localStorage.getItem('dev-server-url');

/** Tests and benchmarks bring a server of their own, which has no tools beside it. */
export const HAS_TOOLS = !ownServer;
export const SERVER_URL = ownServer ?? urlOf(ports.server);
export const TOOLS_URL = urlOf(ports.tools);
