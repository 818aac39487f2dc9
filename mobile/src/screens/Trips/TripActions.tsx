import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { routeNameSchema } from '@dustline/core/schemas/route';
import type { Trip } from '@dustline/core/schemas/trip';
import { Card } from '../../components/kit/Layout';
import { ListRow } from '../../components/kit/ListRow';
import { ask } from '../../components/kit/prompts';
import { saveTripAsRoute } from '../../services/library/gpx.service';
import { deleteTrip, saveTrip } from '../../services/library/library.service';

export function TripActions({ trip }: { trip: Trip }): ReactElement {
  const navigation = useNavigation();
  const nameField = { schema: routeNameSchema, initial: trip.name };

  const saveAsRoute = (): Promise<boolean> =>
    ask({
      title: 'Save as route',
      confirmLabel: 'Save',
      field: { label: 'Route name', ...nameField },
      async onConfirm(name) {
        const route = await saveTripAsRoute({ ...trip, name });
        navigation.navigate('RouteDetail', { routeId: route.id });
      },
    });
  const rename = (): Promise<boolean> =>
    ask({
      title: 'Rename trip',
      confirmLabel: 'Save',
      field: { label: 'Trip name', ...nameField },
      onConfirm: (name) => saveTrip({ ...trip, name, updatedAt: new Date().toISOString() }),
    });
  const remove = async (): Promise<void> => {
    const deleted = await ask({
      title: 'Delete this trip?',
      message: `“${trip.name}” will be gone for good, from all of your phones.`,
      confirmLabel: 'Delete',
      danger: true,
      onConfirm: () => deleteTrip(trip.id),
    });
    if (deleted) navigation.goBack();
  };

  return (
    <Card>
      <ListRow bare icon="git-branch" title="Save as route" onPress={saveAsRoute} />
      <ListRow bare icon="pencil" title="Rename" onPress={rename} />
      <ListRow bare danger icon="trash" title="Delete trip" onPress={remove} />
    </Card>
  );
}
