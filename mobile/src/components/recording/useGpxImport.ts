import { useNavigation } from '@react-navigation/native';
import { useSession, type Session } from '../../hooks/useSession';
import type { IncomingFile } from '../../platform/storage';
import type { ImportedFile } from '../../services/library/collectionImport.service';
import { MOST_UNFOLDED } from '../../stores/collectionStore';
import { askAboutEdition, describeUpdate } from '../collection/editionQuestion';
import { ask } from '../kit/prompts';
import { mayReplaceDraft } from '../route/draftQuestions';

// More than this is a collection of places, in no order that anyone would ride.
const MAX_PLANNED_WAYPOINTS = 200;

/** Says whether the planner now holds a route through the file's waypoints. */
async function offerRoute(session: Session, { name, landmarks }: ImportedFile): Promise<boolean> {
  const count = landmarks.length;
  if (count < 2 || count > MAX_PLANNED_WAYPOINTS) {
    const amount = count < 2 ? 'one waypoint, too few' : `waypoints, and ${count} are too many`;
    session.notices.showNotice(`This file has only ${amount} for a route.`, { tone: 'error' });
    return false;
  }
  const wanted = await ask(session, {
    title: 'This file has only waypoints',
    message: `It holds no track or route. Plan a route through its ${count} waypoints?`,
    confirmLabel: 'Plan route',
  });
  if (!wanted || !(await mayReplaceDraft(session))) return false;
  session.planner.planThrough(landmarks, name);
  return true;
}

/** Imports a file, and shows the rider what came of it. */
export function useGpxImport({ inRoutesList = false } = {}): (file: IncomingFile) => Promise<void> {
  const session = useSession();
  const navigation = useNavigation();
  const run = async (file: IncomingFile): Promise<void> => {
    const imported = await session.imports.importFile(file, (found) =>
      askAboutEdition(session, found),
    );
    if (!imported) return;
    const { routeIds, collectionId } = imported;
    if (imported.file.trackNames.length === 0) {
      if (await offerRoute(session, imported.file)) navigation.navigate('Planner');
      return;
    }
    const { routes } = session.library.store.getState();
    const only = routeIds.length === 1 && routes.find(({ id }) => id === routeIds[0]);
    const onPress = (): void =>
      collectionId
        ? navigation.navigate('Collection', { collectionId })
        : navigation.navigate('RouteDetail', { routeId: routeIds[0] });
    if (inRoutesList && navigation.isFocused() && routeIds.length > MOST_UNFOLDED) onPress();
    const what = only ? `“${only.name}”` : `${routeIds.length} routes`;
    const action = inRoutesList ? undefined : { label: 'View', onPress };
    session.notices.showNotice(imported.isUpdate ? describeUpdate(imported) : `Imported ${what}`, {
      tone: 'success',
      action,
    });
  };
  return (file) => run(file).catch(session.notices.showFailure);
}
