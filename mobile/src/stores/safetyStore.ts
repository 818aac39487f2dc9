import { createStore, type StoreApi } from 'zustand';
import type { BackByPlan } from '@dustline/core/live/backBy';
import type { OverdueCase } from '@dustline/core/live/overdue';
import type { Contact } from '@dustline/core/schemas/contact';
import type { WatchLink } from '@dustline/core/schemas/watch';

/** Its time is by the phone's clock. */
export type HeldLink = Pick<WatchLink, 'token' | 'scopeId' | 'routeName'> & { expiresAt: number };

export interface SafetyState {
  /** The server has been heard at least once, so an empty list is the truth. */
  loaded: boolean;
  contacts: Contact[];
  links: HeldLink[];
  backBy?: BackByPlan;
  overdueRiders: OverdueCase[];
  /** Reminders up to this moment have been given. */
  remindedAt: number;
  /** The rider has yet to answer the latest. */
  reminding?: boolean;
  /** Chosen before the first try, so that a lost answer makes no second group. */
  newGroupId?: string;
}

export const createSafetyStore = (): StoreApi<SafetyState> =>
  createStore(() => ({
    loaded: false,
    contacts: [],
    links: [],
    overdueRiders: [],
    remindedAt: 0,
  }));

export const confirmedContacts = ({ contacts }: SafetyState): Contact[] =>
  contacts.filter(({ consent }) => consent === 'confirmed');
