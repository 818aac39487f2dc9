import { routeNameSchema, type Route } from '@dustline/core/schemas/route';
import type { Session } from '../../hooks/useSession';
import { hasUnsavedWork } from '../../stores/plannerStore';
import { ask } from '../kit/prompts';

export const mayReplaceDraft = async (session: Session): Promise<boolean> =>
  !hasUnsavedWork(session.planner.store.getState()) ||
  ask(session, {
    title: 'Discard your unsaved route?',
    message: 'The planner holds changes that you have not saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep',
    danger: true,
  });

/** Makes the draft a new route, unless the rider chooses to go on with unsaved work. */
export async function openForPlanning(session: Session): Promise<boolean> {
  const draft = session.planner.store.getState();
  if (!hasUnsavedWork(draft)) {
    session.planner.startDraft();
    return true;
  }
  return ask(session, {
    title: draft.editing ? `Continue editing “${draft.name}”?` : 'Continue your unsaved route?',
    message: 'The planner holds changes that you have not saved. A new route discards them.',
    confirmLabel: 'Continue',
    alternative: {
      label: 'Start a new route',
      danger: true,
      onConfirm: () => session.planner.startDraft(),
    },
  });
}

/** Makes this route the draft, unless the rider chooses to keep another. */
export async function openForEditing(session: Session, route: Route): Promise<boolean> {
  const draft = session.planner.store.getState();
  if (hasUnsavedWork(draft) && draft.editing?.id === route.id) return true;
  if (!(await mayReplaceDraft(session))) return false;
  session.planner.editRoute(route);
  return true;
}

export function askToSave(session: Session, suggestedName?: string): Promise<boolean> {
  const { name, editing } = session.planner.store.getState();
  const original = session.library.store.getState().routes.find(({ id }) => id === editing?.id);
  return ask(session, {
    title: 'Save route',
    message: original && `Save replaces “${original.name}”. Save as new keeps both.`,
    field: { label: 'Route name', schema: routeNameSchema, initial: name || suggestedName },
    waitFor: session.planner.settleLegs,
    confirmLabel: 'Save',
    onConfirm: session.planner.saveDraft,
    alternative: original && { label: 'Save as new', onConfirm: session.planner.saveDraftAsNew },
  });
}
