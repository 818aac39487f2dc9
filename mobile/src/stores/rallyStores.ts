import { createStore, type StoreApi } from 'zustand';
import type { HeldCards } from '@dustline/core/crew/cards';
import type { EntryChange } from '@dustline/core/rally/days';
import type { Announcement } from '@dustline/core/schemas/scope';

export interface DayEntryState {
  /** They already hold on this phone. */
  unsent: EntryChange[];
}

export const createDayEntryStore = (): StoreApi<DayEntryState> =>
  createStore(() => ({ unsent: [] }));

export interface AnnouncementState {
  /** The rider's own. `tappedAt` is by this phone's clock. */
  unsent: { id: string; eventId: string; text: string; tappedAt: number }[];
  /** Others' that are waiting for their turn to be spoken. */
  unspoken: Announcement[];
}

export const createAnnouncementStore = (): StoreApi<AnnouncementState> =>
  createStore(() => ({ unsent: [], unspoken: [] }));

export interface RiderCardState {
  held: HeldCards;
}

export const createRiderCardStore = (): StoreApi<RiderCardState> =>
  createStore(() => ({ held: {} }));
