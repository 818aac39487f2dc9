import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { emptiedBy } from '@dustline/core/collection/listing';
import { formatCount } from '@dustline/core/text/count';
import { askToMove } from '../../components/collection/MoveDialog';
import { Button } from '../../components/kit/Button';
import { Row } from '../../components/kit/Layout';
import { ask } from '../../components/kit/prompts';
import { RoundButton } from '../../components/kit/RoundButton';
import { useFeature, useSession } from '../../hooks/useSession';
import { withUndo } from './routeActions';

interface SelectionBarProps {
  routeIds: string[];
  onDone: () => void;
}

/** What can be done with several routes at once. */
export function SelectionBar({ routeIds, onDone }: SelectionBarProps): ReactElement {
  const session = useSession();
  const navigation = useNavigation();
  const join = (): void => {
    navigation.navigate('JoinRoutes', { routeIds });
    onDone();
  };
  const count = formatCount(routeIds.length, 'route');
  const listed = useFeature('library');
  const emptiedIds = emptiedBy(routeIds, listed).map(({ id }) => id);
  const what =
    emptiedIds.length > 0 ? `${count} and ${formatCount(emptiedIds.length, 'collection')}` : count;
  const remove = (): Promise<boolean> =>
    ask(session, {
      title: `Delete ${what}?`,
      message: 'This applies to all of your phones.',
      confirmLabel: 'Delete',
      danger: true,
      onConfirm: () =>
        withUndo(session, what, () =>
          session.library.deleteRestorably(...routeIds, ...emptiedIds),
        ).then(onDone),
    });
  const isEmpty = routeIds.length === 0;
  return (
    <Row gap="sm">
      <RoundButton
        icon="trash"
        label="Delete the selected routes"
        disabled={isEmpty}
        onPress={remove}
      />
      <Button
        grow
        tone="secondary"
        icon="git-merge"
        label="Join"
        disabled={routeIds.length < 2}
        onPress={join}
      />
      <Button
        grow
        icon="albums"
        label="Move"
        disabled={isEmpty}
        onPress={async () => (await askToMove(session, routeIds)) && onDone()}
      />
    </Row>
  );
}
