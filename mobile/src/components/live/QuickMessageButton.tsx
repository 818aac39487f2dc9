import { useState, type ReactElement } from 'react';
import type { QuickKind } from '@dustline/core/schemas/quickMessage';
import { useActiveScopes } from '../../hooks/useScopes';
import { useSession } from '../../hooks/useSession';
import { QUICK_LABELS } from '../../stores/quickMessageStore';
import { AppText } from '../kit/AppText';
import { Button } from '../kit/Button';
import { Column, Row } from '../kit/Layout';
import { RoundButton } from '../kit/RoundButton';
import { Sheet } from '../kit/Sheet';
import { QUICK_ICONS } from './looks';

const KINDS = Object.keys(QUICK_LABELS) as QuickKind[];
// Two abreast, so that none needs scrolling to under the cockpit's cue.
const ROWS = KINDS.flatMap((_, index) => (index % 2 ? [] : [KINDS.slice(index, index + 2)]));

/** Speaks to the group or event that is named, or else to the one that the rider is riding with. */
export function QuickMessageButton({ scopeId }: { scopeId?: string }): ReactElement | null {
  const { sendQuickMessage } = useSession().quickMessages;
  const { currentScope } = useSession().sharing;
  const [chosenId, setChosenId] = useState<string>();
  const scopes = useActiveScopes().filter(({ id }) => id === (scopeId ?? id));
  if (scopes.length === 0) return null;
  const chosen = scopes.findIndex(({ id }) => id === chosenId);
  const [scope, next] = [scopes[chosen], scopes[(chosen + 1) % scopes.length]];
  const close = (): void => setChosenId(undefined);
  const send = (kind: QuickKind): void => {
    close();
    sendQuickMessage(scope.id, kind);
  };
  return (
    <>
      <RoundButton
        icon="chatbubble-ellipses"
        label="Quick message"
        onPress={() => setChosenId(currentScope(scopes)?.id)}
      />
      {scope && (
        <Sheet title={`Tell ${scope.name}`} onClose={close}>
          <Column gap="sm">
            {ROWS.map((kinds) => (
              <Row key={kinds[0]} gap="sm">
                {kinds.map((kind) => (
                  <Button
                    key={kind}
                    grow
                    tone="secondary"
                    icon={QUICK_ICONS[kind]}
                    label={QUICK_LABELS[kind]}
                    onPress={() => send(kind)}
                  />
                ))}
              </Row>
            ))}
            <AppText variant="ride" color="secondary" centred tight>
              They hear it, and see where you sent it.
            </AppText>
            {next !== scope && (
              <Button
                tone="plain"
                icon="swap-horizontal"
                label={`Tell ${next.name} instead`}
                onPress={() => setChosenId(next.id)}
              />
            )}
          </Column>
        </Sheet>
      )}
    </>
  );
}
