import { Refusal } from '@dustline/core/api/errors';
import { digestFields } from '@dustline/core/library/merge';
import { plannedLineOf, hasLength, planOf } from '@dustline/core/planner/plannedLine';
import {
  insertAlong,
  newStop,
  type NamedPoint,
  type PassedPoint,
} from '@dustline/core/planner/edits';
import { legsOf, type Plan, type PlannedLeg, type Stop } from '@dustline/core/planner/plan';
import { MAX_LINE_POINTS } from '@dustline/core/schemas/common';
import { MAX_NAME_LENGTH, MAX_WAYPOINTS, type Route } from '@dustline/core/schemas/route';
import { shorten } from '@dustline/core/text/shorten';
import { phone } from '../../platform/phone';
import { hideNotice, showNotice, useNoticeStore } from '../../stores/noticeStore';
import {
  hasUnsavedWork,
  usePlannerStore,
  type Draft,
  type DraftStep,
} from '../../stores/plannerStore';
import { currentRider } from '../../stores/sessionStore';
import { newId } from '../../utils/ids';
import { createSerialQueue } from '../../utils/serialQueue';
import { storedDraft } from './draftStorage.service';
import { settleLegs } from './legShapes.service';
import { saveRoute } from '../library/library.service';
import type { Feature } from '../pulse.service';
import type { Stored } from '../storage.service';

const UNDO_STEPS = 100;

export const NO_LENGTH_MESSAGE = 'This route has no length yet. Add a point farther away.';

export function changeDraft(changes: Partial<DraftStep>): void {
  usePlannerStore.setState(({ plan, color, undoable }) => ({
    ...changes,
    undoable: [{ plan, color }, ...undoable].slice(0, UNDO_STEPS),
    redoable: [],
    changed: true,
  }));
  void settleLegs();
}

export const changePlan = (changes: Partial<Plan>): void =>
  changeDraft({ plan: { ...usePlannerStore.getState().plan, ...changes } });

export function editStops(edit: (stops: Stop[], legs: PlannedLeg[]) => Stop[]): void {
  const { plan, shapes } = usePlannerStore.getState();
  changePlan({ stops: edit(plan.stops, legsOf(plan, shapes)) });
}

export const appendStop = (place: NamedPoint): void =>
  editStops((stops) => [...stops, newStop(place, usePlannerStore.getState().mode)]);

/** The offer takes back the last edit, so it ends with the next one. */
function offerAsFinish(place: NamedPoint): void {
  const action = {
    label: 'Make finish',
    onPress(): void {
      undoEdit();
      appendStop(place);
    },
  };
  showNotice('Added on the way.', { action });
  const stopWatching = usePlannerStore.subscribe(({ undoable }, before) => {
    if (undoable === before.undoable) return;
    stopWatching();
    if (useNoticeStore.getState().latest?.action === action) hideNotice();
  });
}

/** Adds a place where the route passes it. */
export function visitPlace(place: PassedPoint): void {
  if (usePlannerStore.getState().plan.stops.length < 2) return appendStop(place);
  editStops((stops, legs) => insertAlong(stops, legs, place));
  if (place.atM === undefined) offerAsFinish(place);
}

function travel(from: 'undoable' | 'redoable', to: 'undoable' | 'redoable'): void {
  const { plan, color, ...state } = usePlannerStore.getState();
  const [step, ...rest] = state[from];
  if (step)
    usePlannerStore.setState({ ...step, [from]: rest, [to]: [{ plan, color }, ...state[to]] });
  void settleLegs();
}

export const undoEdit = (): void => travel('undoable', 'redoable');
export const redoEdit = (): void => travel('redoable', 'undoable');

/** Replaces the draft. A screen asks with `mayReplaceDraft` first. */
export function startDraft(draft?: Partial<Draft>): void {
  usePlannerStore.setState({ ...usePlannerStore.getInitialState(), ...draft }, true);
  void settleLegs();
}

/** Someone else's route, such as an event's, is edited as a copy. */
export function editRoute(route: Route): void {
  const { id, createdAt, updatedAt, name, color, landmarks, ownHeights } = route;
  const editing =
    route.ownerId === currentRider().id
      ? { id, createdAt, updatedAt, fields: digestFields(route) }
      : undefined;
  startDraft({ ...planOf(route), name, color, landmarks, ownHeights, editing });
}

export const planThrough = (points: readonly NamedPoint[], name: string): void =>
  startDraft({
    plan: { profile: 'offroad', stops: points.map((point) => newStop(point, 'smart')) },
    name,
    changed: true,
  });

export function draftAsRoute(name: string): Route {
  const { plan, shapes, color, landmarks, ownHeights, editing } = usePlannerStore.getState();
  const rider = currentRider();
  const now = new Date().toISOString();
  return {
    ...plannedLineOf(plan, shapes),
    kind: 'route',
    id: editing?.id ?? newId(),
    ownerId: rider.id,
    name,
    color: color ?? rider.defaultColor,
    landmarks,
    ownHeights,
    createdAt: editing?.createdAt ?? now,
    updatedAt: now,
  };
}

async function finishedRoute(name: string): Promise<Route> {
  await settleLegs();
  const route = draftAsRoute(name);
  if (!hasLength(route)) throw new Refusal('invalid_input', NO_LENGTH_MESSAGE);
  if (route.geometry.length > MAX_LINE_POINTS || route.waypoints.length > MAX_WAYPOINTS) {
    throw new Refusal('too_large', 'This route is too long to save as one. Split it into days.');
  }
  return route;
}

/** Saves the draft, in place of the route that it edits if there is one. */
export async function saveDraft(name: string): Promise<Route> {
  const route = await finishedRoute(name);
  await saveRoute(route, usePlannerStore.getState().editing);
  startDraft();
  return route;
}

export async function saveDraftAsNew(name: string): Promise<Route> {
  const suffix = name === usePlannerStore.getState().name ? ' (copy)' : '';
  const route = await saveCopy(await finishedRoute(name), suffix);
  startDraft();
  return route;
}

/** Saves a route, the rider's own or a shared one, as a new route of theirs. */
export async function saveCopy(route: Route, suffix = '', id = newId()): Promise<Route> {
  const now = new Date().toISOString();
  const name = shorten(route.name, MAX_NAME_LENGTH - suffix.length) + suffix;
  const copy = {
    ...route,
    id,
    ownerId: currentRider().id,
    name,
    createdAt: now,
    updatedAt: now,
  };
  await saveRoute(copy);
  return copy;
}

function storeDraft(stored: Stored<Draft>): Promise<void> {
  const { undoable: _undoable, redoable: _redoable, ...draft } = usePlannerStore.getState();
  if (!hasUnsavedWork(draft)) return stored.remove();
  const inUse = legsOf(draft.plan, {}).map(({ key }) => [key, draft.shapes[key]]);
  return stored.save({ ...draft, shapes: Object.fromEntries(inUse) });
}

const storeInTurn = createSerialQueue();
let stopStoring: (() => void) | undefined;

export const plannerFeature: Feature = {
  async open() {
    const stored = storedDraft();
    startDraft(await stored.load());
    let queued = false;
    // Changes that come during a write share the next one.
    stopStoring = usePlannerStore.subscribe(() => {
      if (queued) return;
      queued = true;
      storeInTurn(() => {
        queued = false;
        return storeDraft(stored);
      }).catch(phone().reportError);
    });
  },
  close() {
    stopStoring?.();
    return storeInTurn(async () => startDraft());
  },
};
