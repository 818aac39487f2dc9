import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/kit/Button';

const FIRST_ROWS = 8;
const MORE_ROWS = 50;

/** An event may have 2,000 riders, so a list inside a page unfolds by steps. */
export function FoldedList({ children }: { children: ReactElement[] }): ReactElement {
  const [shown, setShown] = useState(FIRST_ROWS);
  const next = Math.min(MORE_ROWS, children.length - shown);
  return (
    <>
      {children.slice(0, shown)}
      {next > 0 && (
        <Button
          tone="plain"
          icon="chevron-down"
          label={`Show ${next} more`}
          onPress={() => setShown(shown + MORE_ROWS)}
        />
      )}
    </>
  );
}
