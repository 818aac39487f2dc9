import type { ReactElement } from 'react';
import type { Scope } from '@dustline/core/schemas/scope';
import { ListRow } from '../../../components/kit/ListRow';
import { ask } from '../../../components/kit/prompts';
import { showInvite } from '../../../components/riders/InviteDialog';
import { useSession, type Session } from '../../../hooks/useSession';

function askToReplaceCode(session: Session, scope: Scope): Promise<boolean> {
  const needsNoCode = scope.type === 'event' && scope.listed && !scope.entriesClosed;
  const caveat = needsNoCode ? ' It is listed, so anyone can join until you close entries.' : '';
  return ask(session, {
    title: 'Replace the code?',
    message: `The old code and its links stop working. Members stay in the ${scope.type}.${caveat}`,
    confirmLabel: 'Replace',
    onConfirm: () =>
      session.scopeCalls.replaceCode(scope).then((renewed) => showInvite(session, renewed)),
  });
}

export function ReplaceCodeRow({ scope }: { scope: Scope }): ReactElement {
  const session = useSession();
  return (
    <ListRow icon="refresh" title="Replace code" onPress={() => askToReplaceCode(session, scope)} />
  );
}
