import type { ReactElement } from 'react';
import { Button } from '../../../components/kit/Button';
import { Row } from '../../../components/kit/Layout';
import { askForCode } from '../../../components/riders/joinQuestions';
import { useOpenScope } from '../../../components/riders/useOpenScope';
import { useSession } from '../../../hooks/useSession';

interface JoinOrCreateProps {
  type: 'group' | 'event';
  onCreate: () => void;
}

export function JoinOrCreate({ type, onCreate }: JoinOrCreateProps): ReactElement {
  const session = useSession();
  const open = useOpenScope();
  return (
    <Row gap="sm">
      <Button
        grow
        tone="secondary"
        label="Join by code"
        onPress={() => askForCode(session, type, open)}
      />
      <Button grow label={`Create ${type}`} onPress={onCreate} />
    </Row>
  );
}
