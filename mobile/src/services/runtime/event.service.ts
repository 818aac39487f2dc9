import type { Runtime } from './runtime.service';

/** Adds a listener for the rest of the session. */
export type Listen<Detail> = (listener: (detail: Detail) => unknown) => void;

/** How a feature tells those above it. Each listener starts at once, and its fault stops no other. */
export function createEvent<Detail = void>({
  attempt,
}: Runtime): { on: Listen<Detail>; emit(detail: Detail): Promise<unknown> } {
  const listeners: ((detail: Detail) => unknown)[] = [];
  return {
    on: (listener) => void listeners.push(listener),
    emit: (detail) => Promise.all(listeners.map((listener) => attempt(() => listener(detail)))),
  };
}
