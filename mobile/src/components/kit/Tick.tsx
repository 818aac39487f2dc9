import type { ReactElement } from 'react';
import { Icon } from './Icon';

/** Ends a row that is one of several to choose. */
export function Tick({ checked }: { checked: boolean }): ReactElement {
  return (
    <Icon name={checked ? 'checkbox' : 'square-outline'} color={checked ? 'accent' : 'quiet'} />
  );
}
