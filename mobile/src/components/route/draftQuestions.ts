import type { Route } from '@dustline/core/schemas/route';
import { editRoute } from '../../services/planner/planner.service';
import { hasUnsavedWork, usePlannerStore } from '../../stores/plannerStore';
import { ask } from '../kit/prompts';

export const mayReplaceDraft = async (): Promise<boolean> =>
  !hasUnsavedWork(usePlannerStore.getState()) ||
  ask({
    title: 'Discard your unsaved route?',
    message: 'The planner holds changes that you have not saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep',
    danger: true,
  });

/** Makes this route the draft, unless the rider chooses to keep another. */
export async function openForEditing(route: Route): Promise<boolean> {
  const draft = usePlannerStore.getState();
  if (hasUnsavedWork(draft) && draft.editing?.id === route.id) return true;
  if (!(await mayReplaceDraft())) return false;
  editRoute(route);
  return true;
}
