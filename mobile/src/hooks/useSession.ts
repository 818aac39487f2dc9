import { createContext, use } from 'react';
import type { StoreApi } from 'zustand';
import type { Units, User } from '@dustline/core/schemas/user';
import type { Session } from '../services/session/session.service';
import { useStoreInFront } from './useApp';

export type { Session };

type States = {
  [
    Name in keyof Session as Session[Name] extends { store: object } ? Name : never
  ]: Session[Name] extends { store: { getState(): infer State } } ? State : never;
};

export const SessionContext = createContext<Session | undefined>(undefined);

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('Nobody is signed in.');
  return session;
}

/** The state of one of the session's features, or a part of it. */
export function useFeature<Name extends keyof States, Part = States[Name]>(
  name: Name,
  select = (state: States[Name]): Part => state as Part,
): Part {
  const { store }: { store: unknown } = useSession()[name];
  return useStoreInFront(store as StoreApi<States[Name]>, select);
}

export const useRider = (): User => useFeature('profile', (state) => state.rider);
export const useUnits = (): Units => useFeature('profile', (state) => state.rider.units);
export const useIsNavigating = (): boolean => useFeature('guidance', (state) => !!state.journey);

/** Whether there is a cockpit to show, with guidance or without. */
export function useIsRiding(): boolean {
  const isFree = useFeature('freeRide', (state) => state.isOn);
  return useIsNavigating() || isFree;
}
