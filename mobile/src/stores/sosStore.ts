import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { isOpen, type SosCase } from '@dustline/core/live/sos';

/** Oldest first. Closed ones stay a while, so that a late copy cannot open them again. */
export const useSosStore = create<{ cases: SosCase[] }>(() => ({ cases: [] }));

export const openCases = ({ cases } = useSosStore.getState()): SosCase[] => cases.filter(isOpen);
export const useOpenCases = (): SosCase[] => useSosStore(useShallow(openCases));

export const changeCase = (id: string, changes: Partial<SosCase>): void =>
  useSosStore.setState(({ cases }) => ({
    cases: cases.map((sos) => (sos.id === id ? { ...sos, ...changes } : sos)),
  }));

export const showCase = (id: string): void => changeCase(id, { aside: false });

interface SosPrompt {
  /** From 0 to 1, while an SOS button is held. */
  holdProgress?: number;
  /** A short press opened the page that says who an SOS would reach. */
  briefing?: boolean;
}

export const useSosPromptStore = create<SosPrompt>(() => ({}));
