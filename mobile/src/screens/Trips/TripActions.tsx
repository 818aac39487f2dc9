import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { routeNameSchema } from '@dustline/core/schemas/route';
import type { Trip } from '@dustline/core/schemas/trip';
import { Card } from '../../components/kit/Layout';
import { ListRow } from '../../components/kit/ListRow';
import { ask } from '../../components/kit/prompts';
import { askToRename } from '../../components/route/renameQuestion';
import { useSession } from '../../hooks/useSession';

export function TripActions({ trip }: { trip: Trip }): ReactElement {
  const session = useSession();
  const navigation = useNavigation();

  const saveAsRoute = (): Promise<boolean> =>
    ask(session, {
      title: 'Save as route',
      confirmLabel: 'Save',
      field: { label: 'Route name', schema: routeNameSchema, initial: trip.name },
      async onConfirm(name) {
        const route = await session.gpx.saveTripAsRoute({ ...trip, name });
        navigation.navigate('RouteDetail', { routeId: route.id });
      },
    });
  const remove = async (): Promise<void> => {
    const deleted = await ask(session, {
      title: 'Delete this trip?',
      message: `“${trip.name}” will be gone for good, from all of your phones.`,
      confirmLabel: 'Delete',
      danger: true,
      onConfirm: () => session.library.deleteItem(trip.id),
    });
    if (deleted) navigation.goBack();
  };

  return (
    <Card>
      <ListRow icon="git-branch" title="Save as route" onPress={saveAsRoute} />
      <ListRow icon="pencil" title="Rename" onPress={() => askToRename(session, trip)} />
      <ListRow danger icon="trash" title="Delete trip" onPress={remove} />
    </Card>
  );
}
