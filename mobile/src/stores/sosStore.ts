import { createStore, type StoreApi } from 'zustand';
import type { SosCase } from '@dustline/core/live/sos';

export interface SosState {
  /** Oldest first. Closed ones stay a while, so that a late copy cannot open them again. */
  cases: SosCase[];
}

export const createSosStore = (): StoreApi<SosState> => createStore(() => ({ cases: [] }));

export interface SosPrompt {
  /** From 0 to 1, while an SOS button is held. */
  holdProgress?: number;
  /** A short press opened the page that says who an SOS would reach. */
  briefing?: boolean;
}

export const createSosPromptStore = (): StoreApi<SosPrompt> => createStore(() => ({}));
