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

/** What an SOS button has put on the screen before any alert is raised. */
export const useSosPromptStore = create<{ prompt?: 'holding' | 'briefing' }>(() => ({}));
