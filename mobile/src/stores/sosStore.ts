import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { memberOf } from '@dustline/core/live/scopes';
import { isOpen, type SosCase } from '@dustline/core/live/sos';
import type { Scope } from '@dustline/core/schemas/scope';

/** Oldest first. Closed ones stay a while, so that a late copy cannot open them again. */
export const useSosStore = create<{ cases: SosCase[] }>(() => ({ cases: [] }));

export const openCases = ({ cases } = useSosStore.getState()): SosCase[] => cases.filter(isOpen);

/** The open alerts that the rider has not put away. */
export const useShownCases = (): SosCase[] =>
  useSosStore(useShallow((state) => openCases(state).filter(({ putAway }) => !putAway)));

/** The open alerts of a group's or an event's riders. */
export const useCasesIn = (scope: Scope): SosCase[] =>
  useSosStore(useShallow(openCases)).filter(
    ({ alert }) => !alert || alert.scopeId === scope.id || memberOf(scope, alert.senderId),
  );

export const changeCase = (id: string, changes: Partial<SosCase>): void =>
  useSosStore.setState(({ cases }) => ({
    cases: cases.map((sos) => (sos.id === id ? { ...sos, ...changes } : sos)),
  }));

export const showCase = (id: string): void => changeCase(id, { aside: false, putAway: false });

interface SosPrompt {
  /** From 0 to 1, while an SOS button is held. */
  holdProgress?: number;
  /** A short press opened the page that says who an SOS would reach. */
  briefing?: boolean;
}

export const useSosPromptStore = create<SosPrompt>(() => ({}));
