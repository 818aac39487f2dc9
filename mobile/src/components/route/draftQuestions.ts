import { routeNameSchema, type Route } from '@dustline/core/schemas/route';
import { settleLegs } from '../../services/planner/legShapes.service';
import {
  editRoute,
  saveDraft,
  saveDraftAsNew,
  startDraft,
} from '../../services/planner/planner.service';
import { useLibraryStore } from '../../stores/libraryStore';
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

/** Makes the draft a new route, unless the rider chooses to go on with unsaved work. */
export async function openForPlanning(): Promise<boolean> {
  const draft = usePlannerStore.getState();
  if (!hasUnsavedWork(draft)) {
    startDraft();
    return true;
  }
  return ask({
    title: draft.editing ? `Continue editing “${draft.name}”?` : 'Continue your unsaved route?',
    message: 'The planner holds changes that you have not saved. A new route discards them.',
    confirmLabel: 'Continue',
    alternative: { label: 'Start a new route', danger: true, onConfirm: () => startDraft() },
  });
}

/** Makes this route the draft, unless the rider chooses to keep another. */
export async function openForEditing(route: Route): Promise<boolean> {
  const draft = usePlannerStore.getState();
  if (hasUnsavedWork(draft) && draft.editing?.id === route.id) return true;
  if (!(await mayReplaceDraft())) return false;
  editRoute(route);
  return true;
}

export function askToSave(): Promise<boolean> {
  const { name, editing } = usePlannerStore.getState();
  const original = useLibraryStore.getState().routes.find(({ id }) => id === editing?.id);
  return ask({
    title: 'Save route',
    message: original && `Save replaces “${original.name}”. Save as new keeps both.`,
    field: { label: 'Route name', schema: routeNameSchema, initial: name },
    waitFor: settleLegs,
    confirmLabel: 'Save',
    onConfirm: saveDraft,
    alternative: original && { label: 'Save as new', onConfirm: saveDraftAsNew },
  });
}
