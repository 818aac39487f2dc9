import { useNavigation } from '@react-navigation/native';
import type { GpxImport } from '@dustline/core/gpx/import';
import type { IncomingFile } from '../../platform/storage';
import { importFile } from '../../services/library/gpx.service';
import { planThrough } from '../../services/planner/planner.service';
import { showNotice } from '../../stores/noticeStore';
import { showFailure } from '../../utils/errors';
import { ask } from '../kit/prompts';
import { mayReplaceDraft } from '../route/draftQuestions';

// More than this is a collection of places, in no order that anyone would ride.
const MAX_PLANNED_WAYPOINTS = 200;

/** Says whether the planner now holds a route through the file's waypoints. */
async function offerRoute({ name, landmarks }: GpxImport): Promise<boolean> {
  const count = landmarks.length;
  if (count < 2 || count > MAX_PLANNED_WAYPOINTS) {
    const amount = count < 2 ? 'one waypoint, too few' : `waypoints, and ${count} are too many`;
    showNotice(`This file has only ${amount} for a route.`, { tone: 'error' });
    return false;
  }
  const wanted = await ask({
    title: 'This file has only waypoints',
    message: `It holds no track or route. Plan a route through its ${count} waypoints?`,
    confirmLabel: 'Plan route',
  });
  if (!wanted || !(await mayReplaceDraft())) return false;
  planThrough(landmarks, name);
  return true;
}

/** Imports a file, and shows the rider what came of it. */
export function useGpxImport({ inRoutesList = false } = {}): (file: IncomingFile) => Promise<void> {
  const navigation = useNavigation();
  const run = async (file: IncomingFile): Promise<void> => {
    const found = await importFile(file);
    const [route, ...others] = found.saved;
    if (!route) {
      if (await offerRoute(found)) navigation.navigate('Planner');
      return;
    }
    const onPress = (): void =>
      others.length > 0
        ? navigation.navigate('Tabs', { screen: 'Routes' }, { pop: true })
        : navigation.navigate('RouteDetail', { routeId: route.id });
    const what = others.length > 0 ? `${found.saved.length} routes` : `“${route.name}”`;
    const action = inRoutesList ? undefined : { label: 'View', onPress };
    showNotice(`Imported ${what}`, { tone: 'success', action });
  };
  return (file) => run(file).catch(showFailure);
}
