import { useCallback, useState } from 'react';

interface TickedRows {
  /** In the order that they were chosen. */
  chosen: ReadonlySet<string>;
  /** Chooses all of the ids, or none of them if all were chosen. */
  toggle: (ids: string[]) => void;
  clear: () => void;
}

export function useSelection(): TickedRows {
  const [chosen, setChosen] = useState<ReadonlySet<string>>(new Set());
  const toggle = useCallback(
    (ids: string[]) =>
      setChosen((before) =>
        ids.every((id) => before.has(id))
          ? new Set([...before].filter((id) => !ids.includes(id)))
          : new Set([...before, ...ids]),
      ),
    [],
  );
  return { chosen, toggle, clear: () => setChosen(new Set()) };
}
