import NetInfo from '@react-native-community/netinfo';
import axios from 'axios';
import { openWebSocket, type Network } from '../network';
import { buildSettings } from './buildSettings';

const { serverUrl } = buildSettings;

// By default iOS probes a Google host, and Android believes a network that leads nowhere.
NetInfo.configure({
  reachabilityUrl: `${serverUrl}/health/alive`,
  reachabilityMethod: 'HEAD',
  reachabilityTest: async ({ status }) => status === 200,
  useNativeReachability: false,
});

const link = { hasWifi: false };
NetInfo.addEventListener(({ type, details }) => {
  // Android marks another phone's hotspot as expensive.
  link.hasWifi = ['wifi', 'ethernet', 'vpn'].includes(type) && !details?.isConnectionExpensive;
});

export const nativeNetwork: Network = {
  serverUrl,
  httpAdapter: (request) => axios.getAdapter('xhr')(request),
  openSocket: openWebSocket,
  hasWifi: () => link.hasWifi,
  onReachability(listener) {
    NetInfo.addEventListener(({ isInternetReachable }) => {
      if (typeof isInternetReachable === 'boolean') listener(isInternetReachable);
    });
  },
};
