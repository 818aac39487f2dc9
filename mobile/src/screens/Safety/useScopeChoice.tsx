import { useState, type ReactElement } from 'react';
import { isOwnGroup } from '@dustline/core/live/ownGroup';
import type { Scope } from '@dustline/core/schemas/scope';
import { Chips } from '../../components/kit/Chips';
import { Labelled } from '../../components/kit/Labelled';
import { useActiveScopes } from '../../hooks/useScopes';
import { useSession } from '../../hooks/useSession';

const ALONE = 'alone';

/** Which group or event the rider is out with, if any. At first, one that they share with already. */
export function useScopeChoice(initialId?: string | null): {
  scope?: Scope;
  picker?: ReactElement;
} {
  const { sharing } = useSession();
  const scopes = useActiveScopes().filter((scope) => !isOwnGroup(scope));
  const [chosenId, setChosenId] = useState(() =>
    initialId === undefined ? sharing.currentScope(sharing.sharedScopes())?.id : initialId,
  );
  const scope = scopes.find(({ id }) => id === chosenId);
  if (scopes.length === 0) return {};
  const options = [
    { value: ALONE, label: 'On my own' },
    ...scopes.map(({ id, name }) => ({ value: id, label: name })),
  ];
  const label = 'Riding with';
  return {
    scope,
    picker: (
      <Labelled label={label}>
        <Chips {...{ label, options }} value={scope?.id ?? ALONE} onChange={setChosenId} />
      </Labelled>
    ),
  };
}
