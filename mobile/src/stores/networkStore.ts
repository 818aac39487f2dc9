import { create } from 'zustand';

/** Whether the server was in reach when last tried. */
export const useNetworkStore = create(() => ({ online: true }));

export const useOnline = (): boolean => useNetworkStore((state) => state.online);
