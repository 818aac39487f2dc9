import { useNavigation } from '@react-navigation/native';
import type { PassedPoint } from '@dustline/core/planner/edits';
import { useSession } from '../../hooks/useSession';
import { hasUnsavedWork } from '../../stores/plannerStore';
import { openForEditing, openForPlanning } from '../route/draftQuestions';

/** Opens the planner with a place added to the route on the map, or to a new one. */
export function useAddToRoute(): (place: PassedPoint) => Promise<void> {
  const session = useSession();
  const navigation = useNavigation();
  return async ({ atM, ...place }) => {
    const route = session.activeRoute.getActiveRoute();
    if (!(await (route ? openForEditing(session, route) : openForPlanning(session)))) return;
    // Distances along the saved route do not hold for a draft that has changed since.
    session.planner.visitPlace(
      hasUnsavedWork(session.planner.store.getState()) ? place : { ...place, atM },
    );
    navigation.navigate('Planner');
  };
}
