import type { ReactElement } from 'react';
import type { Scope } from '@dustline/core/schemas/scope';
import { ListRow } from '../../../components/kit/ListRow';
import { ask } from '../../../components/kit/prompts';
import { showInvite } from '../../../components/riders/InviteDialog';
import { replaceCode } from '../../../services/riders/scopeChanges.service';

function askToReplaceCode(scope: Scope): Promise<boolean> {
  const needsNoCode = scope.type === 'event' && scope.listed && !scope.entriesClosed;
  const caveat = needsNoCode ? ' It is listed, so anyone can join until you close entries.' : '';
  return ask({
    title: 'Replace the code?',
    message: `The old code and its links stop working. Members stay in the ${scope.type}.${caveat}`,
    confirmLabel: 'Replace',
    onConfirm: () => replaceCode(scope).then(showInvite),
  });
}

export function ReplaceCodeRow({ scope }: { scope: Scope }): ReactElement {
  return (
    <ListRow bare icon="refresh" title="Replace code" onPress={() => askToReplaceCode(scope)} />
  );
}
